import { inBbox, type Bbox } from '#domain/places/geo';
import { lazy } from '../../platform/remember';
import type { PlaceRecord } from '../records';
import { FAVOURED_BONUS, meritOf } from './merit';
import type { NameTable } from './nameTable';
import { indexWords } from './wordIndex';
import { keyOfWords, nameKey, plainWords } from './words';

export interface Gazetteer {
  /** Places that the text names in full, perhaps followed by where they are. The likeliest comes first. */
  exactly(text: string, favoured?: Bbox): PlaceRecord[];
  /** Those, then names that the text begins, or failing both, names that it misspells. */
  suggest(text: string, limit: number, favoured?: Bbox): PlaceRecord[];
}

export interface GazetteerParts {
  table: NameTable;
  /** Where a place is, in words that may follow its name. */
  detailOf(place: PlaceRecord): string;
  /** Whether the text names somewhere outside Great Britain, and so is no misspelling. */
  isElsewhere(text: string): boolean;
}

/** A place's own name goes before another's alias, unless that place is a good deal larger. */
const OWN_NAME_BONUS = 0.5;

const COUNTRY_WORDS = 'in uk u k gb united kingdom great britain greater city centre';
const STATION_WORDS = 'station tube underground rail railway train dlr overground metro';

export function openGazetteer({ table, detailOf, isElsewhere }: GazetteerParts): Gazetteer {
  const search = lazy(() => indexWords(table.places));

  function describes(qualifiers: string[], place: PlaceRecord): boolean {
    if (qualifiers.length === 0) return true;
    const allowed = plainWords(
      `${detailOf(place)} ${COUNTRY_WORDS} ${place.type === 'station' ? STATION_WORDS : ''}`,
    );
    return qualifiers.every((word) => allowed.includes(word));
  }

  const exactly: Gazetteer['exactly'] = (text, favoured) => {
    const words = plainWords(text);
    const merit = (place: PlaceRecord): number =>
      meritOf(place) + (favoured && inBbox(favoured, place) ? FAVOURED_BONUS : 0);
    for (let length = words.length; length > 0; length--) {
      const key = keyOfWords(words.slice(0, length));
      const found = table.named(key).filter((place) => describes(words.slice(length), place));
      if (found.length === 0) continue;
      const scored = found.map((place) => ({
        place,
        score: merit(place) + (nameKey(place.name) === key ? OWN_NAME_BONUS : 0),
      }));
      return scored.sort((a, b) => b.score - a.score).map(({ place }) => place);
    }
    return [];
  };

  return {
    exactly,
    suggest(text, limit, favoured) {
      const query = { words: plainWords(text), limit, favoured };
      const exact = exactly(text, favoured);
      const local = exact.filter((place) => favoured && inBbox(favoured, place));
      // With a namesake in the search's city, those elsewhere wait their turn behind its other places.
      const found = new Set([
        ...(local.length > 0 ? local : exact),
        ...search()({ ...query, forgiving: false }),
        ...exact,
      ]);
      if (found.size > 0 || isElsewhere(text)) return [...found].slice(0, limit);
      return search()({ ...query, forgiving: true });
    },
  };
}
