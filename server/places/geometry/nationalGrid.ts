import proj4 from 'proj4';
import type { Point } from '#domain/places/geo';
import { lazy } from '../../platform/remember';
import { roundTo } from './paths';

/** EPSG:27700 with Ordnance Survey's seven-parameter shift, which is good to a few metres. */
const converter = lazy(() =>
  proj4(
    '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
      '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m',
    'WGS84',
  ),
);

export function fromNationalGrid(easting: number, northing: number): Point {
  const [lon, lat] = converter().forward([easting, northing]);
  return { lat: roundTo(lat, 6), lon: roundTo(lon, 6) };
}
