import type { ListingFacts } from '#domain/listings/listing';
import { sixPlaces, type Point } from '#domain/places/geo';
import type { Places } from '../places/places';
import { invalid } from '../platform/refusal';
import type { HomeRow } from './tables';

type Setting = Pick<HomeRow, 'area' | 'surroundings' | 'placesVersion'>;
export type Placement = Setting & Pick<HomeRow, 'lat' | 'lon' | 'district' | 'nation'>;
type Whereabouts = Pick<ListingFacts, 'postcode' | 'lat' | 'lon'>;
type Before = Pick<HomeRow, 'postcode' | 'lat' | 'lon'>;

/** What the place data says about a point. */
const settingOf = (places: Places, point: Point): Setting => ({
  area: places.areaAt(point),
  surroundings: places.surroundingsOf(point),
  placesVersion: places.version,
});

function pointOf(places: Places, { postcode, lat, lon }: Whereabouts, before?: Before): Point {
  if (lat != null && lon != null) return { lat, lon };
  if (lat != null || lon != null)
    throw invalid(lat == null ? 'lat' : 'lon', 'A pin needs both a latitude and a longitude');
  const point = before?.postcode === postcode ? before : places.locatePostcode(postcode);
  if (point) return point;
  throw invalid(
    'postcode',
    `We can't place ${postcode} exactly. Check it, or give the pin's lat and lon`,
    'pin_needed',
  );
}

/** Places a home at its pin, or where it stood `before` if its postcode is the same, or at its postcode. */
export function placeHome(places: Places, whereabouts: Whereabouts, before?: Before): Placement {
  const exact = pointOf(places, whereabouts, before);
  const point = { lat: sixPlaces(exact.lat), lon: sixPlaces(exact.lon) };
  const nation = places.nationAt(point);
  if (!nation)
    throw invalid(
      whereabouts.lat == null ? 'postcode' : 'lat',
      'A home must be in England, Wales or Scotland',
    );
  return { ...point, nation, district: whereabouts.postcode.split(' ')[0], ...settingOf(places, point) };
}
