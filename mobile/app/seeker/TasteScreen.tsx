import type { ReactElement, ReactNode } from 'react';
import type { TasteSummary } from '#domain/matching/insights';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { askToConfirm } from '@/components/ui/confirm';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { announce } from '@/components/ui/toasts';
import { palette } from '@/constants/palette';
import { tasteWords } from '@/constants/resultWords';
import { useResetTaste, useTaste } from '@/services/taste';

function Traits({
  title,
  traits,
  colour,
}: {
  title: string;
  traits: TasteSummary['traits'];
  colour: string;
}): ReactNode {
  if (traits.length === 0) return null;
  return (
    <Panel title={title}>
      {traits.map(({ label, strength }) => (
        <Column key={label} gap="xs">
          <AppText variant="label">{label.replace(/^./, (first) => first.toUpperCase())}</AppText>
          <ProgressBar value={Math.abs(strength)} label={tasteWords.strength(label)} colour={colour} />
        </Column>
      ))}
    </Panel>
  );
}

function Learned({ taste: { liked, hidden, interactions, traits } }: { taste: TasteSummary }): ReactElement {
  const tallies = [
    [tasteWords.liked, liked],
    [tasteWords.hidden, hidden],
    [tasteWords.signals, interactions],
  ] as const;
  return (
    <>
      <Panel variant="navy">
        <Row>
          {tallies.map(([label, count]) => (
            <Column key={label} gap="none" align="center" grow accessible>
              <AppText variant="display" tone="onNavyGold">
                {count}
              </AppText>
              <AppText variant="small" tone="onNavy">
                {label}
              </AppText>
            </Column>
          ))}
        </Row>
      </Panel>
      <Traits
        title={tasteWords.sought}
        traits={traits.filter(({ strength }) => strength > 0)}
        colour={palette.gold}
      />
      <Traits
        title={tasteWords.avoided}
        traits={traits.filter(({ strength }) => strength < 0)}
        colour={palette.ocean}
      />
      {traits.length === 0 && <Notice message={tasteWords.nothingApart} />}
    </>
  );
}

export function TasteScreen(): ReactElement {
  const taste = useTaste();
  const reset = useResetTaste(() => announce(tasteWords.wasReset));
  const confirmReset = async (): Promise<unknown> =>
    (await askToConfirm(tasteWords.resetPrompt)) && reset.mutate({});

  return (
    <Screen title={tasteWords.title} subtitle={tasteWords.subtitle} onRefresh={taste.refetch}>
      <Loaded query={taste}>
        {(found) => (
          <>
            {found.learning ? (
              <Learned taste={found} />
            ) : (
              <EmptyState
                icon="compass"
                title={tasteWords.waiting}
                message={tasteWords.waitingAdvice(found.needed)}
              />
            )}
            <PrivacyNotice message={tasteWords.privacy} />
            {found.interactions > 0 && (
              <ActionButton
                variant="secondary"
                icon="rotate-ccw"
                label={tasteWords.reset}
                busy={reset.isPending}
                onPress={confirmReset}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
