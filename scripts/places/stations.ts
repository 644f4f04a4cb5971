import { parse } from 'csv-parse/sync';
import type { Nation } from '#domain/places/geo';
import type { BundledStation } from '../../server/places/bundle';
import { roundTo } from '../../server/places/geometry/paths';
import { metresBetween } from '../../server/places/geometry/spatialIndex';
import { nameKey } from '../../server/places/names/words';
import { sourceFile } from './sources';

const CLOSED = ['Shoreditch'];
const RENAMED: Record<string, string> = {
  'Picadilly Circus': 'Piccadilly Circus',
  'Harrow & Wealdston': 'Harrow & Wealdstone',
  'Crossharbour & London Arena': 'Crossharbour',
  'Edgware Road (B)': 'Edgware Road',
  'Edgware Road (C)': 'Edgware Road',
  "Shepherd's Bush (C)": "Shepherd's Bush",
  "Shepherd's Bush (H)": "Shepherd's Bush Market",
  'Heathrow Terminals 1, 2 & 3': 'Heathrow Terminals 2 & 3',
};
const SAME_STATION_M = 250;

const rows = (text: string): Record<string, string>[] => parse(text, { columns: true });
const station = (name: string, lat: string, lon: string, nation: string): BundledStation => ({
  name,
  lat: roundTo(Number(lat), 5),
  lon: roundTo(Number(lon), 5),
  nation: nation as Nation,
});

export function cutStations(): BundledStation[] {
  const stations = rows(sourceFile('uk-railway-stations', 'stations.csv')).map((row) =>
    station(row.stationName, row.lat, row.long, row.constituentCountry),
  );
  for (const row of rows(sourceFile('tubemaps', 'datasets/london.stations.csv'))) {
    const tube = station(RENAMED[row.name] ?? row.name, row.latitude, row.longitude, 'england');
    const keys = [tube.name, `London ${tube.name}`, `${tube.name} London`].map(nameKey);
    const known = stations.some(
      (other) => metresBetween(other, tube) < SAME_STATION_M && keys.includes(nameKey(other.name)),
    );
    if (!known && !CLOSED.includes(tube.name)) stations.push(tube);
  }
  return stations;
}
