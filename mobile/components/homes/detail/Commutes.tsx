import { Fragment, type ReactNode } from 'react';
import type { Match } from '#domain/matching/match';
import type { Point } from '#domain/places/geo';
import type { Commuter } from '#domain/searches/search';
import { AppText } from '@/components/ui/AppText';
import { Initials } from '@/components/ui/Initials';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/Progress';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { detailWords } from '@/constants/detailWords';
import { tones } from '@/constants/palette';
import { resultWords } from '@/constants/resultWords';
import { modeWords, searchWords } from '@/constants/searchWords';
import { openOutside } from '@/services/openOutside';
import { journeyLink } from '@/utils/journeyLink';

export function Commutes({
  home,
  match,
  commuters,
}: {
  home: Point;
  match: Match;
  commuters: Commuter[];
}): ReactNode {
  const known = commuters.filter(({ id }) => id in match.commuteMinutes);
  if (known.length === 0) return null;

  const check = (commuter: Commuter): void => openOutside(journeyLink(home, commuter), detailWords.noMapsApp);

  return (
    <Panel title={detailWords.commutes} subtitle={detailWords.commutesNote}>
      {known.map((commuter, index) => {
        const { id, label, destAddress, approximate, mode, maxMinutes } = commuter;
        const minutes = match.commuteMinutes[id];
        const tone = minutes > maxMinutes ? 'warning' : 'good';
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Row gap="md">
              <Initials name={label} />
              <Column gap="none" grow>
                <AppText variant="strong">{label}</AppText>
                <AppText
                  variant="small"
                  tone="quiet"
                >{`To ${destAddress}${approximate ? ` (${detailWords.approximate})` : ''} ${modeWords[mode].by}`}</AppText>
              </Column>
              <Column gap="none" align="flex-end">
                <AppText variant="heading" tone={tone}>
                  {searchWords.minutes(minutes)}
                </AppText>
                <AppText variant="caption" tone="quiet">
                  {resultWords.estimate}
                </AppText>
              </Column>
            </Row>
            <Column gap="none">
              <ProgressBar
                value={minutes / maxMinutes}
                label={resultWords.minutesOf(label, minutes, maxMinutes)}
                colour={tones[tone].ink}
              />
              <Row>
                <AppText variant="small" tone={tone} grow>
                  {minutes > maxMinutes
                    ? detailWords.over(minutes - maxMinutes, maxMinutes)
                    : detailWords.within(maxMinutes)}
                </AppText>
                <TextLink
                  role="link"
                  icon="external-link"
                  label={detailWords.checkJourney}
                  aria-label={detailWords.checkJourneyOf(label)}
                  onPress={() => check(commuter)}
                />
              </Row>
            </Column>
          </Fragment>
        );
      })}
    </Panel>
  );
}
