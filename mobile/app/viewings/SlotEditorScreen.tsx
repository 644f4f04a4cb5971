import { useState, type ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import { formatLongDay } from '#domain/time';
import { slotsApi } from '#domain/viewings/api';
import { slotsInARow, type OfferedSlot } from '#domain/viewings/viewing';
import type { ScreenProps } from '@/app/navigation/routes';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { Counter } from '@/components/ui/Counter';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { announce } from '@/components/ui/toasts';
import { instantOf, NO_TIME, timeFault, UkTimeField } from '@/components/viewings/UkTimeField';
import { slotWords, timeWords } from '@/constants/viewingWords';
import { useHomeDetail } from '@/services/homeDetail';
import { useOfferedSlots, useViewingWrite } from '@/services/viewings';
import { groupByDay } from '@/utils/groupByDay';

const MAX_IN_A_ROW = 16;

function NewSlots({ propertyId }: { propertyId: string }): ReactElement {
  const [first, setFirst] = useState(NO_TIME);
  const [count, setCount] = useState(4);
  const [fault, setFault] = useState<string>();
  const offer = useViewingWrite(slotsApi.offer, {
    inlineErrors: true,
    onSuccess: () => announce(slotWords.offered),
  });

  function send(): void {
    const start = instantOf(first);
    setFault(start ? undefined : timeFault(first));
    if (start) offer.mutate({ params: { id: propertyId }, body: { slots: slotsInARow(start, count) } });
  }

  const error = fault ?? offer.error?.fields['slots.0'] ?? offer.error?.message;
  return (
    <Panel title={slotWords.offerTitle} subtitle={slotWords.advice}>
      <UkTimeField label={slotWords.first} value={first} onChange={setFirst} error={error} />
      <Counter label={slotWords.count} min={1} max={MAX_IN_A_ROW} value={count} onChange={setCount} />
      <ActionButton label={slotWords.offer(count)} busy={offer.isPending} onPress={send} />
    </Panel>
  );
}

function SlotChip({ propertyId, slot }: { propertyId: string; slot: OfferedSlot }): ReactElement {
  const withdraw = useViewingWrite(slotsApi.withdraw);
  const clock = timeWords.clock(slot.startsAt);
  if (slot.taken) return <Tag tone="good" icon="check" label={slotWords.booked(clock)} />;
  return (
    <Chip
      icon="x"
      label={clock}
      aria-label={slotWords.remove(timeWords.full(slot.startsAt))}
      disabled={withdraw.isPending}
      onPress={() => withdraw.mutate({ params: { id: propertyId, slotId: slot.id } })}
    />
  );
}

export function SlotEditorScreen({ route }: ScreenProps<'SlotEditor'>): ReactElement {
  const { propertyId } = route.params;
  const home = useHomeDetail(propertyId, undefined).data;
  const slots = useOfferedSlots(propertyId);
  return (
    <Screen title={slotWords.title} subtitle={home && homeLabel(home)} onRefresh={slots.refetch}>
      <Loaded query={slots}>
        {({ items }) => (
          <>
            <NewSlots propertyId={propertyId} />
            {items.length === 0 && (
              <EmptyState icon="clock" title={slotWords.none} message={slotWords.noneAdvice} />
            )}
            {groupByDay(items, ({ startsAt }) => startsAt).map(([day, thatDay]) => (
              <Panel key={day} title={formatLongDay(day)}>
                <Row wrap>
                  {thatDay.map((slot) => (
                    <SlotChip key={slot.id} propertyId={propertyId} slot={slot} />
                  ))}
                </Row>
              </Panel>
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
