import { useState } from 'react';
import type { TravelMode } from '#domain/searches/search';
import { addDays, MINUTE_MS, ukDay, ukInstants } from '#domain/time';
import { appointmentOf, clash, planDay, type DayStop } from '#domain/viewings/dayPlan';
import { diaryApi, type ClientHome, type DiaryViewing } from '#domain/viewings/deskApi';
import { VIEWING_LIMITS, VIEWING_MINUTES } from '#domain/viewings/viewing';
import { useStack } from '@/app/navigation/actions';
import { askToConfirm } from '@/components/ui/confirm';
import { announce } from '@/components/ui/toasts';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { dayWords, timeWords } from '@/constants/viewingWords';
import { messageOf } from '@/services/api';
import { useDiary, useViewingWrite } from '@/services/viewings';
import { useAccount } from '@/stores/session';
import type { FieldErrors } from '@/utils/fieldErrors';

interface Choices {
  searchId?: string;
  homeIds: string[];
  day: string | null;
  from: string | null;
  until: string | null;
  mode: TravelMode;
  attendeeIds: string[];
  note: string;
}

export interface PlannedStop extends DayStop {
  home: ClientHome;
  slot: string;
  clashes: DiaryViewing[];
}

export interface ViewingDay {
  choices: Choices;
  change: (changes: Partial<Choices>) => void;
  searchId: string;
  /** The chosen search's available homes. */
  homes: ClientHome[];
  /** The diary's viewings that day that this client or these attendees can't be in two places for. */
  busy: DiaryViewing[];
  errors: FieldErrors;
  failure: string | undefined;
  /** Null while choosing. */
  stops: PlannedStop[] | null;
  leftOut: ClientHome[];
  working: boolean;
  plan: () => Promise<void>;
  backToChoices: () => void;
  moveStop: (id: string, clock: string) => void;
  request: () => Promise<void>;
}

/** An agent needs some warning, so a day that is planned for today starts no sooner than this. */
const NOTICE_MS = 60 * MINUTE_MS;

const momentOf = (day: string | null, clock: string | null): number =>
  Date.parse((day && clock && ukInstants(day, clock)[0]) || '');

/** A pending request holds each of its times until the agent chooses. */
const heldTimes = (viewing: DiaryViewing): DiaryViewing[] =>
  viewing.status === 'pending' ? viewing.slots.map((slot) => ({ ...viewing, slot })) : [viewing];

export function useViewingDay(available: ClientHome[]): ViewingDay {
  const stack = useStack();
  const { id: myId } = useAccount();
  const [choices, setChoices] = useState<Choices>({
    ...{ homeIds: [], day: addDays(ukDay(), 1), from: '10:00', until: '18:00' },
    ...{ mode: 'transit', attendeeIds: [myId], note: '' },
  });
  const [errors, setErrors] = useState<FieldErrors>({});
  const [planned, setPlanned] = useState<DayStop[] | null>(null);
  const { day, mode, attendeeIds, homeIds, note } = choices;
  const searchId = choices.searchId ?? available[0]?.searchId;
  const homes = available.filter((home) => home.searchId === searchId);
  const chosen = homes.filter(({ property }) => homeIds.includes(property.id));

  const diary = useDiary(day?.startsWith('20') ? day : null, 1);
  const inTheWay = (viewings: DiaryViewing[] = []): DiaryViewing[] =>
    viewings
      .filter(
        (viewing) =>
          viewing.searchId === searchId || viewing.attendees.some(({ id }) => attendeeIds.includes(id)),
      )
      .flatMap(heldTimes)
      .filter(({ slot }) => ukDay(slot) === day);
  const busy = inTheWay(diary.data?.viewings);

  const release = useLeaveGuard(note.trim() !== '');
  const send = useViewingWrite(diaryApi.requestDay, {
    inlineErrors: true,
    onSuccess({ items }) {
      announce(dayWords.requested(items.length));
      release();
      stack.replace('Viewings', { searchId });
    },
  });

  async function plan(): Promise<void> {
    const from = Math.max(momentOf(day, choices.from), Date.now() + NOTICE_MS);
    const until = momentOf(day, choices.until);
    const faults: FieldErrors = {
      ...(chosen.length === 0 && { homes: dayWords.chooseHome }),
      ...(chosen.length > VIEWING_LIMITS.homesInDay && { homes: dayWords.tooMany }),
      ...(!(until - from >= VIEWING_MINUTES * MINUTE_MS) && {
        until: day ? dayWords.badHours : timeWords.missing,
      }),
      ...(attendeeIds.length === 0 && { attendeeIds: dayWords.chooseAttendee }),
    };
    setErrors(faults);
    if (Object.keys(faults).length > 0) return;
    const { data, error } = await diary.refetch();
    if (error) return setErrors({ diary: messageOf(error) });
    const dayHomes = chosen.map(({ property: { id, lat, lon }, slots }) => ({
      id,
      lat,
      lon,
      slots: slots.map((slot) => Date.parse(slot)),
    }));
    setPlanned(
      planDay({ homes: dayHomes, from, until, mode, busy: inTheWay(data?.viewings).map(appointmentOf) }),
    );
  }

  const stops =
    planned &&
    planned.flatMap((stop) => {
      const home = chosen.find(({ property }) => property.id === stop.id);
      const others = busy.filter(
        ({ propertyId, searchId: theirs }) => propertyId !== stop.id || theirs !== searchId,
      );
      const clashes = others.filter((viewing) => clash(stop, appointmentOf(viewing), mode));
      return home ? [{ ...stop, home, clashes, slot: new Date(stop.at).toISOString() }] : [];
    });

  async function request(): Promise<void> {
    if (!stops) return;
    const tight = stops.some(
      (stop, index) => stop.clashes.length > 0 || (index > 0 && clash(stops[index - 1], stop, mode)),
    );
    if (tight && !(await askToConfirm(dayWords.clashPrompt))) return;
    const asked = stops.map(({ id, slot }) => ({ propertyId: id, slot }));
    send.mutate({ body: { searchId, attendeeIds, note, travelMode: mode, stops: asked } });
  }

  return {
    ...{ choices, searchId, homes, busy, errors, stops, plan, request },
    failure: Object.values(errors)[0] ?? send.error?.message,
    leftOut: chosen.filter(({ property }) => !planned?.some(({ id }) => id === property.id)),
    working: send.isPending,
    change(changes) {
      setChoices((before) => ({ ...before, ...changes }));
      setErrors({});
    },
    backToChoices() {
      setPlanned(null);
      send.reset();
    },
    moveStop(id, clock) {
      const at = momentOf(day, clock);
      if (Number.isNaN(at) || !planned) return;
      setPlanned(
        planned.map((stop) => (stop.id === id ? { ...stop, at } : stop)).sort((a, b) => a.at - b.at),
      );
    },
  };
}
