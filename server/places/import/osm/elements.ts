import { PbfReader } from 'pbf';

export type Tags = Record<string, string | undefined>;

export interface Member {
  type: 'node' | 'way' | 'relation';
  id: number;
  role: string;
}

/** What a pass wants from a block. `tags` is null for an element that has none of `values`. */
export interface Visitor {
  /** Tag values that make an element worth a look. Other elements' tags are never turned into text. */
  values: ReadonlySet<string>;
  node?(id: number, lat: number, lon: number, tags: Tags | null): void;
  way?(id: number, tags: Tags | null, nodeIds: () => number[]): void;
  relation?(tags: Tags, members: Member[]): void;
}

interface Block {
  strings: string[];
  /** For each string, whether it is one of the visitor's values. */
  wanted: boolean[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

const MEMBER_TYPES = ['node', 'way', 'relation'] as const;
const NANO = 1e-9;

// Field numbers follow osmformat.proto.
function readOuter(bytes: Uint8Array, values: ReadonlySet<string>): Block {
  const block = new PbfReader(bytes).readFields<Block>(
    (field, found, pbf) => {
      if (field === 1) pbf.readMessage((_, strings) => void strings.push(pbf.readString()), found.strings);
      else if (field === 2) found.groups.push(pbf.readBytes());
      else if (field === 17) found.granularity = pbf.readVarint();
      else if (field === 19) found.latOffset = pbf.readVarint(true);
      else if (field === 20) found.lonOffset = pbf.readVarint(true);
    },
    { strings: [], wanted: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 },
  );
  block.wanted = block.strings.map((text) => values.has(text));
  return block;
}

/** Turns differences into the values that they add up to. */
function accumulate(deltas: number[]): number[] {
  for (let i = 1; i < deltas.length; i++) deltas[i] += deltas[i - 1];
  return deltas;
}

const tagsOf = ({ strings, wanted }: Block, keys: number[], values: number[]): Tags | null =>
  values.some((value) => wanted[value])
    ? Object.fromEntries(keys.map((key, i) => [strings[key], strings[values[i]]]))
    : null;

function emitNode(
  block: Block,
  visitor: Visitor,
  id: number,
  lat: number,
  lon: number,
  tags: Tags | null,
): void {
  const { granularity, latOffset, lonOffset } = block;
  visitor.node?.(id, (latOffset + granularity * lat) * NANO, (lonOffset + granularity * lon) * NANO, tags);
}

function readDenseNodes(pbf: PbfReader, block: Block, visitor: Visitor): void {
  const [ids, lats, lons, pairs]: number[][] = [[], [], [], []];
  const tagged = block.wanted.includes(true);
  pbf.readMessage((field) => {
    if (field === 1) pbf.readPackedSVarint(ids);
    else if (field === 8) pbf.readPackedSVarint(lats);
    else if (field === 9) pbf.readPackedSVarint(lons);
    else if (field === 10 && tagged) pbf.readPackedVarint(pairs);
  }, null);
  [ids, lats, lons].forEach(accumulate);
  let at = 0;
  for (let i = 0; i < ids.length; i++, at++) {
    let tags = null;
    if (pairs[at]) {
      const [keys, values]: number[][] = [[], []];
      for (; pairs[at]; at += 2) {
        keys.push(pairs[at]);
        values.push(pairs[at + 1]);
      }
      tags = tagsOf(block, keys, values);
    }
    emitNode(block, visitor, ids[i], lats[i], lons[i], tags);
  }
}

/** Reads a plain node, way or relation: its tags here, and its other fields through `other`. */
function readTagged(pbf: PbfReader, block: Block, other: (field: number) => void): Tags | null {
  const [keys, values]: number[][] = [[], []];
  pbf.readMessage((field) => {
    if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else other(field);
  }, null);
  return tagsOf(block, keys, values);
}

function readNode(pbf: PbfReader, block: Block, visitor: Visitor): void {
  let [id, lat, lon] = [0, 0, 0];
  const tags = readTagged(pbf, block, (field) => {
    if (field === 1) id = pbf.readSVarint();
    else if (field === 8) lat = pbf.readSVarint();
    else if (field === 9) lon = pbf.readSVarint();
  });
  emitNode(block, visitor, id, lat, lon, tags);
}

function readWay(pbf: PbfReader, block: Block, visitor: Visitor): void {
  let id = 0;
  let packed: Uint8Array | undefined;
  const tags = readTagged(pbf, block, (field) => {
    if (field === 1) id = pbf.readVarint();
    else if (field === 8) packed = pbf.readBytes();
  });
  visitor.way?.(id, tags, () => {
    const deltas: number[] = [];
    const reader = new PbfReader(packed ?? new Uint8Array());
    while (reader.pos < reader.length) deltas.push(reader.readSVarint());
    return accumulate(deltas);
  });
}

function readRelation(pbf: PbfReader, block: Block, visitor: Visitor): void {
  const [roles, ids, types]: number[][] = [[], [], []];
  const tags = readTagged(pbf, block, (field) => {
    if (field === 8) pbf.readPackedVarint(roles);
    else if (field === 9) pbf.readPackedSVarint(ids);
    else if (field === 10) pbf.readPackedVarint(types);
  });
  if (!tags) return;
  visitor.relation?.(
    tags,
    accumulate(ids).map((id, i) => ({ id, type: MEMBER_TYPES[types[i]], role: block.strings[roles[i]] })),
  );
}

/** Shows a block's elements to a visitor, and says which sorts it held. */
export function visitBlock(bytes: Uint8Array, visitor: Visitor): { nodes: boolean; ways: boolean } {
  const block = readOuter(bytes, visitor.values);
  const held = { nodes: false, ways: false };
  for (const group of block.groups) {
    new PbfReader(group).readFields((field, _, pbf) => {
      held.nodes ||= field <= 2;
      held.ways ||= field === 3;
      if (field === 1 && visitor.node) readNode(pbf, block, visitor);
      else if (field === 2 && visitor.node) readDenseNodes(pbf, block, visitor);
      else if (field === 3 && visitor.way) readWay(pbf, block, visitor);
      else if (field === 4 && visitor.relation) readRelation(pbf, block, visitor);
    }, null);
  }
  return held;
}
