import { NATIONS } from '#domain/places/geo';
import { fromNationalGrid } from '../geometry/nationalGrid';
import { districtRecord, packIncode } from '../postcodes';
import type { Anchor, PlaceRecord, PostcodeColumns } from '../records';
import type { Territory } from '../territory';
import { BadFile, type Imported, type ImportJob } from './source';
import type { ZipEntry } from './zip';

/** Postcode, positional quality, easting, northing and the first letter of the country code. */
const ROW = /^\uFEFF?"?([A-Z][A-Z\d]{1,3}) *(\d[A-Z]{2})"?,"?(\d+)"?,"?(\d{1,6})"?,"?(\d{1,7})"?,"?([EWS]?)/;
/** From this quality on, a point is only its sector's average, or is missing. */
const GUESSED_QUALITY = 60;
const NATION_LETTERS = NATIONS.map((nation) => nation[0].toUpperCase());
const SQUARE_M = 2000;

/** One district's postcodes, in the order read. */
interface Block {
  incodes: number[];
  eastings: number[];
  northings: number[];
  /** Positions in `NATIONS`, or -1. */
  nations: number[];
}

export const isCodePointFile = ({ name }: ZipEntry): boolean => /(^|\/)[a-z]{1,2}\.csv$/i.test(name);

function readRows(name: string, text: string, blocks: Map<string, Block>): void {
  text.split('\n').forEach((line, index) => {
    const row = ROW.exec(line);
    if (!row && line.trim()) throw new BadFile(`line ${index + 1} of ${name} is not a Code-Point Open row`);
    if (!row || Number(row[3]) >= GUESSED_QUALITY || Number(row[4]) === 0) return;
    let block = blocks.get(row[1]);
    if (!block) blocks.set(row[1], (block = { incodes: [], eastings: [], northings: [], nations: [] }));
    block.incodes.push(packIncode(row[2]));
    block.eastings.push(Number(row[4]));
    block.northings.push(Number(row[5]));
    block.nations.push(NATION_LETTERS.indexOf(row[6]));
  });
}

function toColumns(blocks: Map<string, Block>): PostcodeColumns {
  const total = [...blocks.values()].reduce((sum, { incodes }) => sum + incodes.length, 0);
  const columns: PostcodeColumns = {
    outcodes: [...blocks.keys()],
    starts: new Uint32Array(blocks.size + 1),
    incodes: new Uint16Array(total),
    eastings: new Uint32Array(total),
    northings: new Uint32Array(total),
  };
  let row = 0;
  [...blocks.values()].forEach(({ incodes, eastings, northings }, position) => {
    for (const from of [...incodes.keys()].sort((a, b) => incodes[a] - incodes[b])) {
      columns.incodes[row] = incodes[from];
      columns.eastings[row] = eastings[from];
      columns.northings[row++] = northings[from];
    }
    columns.starts[position + 1] = row;
  });
  return columns;
}

const median = (values: number[]): number => Uint32Array.from(values).sort()[values.length >> 1];

/** Medians, because a district's PO boxes can lie miles outside it. */
const districtsOf = (blocks: Map<string, Block>): PlaceRecord[] =>
  [...blocks].map(([outcode, { eastings, northings }]) =>
    districtRecord(outcode, fromNationalGrid(median(eastings), median(northings))),
  );

/** The postcodes that correct the outlines: all those near a border, and any in a square that they get wrong. */
function anchorsOf(blocks: Map<string, Block>, outlines: Territory): Anchor[] {
  const ROWS = 1000;
  const eachPostcode = (
    visit: (square: number, easting: number, northing: number, nation: number) => void,
  ): void => {
    for (const { eastings, northings, nations } of blocks.values()) {
      nations.forEach((nation, row) => {
        const square = Math.floor(eastings[row] / SQUARE_M) * ROWS + Math.floor(northings[row] / SQUARE_M);
        if (nation >= 0) visit(square, eastings[row], northings[row], nation);
      });
    }
  };
  const MIXED = -1;
  const nationIn = new Map<number, number>();
  eachPostcode((square, _easting, _northing, nation) =>
    nationIn.set(square, (nationIn.get(square) ?? nation) === nation ? nation : MIXED),
  );
  const neighbours = [-ROWS, 0, ROWS].flatMap((column) => [column - 1, column, column + 1]);
  const borderSquares = new Set(
    [...nationIn]
      .filter(
        ([square, own]) =>
          own === MIXED || neighbours.some((step) => (nationIn.get(square + step) ?? own) !== own),
      )
      .map(([square]) => square),
  );
  const anchors: Anchor[] = [];
  const tried = new Set<number>();
  eachPostcode((square, easting, northing, index) => {
    const onBorder = borderSquares.has(square);
    if (!onBorder && tried.has(square)) return;
    const anchor = { ...fromNationalGrid(easting, northing), nation: NATIONS[index] };
    if (onBorder || outlines.councilAt(anchor)?.nation !== anchor.nation) anchors.push(anchor);
    else tried.add(square);
  });
  return anchors;
}

export async function importCodePoint(files: ZipEntry[], { bundle, progress }: ImportJob): Promise<Imported> {
  const blocks = new Map<string, Block>();
  for (const [done, file] of files.entries()) {
    readRows(file.name, (await file.read()).toString(), blocks);
    progress((0.8 * (done + 1)) / files.length);
  }
  if (blocks.size === 0) throw new BadFile('it holds no postcodes');
  return {
    kind: 'codepoint',
    postcodes: toColumns(blocks),
    places: districtsOf(blocks),
    anchors: anchorsOf(blocks, bundle.territory),
  };
}
