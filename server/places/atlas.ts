import { createHash } from 'node:crypto';
import {
  UNKNOWN_CITY,
  type Coverage,
  type Credit,
  type Outlines,
  type Place,
  type PlaceKind,
  type PostcodeLookup,
} from '#domain/places/api';
import type { Surroundings } from '#domain/places/facilities';
import type { Bbox, Nation, Point } from '#domain/places/geo';
import { invalid } from '../platform/refusal';
import { lazy } from '../platform/remember';
import type { Bundle } from './bundle';
import { openCities, type City } from './cities';
import { creditsFor } from './credits';
import { asDestination, openDestinations, type Located } from './destinations';
import { openFacilities } from './facilities/surroundings';
import { openOutlines } from './outlines';
import { isOffshorePostcode, openPostcodes, parsePostcode, writePostcode } from './postcodes';
import { isSettlement, type Layer } from './records';
import { mapSettlements } from './settlements';
import { summarise } from './summary';
import { mapTerritory } from './territory';

export interface Neighbourhood extends Point {
  name: string;
}

export interface PlaceQuery {
  q: string;
  kind: PlaceKind;
  limit: number;
  city?: string;
  cityId?: string;
}

/** Place data in memory. Methods that take `field` refuse with a 400 on that field. */
export interface Places {
  /** Changes whenever the data does. */
  version: string;
  resolveCity(text: string, placeId: string | undefined, field: string): City;
  resolveDestination(text: string, city: Pick<City, 'bbox' | 'lat' | 'lon'>, field: string): Located;
  suggest(query: PlaceQuery): { items: Place[]; hint?: string };
  /** A full postcode's own point, or null when the data can't place it exactly. */
  locatePostcode(postcode: string): Point | null;
  lookUpPostcode(postcode: string, field: string): PostcodeLookup;
  /** Null outside Great Britain. */
  nationAt(point: Point): Nation | null;
  /** The name of the neighbourhood that a point lies in. */
  areaAt(point: Point): string;
  neighbourhoodsIn(bbox: Bbox): Neighbourhood[];
  surroundingsOf(point: Point): Surroundings;
  /** Whether each kind of facility is fully covered, thin or absent in a box. Cached, so cheap enough for every request. */
  coverageIn(bbox: Bbox): Coverage;
  outlinesIn(bbox: Bbox): Outlines;
  credits: Credit[];
  /** What is covered, in lines for the operator. */
  summary(): string[];
}

/** Raise it when `areaAt`, `nationAt` or `surroundingsOf` change their answers, so that listings are refreshed. */
const RULES_REVISION = 2;

/** Puts the bundled data and `added` (newest first) behind one interface. Indexes are built on first use. */
export function assemblePlaces(bundle: Bundle, added: Layer[]): Places {
  const layers = [bundle.layer, ...added];
  const { isElsewhere } = bundle;
  const records = layers.flatMap(({ places }) => places);
  const territory = mapTerritory(
    bundle.territory.councils,
    layers.flatMap(({ anchors }) => anchors),
  );
  const settlements = mapSettlements(records, territory);
  const facilities = lazy(() => openFacilities(layers, territory, bundle.towns));
  const postcodes = openPostcodes(
    records.filter(({ type }) => type === 'district'),
    added.find((layer) => layer.postcodes)?.postcodes,
  );
  const cities = openCities(settlements, territory, isElsewhere);
  const destinations = openDestinations({
    settlements,
    postcodes,
    isElsewhere,
    records: () => [
      ...settlements.all(),
      ...layers
        .filter(({ kind }) => kind !== 'samples')
        .flatMap((layer) => [
          ...layer.places.filter((place) => !isSettlement(place) && place.type !== 'district'),
          ...layer.facilities.flatMap(asDestination),
        ]),
    ],
  });
  const outlines = lazy(() => openOutlines(bundle));

  const locatePostcode: Places['locatePostcode'] = (text) => {
    const postcode = parsePostcode(text);
    const found = postcode && postcodes.exact(postcode);
    return found && { lat: found.lat, lon: found.lon };
  };

  return {
    version: createHash('sha256')
      .update([RULES_REVISION, ...layers.map(({ digest }) => digest).sort()].join())
      .digest('hex')
      .slice(0, 12),
    resolveCity: cities.resolve,
    resolveDestination: (text, city, field) => destinations.resolve(text, city.bbox, field),
    suggest({ q, kind, limit, city, cityId }) {
      const items =
        kind === 'city'
          ? cities.suggest(q, limit)
          : destinations.suggest(q, limit, cities.likelyBox(city, cityId));
      if (items.length > 0 || q === '') return { items };
      return { items, hint: kind === 'city' ? UNKNOWN_CITY : destinations.explain(q) };
    },
    locatePostcode,
    lookUpPostcode(text, field) {
      const postcode = parsePostcode(text);
      if (!postcode) throw invalid(field, 'Enter a full postcode, such as NW1 8QP');
      if (isOffshorePostcode(postcode.outcode))
        throw invalid(field, 'That postcode is outside England, Wales and Scotland');
      const exact = locatePostcode(text);
      const district = postcodes.district(postcode.outcode);
      const near = exact ?? district ?? bundle.postTownOf(postcode.outcode) ?? null;
      const precision = exact ? 'postcode' : district ? 'district' : 'town';
      return {
        postcode: writePostcode(postcode),
        exact,
        near: near && { lat: near.lat, lon: near.lon, area: settlements.areaAt(near), precision },
      };
    },
    nationAt: territory.nationAt,
    areaAt: settlements.areaAt,
    neighbourhoodsIn: (bbox) => settlements.areasIn(bbox).map(({ name, lat, lon }) => ({ name, lat, lon })),
    surroundingsOf: (point) => facilities().surroundingsOf(point),
    coverageIn: (bbox) => facilities().coverageIn(bbox),
    outlinesIn: (bbox) => outlines()(bbox),
    credits: creditsFor(layers),
    summary: () => summarise(layers, facilities().kinds, territory.councils),
  };
}
