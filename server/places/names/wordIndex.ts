import SearchableMap from 'minisearch/SearchableMap';
import type { Bbox } from '#domain/places/geo';
import { lazy } from '../../platform/remember';
import type { PlaceRecord } from '../records';
import { firstAtLeast } from '../sorted';
import { FAVOURED_BONUS, meritOf } from './merit';
import { formsOf, plainWords } from './words';

export interface WordQuery {
  words: string[];
  limit: number;
  /** Also take words that are a slip or two away. */
  forgiving: boolean;
  favoured?: Bbox;
}

export type WordSearch = (query: WordQuery) => PlaceRecord[];

/** Words of the sorted vocabulary, from `from` up to `to`, that a typed word may mean. */
interface Span {
  from: number;
  to: number;
  slips: number;
}

/** One name of one place. */
interface Row {
  place: PlaceRecord;
  alias: boolean;
  /** Positions in the vocabulary. */
  words: number[];
}

interface Scored {
  place: PlaceRecord;
  score: number;
}

const LEADING_BONUS = 3;
const ALIAS_COST = 3.5;
const EXTRA_WORD_COST = 0.2;
const SLIP_COST = 2;
const MAX_WORDS = 10;
const NOWHERE: Bbox = [1, 1, 0, 0];

/** How well a name fits, or -Infinity when a typed word is missing from it. Never above `LEADING_BONUS`. */
function fitOf({ words, alias }: Row, typed: Span[][]): number {
  let fit = -Math.abs(words.length - typed.length) * EXTRA_WORD_COST;
  for (let t = 0; t < typed.length; t++) {
    // Other names run to "Sale, Greater Manchester", so only their beginnings count.
    const end = alias && t === 0 ? 1 : words.length;
    let best = -Infinity;
    for (const { from, to, slips } of typed[t]) {
      for (let w = 0; w < end; w++) {
        if (words[w] >= from && words[w] < to)
          best = Math.max(best, (t + w === 0 ? LEADING_BONUS : 0) - slips * SLIP_COST);
      }
    }
    fit += best;
  }
  return fit;
}

/** Enters a place among the best, once whatever its names, and gives the score that the next must beat. */
function rank(top: Scored[], entry: Scored, limit: number): number {
  const held = top.find(({ place }) => place === entry.place);
  if (held) held.score = Math.max(held.score, entry.score);
  else top[Math.min(top.length, limit - 1)] = entry;
  top.sort((a, b) => b.score - a.score);
  return top[limit - 1]?.score ?? -Infinity;
}

function spell(places: PlaceRecord[]): { rows: Row[]; vocabulary: string[] } {
  const met = new Map<string, number>();
  const numberOf = (word: string): number => met.get(word) ?? met.set(word, met.size).size - 1;
  const rows: Row[] = [];
  for (const place of places) {
    rows.push({ place, alias: false, words: plainWords(place.name).map(numberOf) });
    for (const alias of place.aliases ?? [])
      rows.push({ place, alias: true, words: plainWords(alias).map(numberOf) });
  }
  const vocabulary = [...met.keys()].sort();
  const sortedAt = new Uint32Array(met.size);
  vocabulary.forEach((word, position) => (sortedAt[numberOf(word)] = position));
  for (const { words } of rows) words.forEach((word, w) => (words[w] = sortedAt[word]));
  return { rows, vocabulary };
}

/** The rows that hold each word, end to end. Those of word `n` run from `starts[n]` to `starts[n + 1]`. */
function post(rows: Row[], wordCount: number): { starts: Uint32Array; postings: Uint32Array } {
  const starts = new Uint32Array(wordCount + 1);
  for (const { words } of rows) for (const word of words) starts[word + 1]++;
  for (let word = 0; word < wordCount; word++) starts[word + 1] += starts[word];
  const postings = new Uint32Array(starts[wordCount]);
  const next = starts.slice();
  rows.forEach(({ words }, row) => words.forEach((word) => (postings[next[word]++] = row)));
  return { starts, postings };
}

/**
 * Finds places whose name has a word starting with each typed word. The vocabulary is sorted, so a prefix
 * is one slice of the postings, and most of a long slice is passed over on its rows' merit alone.
 */
export function indexWords(places: PlaceRecord[]): WordSearch {
  const { rows, vocabulary } = spell(places);
  const { starts, postings } = post(rows, vocabulary.length);
  const merits = new Float32Array(rows.map(({ place, alias }) => meritOf(place) - (alias ? ALIAS_COST : 0)));
  const lats = new Float32Array(rows.map(({ place }) => place.lat));
  const lons = new Float32Array(rows.map(({ place }) => place.lon));
  const spellings = lazy(
    () => SearchableMap.from(vocabulary.map((word, id) => [word, id])) as SearchableMap<number>,
  );

  function spansOf(word: string, forgiving: boolean): Span[] {
    const between = (first: string, end: string): Span => ({
      from: firstAtLeast(vocabulary, first),
      to: firstAtLeast(vocabulary, end),
      slips: 0,
    });
    const spans = [between(word, `${word}\uffff`), ...formsOf(word).map((form) => between(form, `${form} `))];
    if (!forgiving || word.length < 4) return spans;
    // Two slips, which is what a swap of letters costs, are tried only under the right first letter.
    const near = word.length > 4 ? spellings().atPrefix(word[0]).fuzzyGet(word.slice(1), 2) : null;
    const close = near?.size ? near : spellings().fuzzyGet(word, 1);
    return [...spans, ...[...close.values()].map(([id, slips]) => ({ from: id, to: id + 1, slips }))];
  }

  const lengthOf = (spans: Span[]): number =>
    spans.reduce((sum, { from, to }) => sum + starts[to] - starts[from], 0);

  return ({ words, limit, forgiving, favoured: [west, south, east, north] = NOWHERE }) => {
    if (words.length === 0 || words.length > MAX_WORDS) return [];
    const typed = words.map((word) => spansOf(word, forgiving));
    const top: Scored[] = [];
    let least = -Infinity;
    for (const { from, to } of typed.reduce((a, b) => (lengthOf(b) < lengthOf(a) ? b : a))) {
      for (let at = starts[from]; at < starts[to]; at++) {
        const row = postings[at];
        const local = lats[row] >= south && lats[row] <= north && lons[row] >= west && lons[row] <= east;
        const merit = merits[row] + (local ? FAVOURED_BONUS : 0);
        if (merit + LEADING_BONUS <= least) continue;
        const score = merit + fitOf(rows[row], typed);
        if (score > least) least = rank(top, { place: rows[row].place, score }, limit);
      }
    }
    return top.map(({ place }) => place);
  };
}
