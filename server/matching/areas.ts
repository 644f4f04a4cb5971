import type { AnswerOf } from '#domain/endpoint';
import type { PageQuery } from '#domain/fields';
import type { matchingApi } from '#domain/matching/api';
import { commonGround } from '#domain/matching/commonGround';
import { describeSpot } from '#domain/matching/explain';
import { assess, type Assessment, type Spot } from '#domain/matching/formula';
import type { Bbox } from '#domain/places/geo';
import type { AppContext } from '../context';
import type { Neighbourhood, Places } from '../places/places';
import { offsetPage } from '../platform/paging';
import { lazyByKey, lazyByObject } from '../platform/remember';
import { readOutlookWithHomes } from './outlook';
import { sift } from './ranking/sift';
import { groupByArea } from './ranking/tallies';

type NamedSpot = Neighbourhood & Spot;

const survey = (places: Places, { name, lat, lon }: Neighbourhood): NamedSpot => ({
  name,
  lat,
  lon,
  surroundings: places.surroundingsOf({ lat, lon }),
});

const REMEMBERED_BOXES = 100;
const surveyed = lazyByObject(() => lazyByKey<NamedSpot[]>(REMEMBERED_BOXES));

/** What is around each centre depends on the place data alone, and most searches share a few cities' boxes. */
function centresIn(places: Places, bbox: Bbox): NamedSpot[] {
  return surveyed(places)([places.version, ...bbox].join(), () =>
    places.neighbourhoodsIn(bbox).map((centre) => survey(places, centre)),
  );
}

interface Judged {
  name: string;
  spot: Spot;
  assessment: Assessment;
  hasHomes: boolean;
}

/** Equal scores are common, and of two such areas the one with homes to see comes first. */
const byMerit = (first: Judged, second: Judged): number => {
  const [a, b] = [first.assessment, second.assessment];
  return (
    Number(a.tooFar) - Number(b.tooFar) ||
    (a.tooFar ? 0 : b.key - a.key) ||
    Number(second.hasHomes) - Number(first.hasHomes) ||
    a.strain - b.strain ||
    (first.name < second.name ? -1 : 1)
  );
};

function median(rents: Uint16Array): number {
  rents.sort();
  return Math.round((rents[(rents.length - 1) >> 1] + rents[rents.length >> 1]) / 2);
}

/** Each neighbourhood is judged at its centre, so the order holds with no listings at all. */
export async function readAreas(
  context: AppContext,
  searchId: string,
  viewerId: string,
  query: PageQuery,
): Promise<AnswerOf<typeof matchingApi.areas>> {
  const { offset, page } = offsetPage(query);
  const { store, criteria, hiddenIds } = await readOutlookWithHomes(context, searchId, viewerId);
  const homes = groupByArea(sift(store, criteria, hiddenIds));
  const centres = centresIn(context.places, criteria.bbox);
  const named = new Set(centres.map(({ name }) => name));
  // A home near the edge of the box may belong to a neighbourhood whose centre lies outside it.
  const fringes = [...homes].flatMap(([name, { somewhere }]) =>
    named.has(name) ? [] : [survey(context.places, { name, ...somewhere })],
  );

  const best = new Map<string, Judged>();
  for (const spot of [...centres, ...fringes]) {
    const judged = {
      name: spot.name,
      spot,
      assessment: assess(criteria, spot),
      hasHomes: homes.has(spot.name),
    };
    const namesake = best.get(spot.name);
    if (!namesake || byMerit(judged, namesake) < 0) best.set(spot.name, judged);
  }
  const all = [...best.values()];
  const reachable = all.filter(({ assessment, hasHomes }) => !assessment.tooFar || hasHomes);
  // When the commutes rule everywhere out, the least bad places are still worth knowing.
  const ranked = (reachable.length > 0 ? reachable : all).sort(byMerit);

  const { items: shown, nextCursor } = page(ranked.slice(offset));
  const items = shown.map(({ name, spot, assessment }) => {
    const rents = homes.get(name)?.rents;
    return {
      ...{ name, lat: spot.lat, lon: spot.lon },
      ...describeSpot(criteria, spot, assessment),
      homes: rents?.length ?? 0,
      medianRentPcm: rents ? median(rents) : null,
    };
  });
  return { items, nextCursor, total: ranked.length, shading: commonGround(criteria.commuters) };
}
