import { crc32, deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

/** A zip of stored entries. */
export function zipOf(files: Record<string, string>): Buffer {
  const [entries, directory]: Buffer[][] = [[], []];
  let offset = 0;
  for (const [path, text] of Object.entries(files)) {
    const [name, data] = [Buffer.from(path), Buffer.from(text)];
    const facts = Buffer.alloc(26);
    facts.writeUInt32LE(crc32(data), 10);
    facts.writeUInt32LE(data.length, 14);
    facts.writeUInt32LE(data.length, 18);
    facts.writeUInt16LE(name.length, 22);
    const where = Buffer.alloc(14);
    where.writeUInt32LE(offset, 10);
    entries.push(Buffer.from('PK\x03\x04'), facts, name, data);
    directory.push(Buffer.from('PK\x01\x02\0\0'), facts, where, name);
    offset += 30 + name.length + data.length;
  }
  const end = Buffer.alloc(18);
  end.writeUInt16LE(Object.keys(files).length, 4);
  end.writeUInt16LE(Object.keys(files).length, 6);
  end.writeUInt32LE(Buffer.concat(directory).length, 8);
  end.writeUInt32LE(offset, 12);
  return Buffer.concat([...entries, ...directory, Buffer.from('PK\x05\x06'), end]);
}

export type PostcodeRow = [
  postcode: string,
  easting: number,
  northing: number,
  nation?: 'E' | 'W' | 'S',
  quality?: number,
];

export const codePointZip = (rows: PostcodeRow[]): Buffer =>
  zipOf({
    'Doc/licence.txt': 'Made up for a test',
    'Data/CSV/xx.csv': rows
      .map(
        ([postcode, easting, northing, nation = 'E', quality = 10]) =>
          `"${postcode}",${quality},${easting},${northing},"${nation}92000001","","","","",""\r\n`,
      )
      .join(''),
  });

export type NameRow = [
  name: string,
  lat: number,
  lon: number,
  feature: string,
  nation?: string,
  population?: number,
];

export const geonamesZip = (rows: NameRow[]): Buffer =>
  zipOf({
    'GB.txt': rows
      .map(([name, lat, lon, feature, nation = 'ENG', population = 0], id) =>
        [
          id + 1,
          name,
          name,
          '',
          lat,
          lon,
          ...feature.split('.'),
          'GB',
          '',
          nation,
          '',
          '',
          '',
          population,
          '',
          0,
          'Europe/London',
          '2024-01-01\n',
        ].join('\t'),
      )
      .join(''),
  });

type Tags = Record<string, string>;

export interface OsmBlock {
  nodes?: { id: number; lat: number; lon: number; tags?: Tags }[];
  /** Writes the nodes one by one, as some tools do. */
  sparse?: boolean;
  ways?: { id: number; nodes: number[]; tags?: Tags }[];
  relations?: { id: number; ways: [id: number, role: string][]; tags: Tags }[];
}

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function frame(type: string, block: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block, { level: 1 }));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

const deltas = (values: number[]): number[] => values.map((value, i) => value - (values[i - 1] ?? 0));
const units = (degrees: number): number => Math.round(degrees * 1e7);

export const osmHeader = (feature = 'DenseNodes'): Buffer =>
  frame(
    'OSMHeader',
    message((pbf) => ['OsmSchema-V0.6', feature].forEach((text) => pbf.writeStringField(4, text))),
  );

export function osmBlock({ nodes = [], sparse, ways = [], relations = [] }: OsmBlock): Buffer {
  const strings = new Map([['', 0]]);
  const code = (text: string): number => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((pbf) => {
    const element = (field: number, tags: Tags, write: (inner: PbfWriter) => void): void =>
      pbf.writeMessage(
        field,
        (_, inner) => {
          inner.writePackedVarint(2, Object.keys(tags).map(code));
          inner.writePackedVarint(3, Object.values(tags).map(code));
          write(inner);
        },
        null,
      );
    if (sparse) {
      for (const { id, lat, lon, tags = {} } of nodes)
        element(1, tags, (node) => {
          node.writeSVarintField(1, id);
          node.writeSVarintField(8, units(lat));
          node.writeSVarintField(9, units(lon));
        });
    } else if (nodes.length > 0) {
      pbf.writeMessage(
        2,
        (_, dense) => {
          dense.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
          dense.writePackedSVarint(8, deltas(nodes.map(({ lat }) => units(lat))));
          dense.writePackedSVarint(9, deltas(nodes.map(({ lon }) => units(lon))));
          dense.writePackedVarint(
            10,
            nodes.flatMap(({ tags }) => (tags ? [...Object.entries(tags).flat().map(code), 0] : 0)),
          );
        },
        null,
      );
    }
    for (const { id, nodes: nodeIds, tags = {} } of ways)
      element(3, tags, (way) => {
        way.writeVarintField(1, id);
        way.writePackedSVarint(8, deltas(nodeIds));
      });
    for (const { id, ways: members, tags } of relations)
      element(4, tags, (relation) => {
        relation.writeVarintField(1, id);
        relation.writePackedVarint(
          8,
          members.map(([, role]) => code(role)),
        );
        relation.writePackedSVarint(9, deltas(members.map(([way]) => way)));
        relation.writePackedVarint(
          10,
          members.map(() => 1),
        );
      });
  });
  return frame(
    'OSMData',
    message((pbf) => {
      pbf.writeMessage(
        1,
        (_, table) => [...strings.keys()].forEach((text) => table.writeStringField(1, text)),
        null,
      );
      pbf.writeBytesField(2, group);
    }),
  );
}

export const osmFile = (...blocks: OsmBlock[]): Buffer =>
  Buffer.concat([osmHeader(), ...blocks.map(osmBlock)]);
