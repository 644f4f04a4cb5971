import { useState } from 'react';
import type { Place, PlaceKind } from '#domain/places/api';
import type { Point } from '#domain/places/geo';
import { placeWords } from '@/constants/placeWords';
import { type NearCity, usePlaceSuggestions } from '@/services/places';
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
  pickPin: (point: Point, area: string) => void;
  openMap: () => void;
  closeMap: () => void;
}

const TYPING_PAUSE_MS = 120;
const LEAST_LETTERS = 2;

export function usePlacePicker({ kind, text, onChangeText, onPick, city }: PlaceChoice): PlacePicking {
  const [mode, setMode] = useState<PlacePicking['mode']>('resting');
  const [lastPick, setLastPick] = useState<Place>();
  const typed = mode === 'typing' && text.trim().length >= LEAST_LETTERS ? text.trim() : '';
  const asked = useSettled(typed, TYPING_PAUSE_MS);
  const suggestions = usePlaceSuggestions(asked, kind, city);

  const pick = (place: Place): void => {
    setMode('resting');
    setLastPick(place);
    onPick(place);
  };

  return {
    mode: mode === 'typing' && !typed ? 'resting' : mode,
    suggestions,
    picked: lastPick?.name === text ? lastPick : undefined,
    pick,
    type(next) {
      setMode('typing');
      setLastPick(undefined);
      onChangeText(next);
    },
    pickFirst() {
      const first = suggestions.data?.items[0];
      if (first && typed && asked === typed && !suggestions.isPlaceholderData) pick(first);
    },
    pickPin(point, area) {
      // What was typed stays as the pin's label.
      const ownLabel =
        lastPick?.id === 'pin' && lastPick.name === placeWords.pinNear(lastPick.detail) ? '' : text.trim();
      const name = ownLabel || placeWords.pinNear(area);
      pick({ id: 'pin', name, detail: area, type: 'landmark', approximate: false, ...point });
    },
    openMap: () => setMode('pinning'),
    closeMap: () => setMode('resting'),
  };
}
