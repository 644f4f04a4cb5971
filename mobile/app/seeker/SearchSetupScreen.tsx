import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { Search } from '#domain/searches/search';
import type { ScreenProps } from '@/app/navigation/routes';
import { CityStep } from '@/components/searches/setup/CityStep';
import { CommutesStep } from '@/components/searches/setup/CommutesStep';
import { HomeStep } from '@/components/searches/setup/HomeStep';
import { NearbyStep } from '@/components/searches/setup/NearbyStep';
import { ReviewStep } from '@/components/searches/setup/ReviewStep';
import { WithSearch } from '@/components/searches/WithSearch';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { StepHeading } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { resultWords } from '@/constants/resultWords';
import { searchWords, setupWords } from '@/constants/searchWords';
import { type SearchSetup, SETUP_STEPS, useSearchSetup } from '@/hooks/useSearchSetup';
import { canEdit } from '@/services/searches';

const STEP_BODIES = {
  city: CityStep,
  home: HomeStep,
  commutes: CommutesStep,
  nearby: NearbyStep,
  review: ReviewStep,
};

export function SearchSetupScreen({ route, navigation }: ScreenProps<'SearchSetup'>): ReactElement {
  const searchId = route.params?.searchId;
  if (!searchId) return <Steps />;
  const toTribe = { label: resultWords.tribe, onPress: () => navigation.replace('Tribe', { searchId }) };

  return (
    <WithSearch searchId={searchId} title={setupWords.editTitle}>
      {(search) =>
        canEdit(search) ? (
          <Steps key={searchId} saved={search} />
        ) : (
          <Screen title={setupWords.editTitle}>
            {search.status === 'archived' ? (
              <EmptyState icon="archive" title={setupWords.archived} message={setupWords.archivedAdvice} />
            ) : (
              <EmptyState
                icon="lock"
                title={setupWords.ownerOnly}
                message={setupWords.ownerOnlyAdvice}
                action={toTribe}
              />
            )}
          </Screen>
        )
      }
    </WithSearch>
  );
}

function LiveCount({ setup: { preview, counting, values } }: { setup: SearchSetup }): ReactElement | null {
  if (!preview) return null;
  const whyNone = preview.anyListed ? setupWords.noneYet : setupWords.noneListed;
  const detail =
    preview.total === 0
      ? whyNone
      : values.commuters.length > 0 && searchWords.suitEveryone(preview.withinLimits);
  return (
    <Column gap="none" role="status" aria-live="polite" aria-busy={counting}>
      <AppText variant="strong" tone={counting ? 'quiet' : 'ink'} centred>
        {setupWords.matching(preview.total)}
      </AppText>
      {detail && (
        <AppText variant="small" tone="quiet" centred>
          {detail}
        </AppText>
      )}
    </Column>
  );
}

function Steps({ saved }: { saved?: Search }): ReactElement {
  const setup = useSearchSetup(saved);
  const { step, reviewed, busy } = setup;
  const index = SETUP_STEPS.indexOf(step);
  const Body = STEP_BODIES[step];
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [step]);

  const saves = !!saved || step === 'review';
  const footer = (
    <>
      <Notice tone="error" message={setup.form.formState.errors.root?.message} />
      <LiveCount setup={setup} />
      <Row>
        {saved
          ? step !== 'review' && (
              <ActionButton variant="secondary" label={setupWords.toReview} onPress={setup.next} />
            )
          : index > 0 && (
              <ActionButton
                variant="secondary"
                label={setupWords.previous}
                onPress={() => setup.goTo(SETUP_STEPS[index - 1])}
              />
            )}
        {saves ? (
          <ActionButton
            grow
            label={saved ? setupWords.save : setupWords.showHomes}
            busy={busy}
            onPress={setup.save}
          />
        ) : (
          <ActionButton
            grow
            label={reviewed ? setupWords.toReview : setupWords.next}
            busy={busy}
            onPress={setup.next}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      title={saved ? setupWords.editTitle : setupWords.newTitle}
      subtitle={step === 'city' ? undefined : setup.cityName}
      scrollRef={scroll}
      footer={footer}
    >
      <StepHeading step={index + 1} of={SETUP_STEPS.length} {...setupWords.steps[step]} />
      <Body setup={setup} saved={saved} />
    </Screen>
  );
}
