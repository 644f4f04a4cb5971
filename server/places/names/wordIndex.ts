import SearchableMap from 'minisearch/SearchableMap';
import { lazy } from '../lazy';
import type { PlaceRecord } from '../records';
import { plainWords, shortForm } from './words';

export interface WordQuery {
  words: string[];
  limit: number;
  /** Also take words that are a slip or two away. */
  forgiving: boolean;
  /** How much this search wants a place, before its name is looked at. */
  merit(place: PlaceRecord): number;
}

export type WordSearch = (query: WordQuery) => PlaceRecord[];

/** Words of the sorted vocabulary, from `from` up to `to`, that a typed word may mean. */
interface Span {
  from: number;
  to: number;
  slips: number;
}

const LEADING_BONUS = 3;
const ALIAS_COST = 3.5;
const EXTRA_WORD_COST = 0.2;
const SLIP_COST = 2;
const MAX_WORDS = 10;

function firstAtLeast(sorted: string[], text: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Finds places whose name has a word starting with each typed word. The vocabulary is sorted and its
 * postings lie end to end, so a prefix is one slice, and the rest of the matching compares integers.
 */
export function indexWords(places: PlaceRecord[]): WordSearch {
  const spelled = places.flatMap((place) =>
    [place.name, ...(place.aliases ?? [])].map((name, position) => ({
      place,
      alias: position > 0,
      words: plainWords(name),
    })),
  );
  const rowsByWord = new Map<string, number[]>();
  spelled.forEach(({ words }, row) => {
    for (const word of words) (rowsByWord.get(word) ?? rowsByWord.set(word, []).get(word))?.push(row);
  });
  const vocabulary = [...rowsByWord.keys()].sort();
  const ids = new Map(vocabulary.map((word, id) => [word, id]));
  const rows = spelled.map(({ place, alias, words }) => ({
    place,
    alias,
    ids: words.map((word) => ids.get(word) ?? 0),
  }));
  const postings = Uint32Array.from(vocabulary.flatMap((word) => rowsByWord.get(word) ?? []));
  const starts = new Uint32Array(vocabulary.length + 1);
  vocabulary.forEach((word, id) => (starts[id + 1] = starts[id] + (rowsByWord.get(word)?.length ?? 0)));
  const spellings = lazy(() => SearchableMap.from(ids) as SearchableMap<number>);
  const longForms = { st: ['saint', 'street'], rd: ['road'] } as Record<string, string[]>;

  const only = (id: number, slips: number): Span => ({ from: id, to: id + 1, slips });

  function spansOf(word: string, forgiving: boolean): Span[] {
    const spans = [
      { from: firstAtLeast(vocabulary, word), to: firstAtLeast(vocabulary, `${word}\uffff`), slips: 0 },
    ];
    const short = shortForm(word);
    for (const form of [short, ...(Object.hasOwn(longForms, short) ? longForms[short] : [])]) {
      const id = form === word ? undefined : ids.get(form);
      if (id !== undefined) spans.push(only(id, 0));
    }
    if (!forgiving || word.length < 4) return spans;
    // Two slips, which is what a swap of letters costs, are tried only under the right first letter.
    const near = word.length > 4 ? spellings().atPrefix(word[0]).fuzzyGet(word.slice(1), 2) : new Map();
    const close: Map<string, [number, number]> = near.size > 0 ? near : spellings().fuzzyGet(word, 1);
    return [
      ...spans,
      ...[...close.values()].sort((a, b) => a[1] - b[1]).map(([id, slips]) => only(id, slips)),
    ];
  }

  const sizeOf = (spans: Span[]): number =>
    spans.reduce((sum, { from, to }) => sum + starts[to] - starts[from], 0);

  /** How well a name fits, or -Infinity when a typed word is missing from it. */
  function fitOf({ ids: wordIds, alias }: (typeof rows)[number], typed: Span[][]): number {
    let fit = (alias ? -ALIAS_COST : 0) - Math.abs(wordIds.length - typed.length) * EXTRA_WORD_COST;
    for (let t = 0; t < typed.length; t++) {
      let best = -Infinity;
      for (const { from, to, slips } of typed[t]) {
        for (let w = 0; w < wordIds.length; w++) {
          const leading = t === 0 && w === 0;
          if (wordIds[w] < from || wordIds[w] >= to) continue;
          // Other names run to "Sale, Greater Manchester", so only their beginnings count.
          if (alias && t === 0 && !leading) continue;
          best = Math.max(best, (leading ? LEADING_BONUS : 0) - slips * SLIP_COST);
        }
      }
      fit += best;
    }
    return fit;
  }

  return ({ words, limit, forgiving, merit }) => {
    if (words.length === 0 || words.length > MAX_WORDS) return [];
    const typed = words.map((word) => spansOf(word, forgiving));
    const rarest = typed.reduce((a, b) => (sizeOf(b) < sizeOf(a) ? b : a));
    const top: { place: PlaceRecord; score: number }[] = [];
    for (const { from, to } of rarest) {
      for (let at = starts[from]; at < starts[to]; at++) {
        const row = rows[postings[at]];
        const score = fitOf(row, typed) + merit(row.place);
        if (score <= (top[limit - 1]?.score ?? -Infinity)) continue;
        const held = top.find(({ place }) => place === row.place);
        if (held) held.score = Math.max(held.score, score);
        else top[Math.min(top.length, limit - 1)] = { place: row.place, score };
        top.sort((a, b) => b.score - a.score);
      }
    }
    return top.map(({ place }) => place);
  };
}
