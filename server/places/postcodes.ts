import { toDistrict } from 'postcode';
import { tidyPostcode } from '#domain/listings/listing';
import type { Point } from '#domain/places/geo';
import { fromNationalGrid } from './geometry/nationalGrid';
import type { PlaceRecord, PostcodeColumns } from './records';

export interface Postcode {
  outcode: string;
  incode: string;
}

export interface Postcodes {
  /** Whether full postcodes are loaded. */
  complete: boolean;
  exact(postcode: Postcode): PlaceRecord | null;
  /** The middle of a postcode district. Without one for "EC2A", that of "EC2". */
  district(outcode: string): PlaceRecord | null;
  /** Districts and postcodes that begin with what was typed. */
  starting(text: string, limit: number): PlaceRecord[];
}

const OUTCODE = '[A-Z]{1,2}\\d[A-Z\\d]?';
const INCODE = '\\d[ABD-HJLNP-UW-Z]{2}';
const WITHIN = new RegExp(`\\b(${OUTCODE})[\\s-]*(${INCODE})\\b`, 'g');
const DISTRICT_AT_END = new RegExp(`(?:^|[\\s,])(${OUTCODE})[\\s,.]*$`);

export function parsePostcode(text: string): Postcode | null {
  const [outcode, incode] = tidyPostcode(text.replace(/[.-]/g, ''))?.split(' ') ?? [];
  return outcode ? { outcode, incode } : null;
}

/** The last postcode in an address, since "Flat B2 1st floor" may come before it. */
export function postcodeIn(address: string): Postcode | null {
  const [, outcode, incode] = [...address.toUpperCase().matchAll(WITHIN)].at(-1) ?? [];
  return outcode ? { outcode, incode } : parsePostcode(address);
}

/** The district that ends an address such as "Baker Street, London NW1". */
export const districtIn = (address: string): string | undefined =>
  DISTRICT_AT_END.exec(address.toUpperCase())?.[1];

export const writePostcode = ({ outcode, incode }: Postcode): string => `${outcode} ${incode}`;

/** Northern Ireland, the Isle of Man, Jersey and Guernsey. */
export const isOffshorePostcode = (outcode: string): boolean => /^(BT|IM|JE|GY)\d/.test(outcode);

/** "8QP" as a number that sorts as the text does. */
export const packIncode = (incode: string): number =>
  Number(incode[0]) * 676 + (incode.charCodeAt(1) - 65) * 26 + incode.charCodeAt(2) - 65;

const unpackIncode = (packed: number): string =>
  Math.floor(packed / 676) + String.fromCharCode(65 + (Math.floor(packed / 26) % 26), 65 + (packed % 26));

export const districtRecord = (outcode: string, point: Point): PlaceRecord => ({
  id: `district:${outcode}`,
  name: outcode,
  type: 'district',
  ...point,
});

/** Of two records of a district, the later is kept. */
export function openPostcodes(districts: PlaceRecord[], columns?: PostcodeColumns): Postcodes {
  const byOutcode = new Map(districts.map((district) => [district.name, district]));
  const shortestFirst = [...byOutcode.keys()].sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
  const blocks = new Map(columns?.outcodes.map((outcode, block) => [outcode, block]));

  function postcodesFrom(outcode: string, typed: string, limit: number): PlaceRecord[] {
    const block = blocks.get(outcode);
    if (!columns || block === undefined || !/^\d[A-Z]{0,2}$/.test(typed)) return [];
    const { starts, incodes, eastings, northings } = columns;
    const [first, last] = [packIncode(typed.padEnd(3, 'A')), packIncode(typed.padEnd(3, 'Z'))];
    const found: PlaceRecord[] = [];
    for (
      let row = starts[block];
      row < starts[block + 1] && incodes[row] <= last && found.length < limit;
      row++
    ) {
      if (incodes[row] < first) continue;
      const incode = unpackIncode(incodes[row]);
      const point = fromNationalGrid(eastings[row], northings[row]);
      found.push({
        id: `postcode:${outcode}${incode}`,
        name: writePostcode({ outcode, incode }),
        type: 'postcode',
        ...point,
      });
    }
    return found;
  }

  const district: Postcodes['district'] = (outcode) =>
    byOutcode.get(outcode) ?? byOutcode.get(toDistrict(`${outcode} 1AA`) ?? '') ?? null;

  return {
    complete: columns !== undefined,
    exact: ({ outcode, incode }) => postcodesFrom(outcode, incode, 1)[0] ?? null,
    district,
    starting(text, limit) {
      const [head, tail, ...rest] = text.trim().toUpperCase().split(/\s+/);
      if (rest.length > 0 || !/^[A-Z]{1,2}\d[A-Z\d]{0,4}$/.test(head)) return [];
      if (tail) return postcodesFrom(head, tail, limit);
      const outcodes = shortestFirst.filter((outcode) => outcode.startsWith(head)).slice(0, limit);
      // With no space, "NW18" may be a district or the start of NW1 8….
      const unspaced = [4, 3, 2].flatMap((cut) => postcodesFrom(head.slice(0, cut), head.slice(cut), limit));
      return [...outcodes.flatMap((outcode) => byOutcode.get(outcode) ?? []), ...unspaced].slice(0, limit);
    },
  };
}
