import type { ReactElement } from 'react';
import { type Match, SCORE_WEIGHTS } from '#domain/matching/match';
import type { Search } from '#domain/searches/search';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/Progress';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { detailWords } from '@/constants/detailWords';

type Part = keyof typeof SCORE_WEIGHTS;

function explanations(match: Match, { commuters, access }: Search): Record<Part, string> {
  const within = commuters.filter(({ id, maxMinutes }) => match.commuteMinutes[id] <= maxMinutes);
  const counted = match.preferences.filter(({ state }) => state !== 'ignored');
  const met = counted.filter(({ state }) => state === 'met');
  const unexplained = match.fit.personal === 0.5 ? detailWords.neutralTaste : detailWords.learnedTaste;
  return {
    commute:
      commuters.length > 0
        ? detailWords.withinCount(within.length, commuters.length)
        : detailWords.noCommuters,
    facility: counted.length > 0 ? detailWords.metCount(met.length, counted.length) : detailWords.noPrefs,
    personal:
      access === 'concierge'
        ? detailWords.sharedTaste
        : (match.tonedReasons.find(({ tone }) => tone === 'taste')?.text ?? unexplained),
  };
}

export function ScoreBreakdown({ match, search }: { match: Match; search: Search }): ReactElement {
  const why = explanations(match, search);
  return (
    <Panel title={detailWords.score} subtitle={detailWords.scoreFor(search.city)}>
      {(Object.keys(SCORE_WEIGHTS) as Part[]).map((part) => (
        <Column key={part} gap="xs">
          <Row>
            <AppText variant="strong" grow>
              {detailWords.parts[part]}
            </AppText>
            <AppText variant="strong">
              {detailWords.points(match.fit[part] * SCORE_WEIGHTS[part], SCORE_WEIGHTS[part])}
            </AppText>
          </Row>
          <ProgressBar value={match.fit[part]} label={detailWords.parts[part]} />
          <AppText variant="small" tone="quiet">
            {why[part]}
          </AppText>
        </Column>
      ))}
      <Divider />
      <FactRow total label={detailWords.total} value={detailWords.points(match.score, 100)} />
    </Panel>
  );
}
