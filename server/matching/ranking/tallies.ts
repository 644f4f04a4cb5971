import { HOME_TYPES } from '#domain/listings/home';
import { COMMON_FEATURES } from '#domain/matching/features';
import type { Lesson, OnOffer } from '#domain/matching/learning';
import { bedroomBand, SCALE_SIZES, SCALES, type Traits } from '#domain/matching/taste';
import type { Point } from '#domain/places/geo';
import { STYLES } from './columns';
import { slotsOf, type Selection } from './selection';

export function countPublishedSince(selection: Selection, sinceMs: number): number {
  const { store, total } = selection;
  const slots = slotsOf(selection);
  const { publishedMs } = store.columns;
  let count = 0;
  for (let i = 0; i < total; i++) count += +(publishedMs[slots[i]] > sinceMs);
  return count;
}

/** Shares from this many homes are within about a point of the truth. */
const SAMPLE = 2000;
const FEATURES_KEPT = 60;

/** How common each trait is among the results. */
export function surveyOffer(selection: Selection): OnOffer {
  const { store, total } = selection;
  const slots = slotsOf(selection);
  const { columns } = store;
  const [type, furnished, bedrooms, rent] = SCALES.map((scale) =>
    new Array<number>(SCALE_SIZES[scale]).fill(0),
  );
  const common = COMMON_FEATURES.map(() => 0);
  const rare = new Map<string, number>();
  const homes = Math.min(total, SAMPLE);
  for (let taken = 0; taken < homes; taken++) {
    const slot = slots[Math.floor((taken * total) / homes)];
    const style = STYLES[columns.style[slot]];
    type[HOME_TYPES.indexOf(style.type)]++;
    furnished[Number(style.furnished)]++;
    bedrooms[bedroomBand(columns.bedrooms[slot])]++;
    rent[columns.rentBand[slot]]++;
    for (let bit = 0; bit < common.length; bit++) common[bit] += (columns.features[slot] >> bit) & 1;
    for (const feature of store.rareFeatures.values[columns.rareFeatures[slot]])
      rare.set(feature, (rare.get(feature) ?? 0) + 1);
  }
  const features = [
    ...COMMON_FEATURES.map((feature, bit): [string, number] => [feature, common[bit]]),
    ...rare,
  ]
    .filter(([, count]) => count > 0)
    .sort((a, b) => b[1] - a[1])
    .slice(0, FEATURES_KEPT);
  return { homes, type, furnished, bedrooms, rent, features };
}

/** Counts the home itself into the offer, since it may lie outside the results or the sample. */
export function lessonFrom(traits: Traits, offer: OnOffer): Lesson {
  const [type, furnished, bedrooms, rent] = SCALES.map((scale) =>
    offer[scale].map((count, value) => count + Number(value === traits[scale])),
  );
  const features = new Map(offer.features);
  for (const feature of traits.features) features.set(feature, (features.get(feature) ?? 0) + 1);
  return {
    traits,
    offer: { homes: offer.homes + 1, type, furnished, bedrooms, rent, features: [...features] },
  };
}

export interface AreaHomes {
  /** Their rents, in no order. */
  rents: Uint16Array;
  /** Where one of them is. */
  somewhere: Point;
}

/** The results by the name of their area. */
export function groupByArea(selection: Selection): Map<string, AreaHomes> {
  const { store, total } = selection;
  const slots = slotsOf(selection);
  const { area, rent, lat, lon } = store.columns;
  const names = store.areas.values;
  const starts = new Int32Array(names.length + 1);
  for (let i = 0; i < total; i++) starts[area[slots[i]] + 1]++;
  for (let number = 0; number < names.length; number++) starts[number + 1] += starts[number];
  const next = starts.slice();
  const lastSlots = new Int32Array(names.length);
  const rents = new Uint16Array(total);
  for (let i = 0; i < total; i++) {
    const slot = slots[i];
    rents[next[area[slot]]++] = rent[slot];
    lastSlots[area[slot]] = slot;
  }
  const groups = new Map<string, AreaHomes>();
  names.forEach((name, number) => {
    if (starts[number] === starts[number + 1]) return;
    const somewhere = { lat: lat[lastSlots[number]], lon: lon[lastSlots[number]] };
    groups.set(name, { rents: rents.subarray(starts[number], starts[number + 1]), somewhere });
  });
  return groups;
}
