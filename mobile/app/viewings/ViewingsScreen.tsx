import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { Itinerary } from '@/components/viewings/Itinerary';
import { RatePrompt } from '@/components/viewings/RatePrompt';
import { ViewingCard } from '@/components/viewings/ViewingCard';
import { viewingWords } from '@/constants/viewingWords';
import { useOpenViewings, usePastViewings } from '@/services/viewings';
import { groupByDay } from '@/utils/groupByDay';

export function ViewingsScreen({ route, navigation }: ScreenProps<'Viewings'>): ReactElement {
  const { searchId } = route.params;
  const open = useOpenViewings(searchId);
  const past = usePastViewings(searchId);
  const lastDone = past.items.find(({ status }) => status === 'done');
  const hasPast = past.items.length > 0;

  const header = (open.items.length > 0 || hasPast) && (
    <>
      {lastDone && <RatePrompt viewing={lastDone} />}
      {groupByDay(open.items, ({ slot }) => slot).map(([day, viewings]) => (
        <Itinerary key={day} day={day} viewings={viewings} />
      ))}
      {open.hasNextPage && <TextLink centred label={viewingWords.showMore} onPress={open.loadMore} />}
      {open.items.length === 0 && (
        <Loaded query={open}>{() => <AppText tone="quiet">{viewingWords.nothingComing}</AppText>}</Loaded>
      )}
      {hasPast && (
        <AppText variant="heading" level={2}>
          {viewingWords.earlier}
        </AppText>
      )}
    </>
  );
  const toShortlist = {
    label: viewingWords.openShortlist,
    onPress: () => navigation.navigate('SearchShortlist', { searchId }),
  };

  return (
    <Screen title={viewingWords.title} subtitle={viewingWords.ukTime} body="fill">
      <PagedList
        query={past}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(viewing) => <ViewingCard key={viewing.id} viewing={viewing} />}
        onRefresh={() => Promise.all([open.refetch(), past.refetch()])}
        empty={
          !header && (
            <Loaded query={open}>
              {() => (
                <EmptyState
                  icon="calendar"
                  title={viewingWords.none}
                  message={viewingWords.noneAdvice}
                  action={toShortlist}
                />
              )}
            </Loaded>
          )
        }
      />
    </Screen>
  );
}
