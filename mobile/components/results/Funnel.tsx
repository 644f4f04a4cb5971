import type { ReactElement } from 'react';
import type { Advice } from '#domain/matching/insights';
import { grouped } from '#domain/words';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/Progress';
import { Column, Row } from '@/components/ui/Stack';
import { palette } from '@/constants/palette';
import { adviceWords } from '@/constants/resultWords';

/** How many homes each requirement removed. The costliest is picked out. */
export function Funnel({
  advice: { homesInBox, funnel },
  city,
}: {
  advice: Pick<Advice, 'homesInBox' | 'funnel'>;
  city: string;
}): ReactElement {
  const most = Math.max(1, ...funnel.map(({ removed }) => removed));
  const steps = [{ label: adviceWords.inBox(city), left: homesInBox, removed: undefined }, ...funnel];
  return (
    <Panel title={adviceWords.funnel}>
      {steps.map(({ label, left, removed }, index) => (
        <Column key={index} gap="xs">
          <Row align="flex-end">
            <AppText variant="label" grow>
              {label}
              {removed !== undefined && (
                <AppText
                  variant="small"
                  tone={removed === most ? 'warning' : 'quiet'}
                >{` ${adviceWords.removed(removed)}`}</AppText>
              )}
            </AppText>
            <AppText variant="label">{grouped(left)}</AppText>
          </Row>
          <ProgressBar
            value={left / homesInBox}
            label={adviceWords.left(label, left)}
            colour={index === funnel.length ? palette.gold : palette.ocean}
          />
        </Column>
      ))}
    </Panel>
  );
}
