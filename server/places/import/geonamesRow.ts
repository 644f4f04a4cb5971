import { nameKey } from '../names/words';

/** One line of a GeoNames dump. */
export interface GeonamesRow {
  id: string;
  name: string;
  aliases: string[];
  lat: number;
  lon: number;
  /** The class and code, as in "P.PPL". */
  feature: string;
  country: string;
  /** In the UK: ENG, WLS, SCT or NIR. */
  nation: string;
  councilCode: string;
  population: number;
}

const COLUMNS = 19;
export const GREATER_LONDON_CODE = 'GLA';

/** Names in our alphabet, leaving out airport codes and the lower-case transliterations. */
const READABLE = /^\p{Lu}(?=.*\p{Ll})[\p{Script=Latin} '’.-]+$/u;

export function parseGeonamesRow(line: string): GeonamesRow | null {
  const cells = line.split('\t');
  const [id, name, , others, lat, lon, group, code, country, , nation, councilCode, , , population] = cells;
  if (cells.length !== COLUMNS || !Number.isFinite(parseFloat(lat) + parseFloat(lon))) return null;
  const byKey = new Map(
    others
      .split(',')
      .filter((other) => READABLE.test(other))
      .map((other) => [nameKey(other), other]),
  );
  byKey.delete(nameKey(name));
  return {
    ...{ id: `geonames:${id}`, name, aliases: [...byKey.values()], lat: Number(lat), lon: Number(lon) },
    ...{ feature: `${group}.${code}`, country, nation, councilCode, population: Number(population) },
  };
}

export const isInGreatBritain = ({ country, nation }: GeonamesRow): boolean =>
  country === 'GB' && ['ENG', 'WLS', 'SCT'].includes(nation);
