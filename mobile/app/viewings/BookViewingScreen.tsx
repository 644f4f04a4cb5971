import { useState, type ReactElement } from 'react';
import { isOpenViewing } from '#domain/viewings/viewing';
import type { ScreenProps } from '@/app/navigation/routes';
import { HomeRow } from '@/components/homes/HomeRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Panel, Section } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { BookingForm } from '@/components/viewings/BookingForm';
import { ViewingCard } from '@/components/viewings/ViewingCard';
import { bookingWords, viewingWords } from '@/constants/viewingWords';
import { useBooking } from '@/hooks/useBooking';
import { useHomeDetail } from '@/services/homeDetail';
import { useHomeViewings, useOfferedSlots } from '@/services/viewings';

export function BookViewingScreen({
  route: { params },
  navigation,
}: ScreenProps<'BookViewing'>): ReactElement {
  const { propertyId, searchId } = params;
  const home = useHomeDetail(propertyId, searchId);
  const slots = useOfferedSlots(propertyId);
  const viewings = useHomeViewings(searchId, propertyId);
  const [again, setAgain] = useState(false);
  const offered = (slots.data?.items ?? []).filter(({ taken }) => !taken).map(({ startsAt }) => startsAt);
  const booking = useBooking({ propertyId, searchId }, offered, () => setAgain(false));

  const reads = [home, slots, viewings];
  const refetch = (): Promise<unknown> => Promise.all(reads.map((read) => read.refetch()));
  const data = reads.every((read) => read.data) ? home.data : undefined;
  const open = viewings.items.filter(isOpenViewing);
  const past = viewings.items.filter((viewing) => !isOpenViewing(viewing));
  const waiting = open.some(({ status }) => status === 'pending');
  const bookable = data?.status === 'live' && !waiting;
  const asking = bookable && (again || open.length === 0);

  const footer = asking ? (
    <>
      <Notice tone="error" message={booking.failure} />
      <ActionButton label={bookingWords.send} busy={booking.busy} onPress={booking.send} />
    </>
  ) : (
    data && (
      <ActionButton
        variant="secondary"
        label={bookingWords.seeAll}
        onPress={() => navigation.navigate('Viewings', { searchId })}
      />
    )
  );

  return (
    <Screen title={bookingWords.title} subtitle={viewingWords.ukTime} footer={footer} onRefresh={refetch}>
      <Loaded query={{ data, refetch, error: reads.find((read) => read.error)?.error }}>
        {(shown) => (
          <>
            <Panel>
              <HomeRow home={shown} />
            </Panel>
            {shown.status !== 'live' && (
              <Notice tone="warning" title={bookingWords.gone} message={bookingWords.goneAdvice} />
            )}
            {open.map((viewing) => (
              <ViewingCard key={viewing.id} viewing={viewing} hideHome />
            ))}
            {waiting && <Notice icon="bell" message={bookingWords.waiting} />}
            {bookable && !asking && (
              <TextLink icon="plus" label={bookingWords.bookAnother} onPress={() => setAgain(true)} />
            )}
            {asking && <BookingForm booking={booking} searchId={searchId} />}
            {past.length > 0 && (
              <Section title={viewingWords.earlier}>
                {past.map((viewing) => (
                  <ViewingCard key={viewing.id} viewing={viewing} hideHome />
                ))}
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
