import { useRef, useState } from 'react';
import type { Place, PlaceKind } from '#domain/places/api';
import type { Point } from '#domain/places/geo';
import { placeWords } from '@/constants/placeWords';
import { messageOf } from '@/services/api/CallError';
import { areaOfPin, type NearCity, usePlaceSuggestions } from '@/services/places';
import { useSettled } from './useSettled';

export interface PlaceChoice {
  kind: PlaceKind;
  text: string;
  /** Typing. Forget any point that was picked before. */
  onChangeText: (text: string) => void;
  /** A suggestion was chosen or a pin was dropped. Show its `name` as the text. */
  onPick: (place: Place) => void;
  city?: NearCity;
}

interface PlacePicking {
  /** `typing` shows suggestions and `pinning` the map. */
  mode: 'resting' | 'typing' | 'pinning';
  suggestions: ReturnType<typeof usePlaceSuggestions>;
  /** What was picked, while the text still names it. */
  picked: Place | undefined;
  type: (text: string) => void;
  pick: (place: Place) => void;
  /** Picks the first suggestion, if it answers the text as it stands. */
  pickFirst: () => void;
  /** Picks the point at once, so that nothing is lost by saving with the map still open. */
  dropPin: (point: Point) => void;
  pinProblem: string | undefined;
  openMap: () => void;
  closeMap: () => void;
}

const TYPING_PAUSE_MS = 120;
const LEAST_LETTERS = 2;

export function usePlacePicker({ kind, text, onChangeText, onPick, city }: PlaceChoice): PlacePicking {
  const [mode, setMode] = useState<PlacePicking['mode']>('resting');
  const [lastPick, setLastPick] = useState<Place>();
  const [pinProblem, setPinProblem] = useState<string>();
  const latestTap = useRef<Point>(null);
  const typed = mode === 'typing' && text.trim().length >= LEAST_LETTERS ? text.trim() : '';
  const asked = useSettled(typed, TYPING_PAUSE_MS);
  const suggestions = usePlaceSuggestions(asked, kind, city);

  const pick = (place: Place): void => {
    setMode('resting');
    setLastPick(place);
    onPick(place);
  };

  async function dropPin(point: Point): Promise<void> {
    latestTap.current = point;
    const area = await areaOfPin(point);
    if (latestTap.current !== point) return;
    setPinProblem(area ? undefined : placeWords.pinOutside);
    if (!area) return;
    // What was typed stays as the pin's label.
    const unlabelled = !text.trim() || text === placeWords.pinNear(lastPick?.detail ?? '');
    const name = unlabelled ? placeWords.pinNear(area) : text;
    const pin: Place = { id: 'pin', name, detail: area, type: 'landmark', approximate: false, ...point };
    setLastPick(pin);
    onPick(pin);
  }

  return {
    mode: mode === 'typing' && !typed ? 'resting' : mode,
    suggestions,
    picked: lastPick?.name === text ? lastPick : undefined,
    pick,
    type(next) {
      latestTap.current = null;
      setMode('typing');
      setLastPick(undefined);
      onChangeText(next);
    },
    pickFirst() {
      const first = suggestions.data?.items[0];
      if (first && typed && asked === typed && !suggestions.isPlaceholderData) pick(first);
    },
    pinProblem,
    dropPin: (point) => void dropPin(point).catch((error) => setPinProblem(messageOf(error))),
    openMap() {
      setPinProblem(undefined);
      setMode('pinning');
    },
    closeMap: () => setMode('resting'),
  };
}
