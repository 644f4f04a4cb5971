import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { DayChoices } from '@/components/viewings/DayChoices';
import { DayPlan } from '@/components/viewings/DayPlan';
import { dayWords } from '@/constants/viewingWords';
import { useViewingDay } from '@/hooks/useViewingDay';
import { useConciergeRequest } from '@/services/concierge';
import { useClientHomes } from '@/services/viewings';

export function ViewingDayScreen({ route }: ScreenProps<'ViewingDay'>): ReactElement {
  const { requestId } = route.params;
  const request = useConciergeRequest(requestId).data;
  const homes = useClientHomes(requestId);
  const available = (homes.data?.items ?? []).filter(({ property }) => property.status === 'live');
  const planner = useViewingDay(available);
  const { stops } = planner;
  const searches = (request?.shares ?? [])
    .filter(({ searchId }) => available.some((home) => home.searchId === searchId))
    .map(({ searchId, city }, index) => ({ value: searchId, label: dayWords.searchName(city, index) }));

  const footer = available.length > 0 && (
    <>
      <Notice tone="error" message={planner.failure} />
      {stops?.length ? (
        <ActionButton
          label={dayWords.request(stops.length)}
          busy={planner.working}
          onPress={planner.request}
        />
      ) : (
        <ActionButton
          label={stops ? dayWords.chooseAgain : dayWords.plan}
          onPress={stops ? planner.backToChoices : planner.plan}
        />
      )}
    </>
  );

  return (
    // The key starts each step at the top.
    <Screen
      key={stops ? 'plan' : 'choices'}
      title={dayWords.title}
      subtitle={request?.client.displayName}
      onBack={stops ? planner.backToChoices : undefined}
      footer={footer}
    >
      <Loaded query={homes}>
        {() => {
          if (available.length === 0)
            return <EmptyState icon="map" title={dayWords.none} message={dayWords.noneAdvice} />;
          return stops ? (
            <DayPlan planner={planner} stops={stops} />
          ) : (
            <DayChoices planner={planner} searches={searches} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
