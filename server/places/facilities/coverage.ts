import { FACILITY_CATEGORIES, type FacilityCategory } from '#domain/places/facilities';
import { NATIONS } from '#domain/places/geo';
import type { Bundle } from '../bundle';
import type { Covers, Facility, PlaceRecord } from '../records';
import { indexFacilities } from './facilityIndex';

/** Councils in which at least `share` of the towns and neighbourhoods pass a test. */
export function councilsWhere(
  { towns, territory }: Bundle,
  share: number,
  passes: (town: PlaceRecord, council: string) => boolean,
): string[] {
  const tally = new Map<string, { passed: number; all: number }>();
  for (const town of towns) {
    const council = territory.councilOf(town)?.name;
    if (!council) continue;
    const { passed, all } = tally.get(council) ?? { passed: 0, all: 0 };
    tally.set(council, { passed: passed + Number(passes(town, council)), all: all + 1 });
  }
  return [...tally].filter(([, { passed, all }]) => passed >= share * all).map(([council]) => council);
}

/** Where a list is complete, most towns have one this near, and the council has at least this many. */
const WHEN_COMPLETE: Record<FacilityCategory, { withinM: number; atLeast: number }> = {
  park: { withinM: 1000, atLeast: 10 },
  school: { withinM: 2000, atLeast: 10 },
  supermarket: { withinM: 4000, atLeast: 5 },
  gym: { withinM: 4000, atLeast: 5 },
  station: { withinM: 6000, atLeast: 3 },
  hospital: { withinM: 8000, atLeast: 2 },
};
const MOST_TOWNS = 0.5;
/** A list that fills this share of a nation's councils is national, so its gaps are real ones. */
const MOST_COUNCILS = 0.5;

/** A plain list doesn't say what it covers, so that is judged from how thickly its rows lie. */
export function inferCovers(facilities: Facility[], bundle: Bundle): Covers {
  const { territory } = bundle;
  const covers = FACILITY_CATEGORIES.map((category) => {
    const { withinM, atLeast } = WHEN_COMPLETE[category];
    const ofKind = facilities.filter((facility) => facility.category === category);
    const councilOf = new Map(ofKind.map((facility) => [facility, territory.councilAt(facility)?.name]));
    const counts = new Map<string | undefined, number>();
    for (const council of councilOf.values()) counts.set(council, (counts.get(council) ?? 0) + 1);
    const index = indexFacilities(ofKind);
    const filled = councilsWhere(
      bundle,
      MOST_TOWNS,
      (town, council) => (counts.get(council) ?? 0) >= atLeast && index.nearest(town, withinM) !== null,
    );
    const regions = [
      territory.councils.filter(({ london }) => london),
      ...NATIONS.map((nation) => territory.councils.filter((council) => council.nation === nation)),
    ].map((councils) => councils.map(({ name }) => name));
    const whole = regions.filter(
      (names) => names.filter((name) => filled.includes(name)).length >= MOST_COUNCILS * names.length,
    );
    return [category, [...new Set([...filled, ...whole.flat()])]];
  });
  return Object.fromEntries(covers);
}
