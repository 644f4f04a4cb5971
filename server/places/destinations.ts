import type { Place } from '#domain/places/api';
import { inBbox, type Bbox, type Point } from '#domain/places/geo';
import { invalid, type Refusal } from '../platform/refusal';
import { lazy } from '../platform/remember';
import { askWhich } from './cities';
import { metresBetween } from './geometry/spatialIndex';
import { openGazetteer } from './names/gazetteer';
import { dominant } from './names/merit';
import { tabulateNames } from './names/nameTable';
import { nameKey } from './names/words';
import { districtIn, isOffshorePostcode, postcodeIn, writePostcode, type Postcodes } from './postcodes';
import { isSettlement, type Facility, type PlaceRecord } from './records';
import type { Settlements } from './settlements';

export interface Located extends Point {
  /** Known only to district level. */
  approximate: boolean;
}

export interface Destinations {
  resolve(text: string, city: Bbox, field: string): Located;
  suggest(text: string, limit: number, city?: Bbox): Place[];
  /** Why the text can't be placed, and what to do instead. */
  explain(text: string): string;
}

export interface DestinationParts {
  records(): PlaceRecord[];
  settlements: Settlements;
  postcodes: Postcodes;
  isElsewhere(text: string): boolean;
}

const WAY_OUT = 'Choose a nearby station or area, or drop a pin on the map';
const OUTSIDE =
  'That is outside England, Wales and Scotland. Choose a place in them, or drop a pin on the map';
/** Namesakes this close, such as an area and its station, are one destination. */
const SAME_DESTINATION_M = 2000;

const STREET_ADDRESS = /\d|\b(street|st|road|rd|lane|avenue|close|square|way)\b/i;
const HOUSE_NUMBER = /^\s*\d[\da-z-]*\s+/i;
const CENTRE_KEYS = ['centre', 'city centre', 'town centre', 'city center'].map(nameKey);

const TERMINUS_PREFIX =
  /^London (?=Blackfriars|Cannon|Charing|Euston|Fenchurch|King|Liverpool|Marylebone|Paddington|St P|Victoria|Waterloo)/;
const STATION_SUFFIX = /\s+((underground|rail|railway|dlr|metro|spt subway|subway|tram)\s+)?(station|stop)$/i;

/** A station answers to its bare name too, and "London Euston" to "Euston". */
function stationNames(name: string): Pick<PlaceRecord, 'name' | 'aliases'> {
  const bare = name.endsWith('Power Station') ? name : name.replace(STATION_SUFFIX, '');
  const short = bare.replace(/\s*\(.*\)$/, '').replace(TERMINUS_PREFIX, '');
  return { name: `${short} station`, aliases: short === bare ? [bare] : [short, bare, `${bare} station`] };
}

/** Named facilities that people travel to. Shops and gyms are left out: too many share a name. */
export function asDestination({ category, name, lat, lon }: Facility): PlaceRecord[] {
  if (!name || category === 'gym' || category === 'supermarket') return [];
  const id = `${category}:${lat.toFixed(5)},${lon.toFixed(5)}:${name.slice(0, 40)}`;
  return [{ id, type: category, lat, lon, ...(category === 'station' ? stationNames(name) : { name }) }];
}

export function openDestinations({
  records,
  settlements,
  postcodes,
  isElsewhere,
}: DestinationParts): Destinations {
  const { detailOf, present } = settlements;
  const gazetteer = lazy(() => openGazetteer({ table: tabulateNames(records()), detailOf, isElsewhere }));

  /** The postcode in the text, else the middle of its district. */
  function byPostcode(text: string): PlaceRecord | null {
    const postcode = postcodeIn(text);
    const exact = postcode && postcodes.exact(postcode);
    if (exact) return exact;
    const outcode = postcode?.outcode ?? districtIn(text);
    const district = outcode && postcodes.district(outcode);
    if (!district) return null;
    const name = postcode ? writePostcode(postcode) : outcode;
    return { ...district, id: `district:${name}`, name };
  }

  function explain(text: string): string {
    const postcode = postcodeIn(text);
    const outcode = postcode?.outcode ?? districtIn(text);
    if (outcode ? isOffshorePostcode(outcode) : isElsewhere(text)) return OUTSIDE;
    if (outcode) {
      const shown = postcode ? writePostcode(postcode) : outcode;
      return postcodes.complete
        ? `We can't find the postcode ${shown}. Check it, choose a nearby station or area, or drop a pin on the map`
        : `We don't have the postcodes around ${shown}. ${WAY_OUT}`;
    }
    return STREET_ADDRESS.test(text)
      ? "We can't place a street address without its postcode. Add it, choose a nearby station or area, or drop a pin on the map"
      : `We can't find that place. ${WAY_OUT}`;
  }

  /** What locals mean when they leave their city's name out: "city centre", or "Piccadilly" in Manchester. */
  function asLocalsSay(text: string, city?: Bbox): PlaceRecord[] {
    const town = city && settlements.mainTownIn(city);
    if (!town || nameKey(text) === '') return [];
    if ([...CENTRE_KEYS, nameKey(`central ${town.name}`)].includes(nameKey(text))) return [town];
    const within = (typed: string): PlaceRecord[] =>
      gazetteer()
        .exactly(typed, city)
        .filter((place) => inBbox(city, place));
    return within(text).length > 0
      ? []
      : within(`${town.name} ${text}`).filter((place) => !isSettlement(place));
  }

  /** Saving never guesses, but it can name what the text is close to. */
  function refuse(text: string, city: Bbox, field: string): Refusal {
    const [close] = isElsewhere(text) || STREET_ADDRESS.test(text) ? [] : candidates(text, 1, city);
    const hint = close && `Did you mean ${close.name}? Choose a suggestion, or drop a pin on the map`;
    return invalid(field, hint ?? explain(text), 'unknown_place');
  }

  function byName(text: string, city: Bbox, field: string): PlaceRecord {
    const implied = asLocalsSay(text, city);
    const everywhere = implied.length > 0 ? implied : gazetteer().exactly(text, city);
    const local = everywhere.filter((place) => inBbox(city, place));
    // A hamlet called Paris is not what someone means who is searching far from it.
    const fitting = local.length > 0 ? local : everywhere.filter(({ minor }) => !minor || !isElsewhere(text));
    if (fitting.length === 0) throw refuse(text, city, field);
    const distinct = fitting.filter((place, position) =>
      fitting.slice(0, position).every((likelier) => metresBetween(likelier, place) > SAME_DESTINATION_M),
    );
    const place = dominant(distinct);
    if (!place) throw askWhich(field, distinct, settlements);
    return place;
  }

  function candidates(text: string, limit: number, city?: Bbox): PlaceRecord[] {
    const begun = postcodes.starting(text, limit);
    if (begun.length > 0) return begun;
    const coded = byPostcode(text) ?? byPostcode(text.replace(/\s+\d[a-z]?$/i, ''));
    if (coded?.type === 'postcode') return [coded];
    const named = [...asLocalsSay(text, city), ...gazetteer().suggest(text, limit, city)];
    // For an address that can't be placed as a whole, offer the places that its parts name.
    const parts = named.length > 0 ? [] : text.split(',').slice(0, 6);
    const onStreet = (part: string): PlaceRecord[] =>
      city
        ? gazetteer()
            .exactly(part.replace(HOUSE_NUMBER, ''), city)
            .filter((place) => inBbox(city, place))
        : [];
    const mentioned = parts.flatMap((part) =>
      (HOUSE_NUMBER.test(part) ? onStreet(part) : gazetteer().exactly(part, city)).slice(0, 2),
    );
    return [...new Set([...(coded ? [coded] : []), ...named, ...mentioned])].slice(0, limit);
  }

  return {
    explain,
    resolve(text, city, field) {
      const { lat, lon, approximate } = present(byPostcode(text) ?? byName(text, city, field));
      return { lat, lon, approximate };
    },
    suggest: (text, limit, city) => candidates(text, limit, city).map(present),
  };
}
