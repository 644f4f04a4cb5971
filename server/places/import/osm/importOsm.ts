import { open, type FileHandle } from 'node:fs/promises';
import { FACILITY_CATEGORIES, type FacilityCategory } from '#domain/places/facilities';
import { centreOf, inBbox } from '#domain/places/geo';
import type { Bundle } from '../../bundle';
import { councilsWhere, inferCovers } from '../../facilities/coverage';
import { mergeFacilities } from '../../facilities/facilityIndex';
import { boxOfPaths, roundTo } from '../../geometry/paths';
import type { Covers, Facility, Path } from '../../records';
import { GREAT_BRITAIN_BOX } from '../../territory';
import { BadFile, type Imported, type ImportJob } from '../source';
import { listFrames, readBlock, type Frame } from './blocks';
import { visitBlock, type Visitor } from './elements';
import { emptyFootprint, type Footprint } from './footprint';
import { awaitNodes } from './nodePoints';
import { categoryOf, FACILITY_VALUES, nameOf } from './tags';

/** A facility drawn with ways, before their nodes have been found. */
interface Drawn {
  category: FacilityCategory;
  name: string;
  ways: number[][];
}

const NO_VALUES = new Set<string>();
const MAPPED_SHARE = 0.8;

/** Whether pieces of line join into rings: each end must meet another. */
function joinUp(edges: Path[]): boolean {
  const loose = new Set<string>();
  for (const end of edges.flatMap((edge) => [edge.slice(0, 2).join(), edge.slice(-2).join()])) {
    if (!loose.delete(end)) loose.add(end);
  }
  return loose.size === 0;
}

function place({ category, name, ways }: Drawn, trace: (nodeIds: number[]) => Path[]): Facility[] {
  const pieces = ways.flatMap(trace);
  if (pieces.length === 0) return [];
  const { lat, lon } = centreOf(boxOfPaths(pieces));
  const facility = { category, name, lat: roundTo(lat, 6), lon: roundTo(lon, 6) };
  const edges = pieces.filter((piece) => piece.length > 2);
  if (category !== 'park' || edges.length === 0) return [facility];
  return [{ ...facility, edges, ...(!joinUp(edges) && { open: true }) }];
}

/** An extract is complete wherever it maps the ground. One cut down to a few tags is judged as a plain list. */
function coversOf(facilities: Facility[], footprint: Footprint, bundle: Bundle): Covers {
  const mapped = councilsWhere(bundle, MAPPED_SHARE, footprint.has);
  if (mapped.length === 0) return inferCovers(facilities, bundle);
  return Object.fromEntries(facilities.map(({ category }) => [category, mapped]));
}

/**
 * Three passes, each holding one block at a time: find the facilities, then the ways of those that are
 * relations, then the nodes of all their ways. So memory grows with the facilities and not with the file.
 */
async function readFacilities(file: FileHandle, { bundle, progress }: ImportJob): Promise<Imported> {
  async function pass(
    frames: Frame[],
    [from, to]: number[],
    visitor: Visitor,
  ): Promise<ReturnType<typeof visitBlock>[]> {
    const held = [];
    for (const [done, frame] of frames.entries()) {
      held.push(visitBlock(await readBlock(file, frame), visitor));
      progress(from + ((to - from) * (done + 1)) / frames.length);
    }
    return held;
  }

  const frames = await listFrames(file);
  const footprint = emptyFootprint();
  const points: Facility[] = [];
  const simple: Drawn[] = [];
  const compound: Drawn[] = [];
  const memberWays = new Map<number, Drawn[]>();
  const held = await pass(frames, [0, 0.55], {
    values: FACILITY_VALUES,
    node(_id, lat, lon, tags) {
      footprint.add(lat, lon);
      const category = categoryOf(tags);
      if (category) points.push({ category, name: nameOf(tags), lat: roundTo(lat, 6), lon: roundTo(lon, 6) });
    },
    way(_id, tags, nodeIds) {
      const category = categoryOf(tags);
      if (category) simple.push({ category, name: nameOf(tags), ways: [nodeIds()] });
    },
    relation(tags, members) {
      const category = categoryOf(tags);
      if (!category) return;
      const drawn: Drawn = { category, name: nameOf(tags), ways: [] };
      compound.push(drawn);
      // A lake or lodge inside a park is still in the park, so inner rings are left out.
      for (const { type, id, role } of members) {
        if (type === 'way' && role !== 'inner') memberWays.set(id, [...(memberWays.get(id) ?? []), drawn]);
      }
    },
  });
  await pass(
    frames.filter((_, index) => held[index].ways),
    [0.55, 0.75],
    {
      values: NO_VALUES,
      way: (id, _tags, nodeIds) => memberWays.get(id)?.forEach(({ ways }) => ways.push(nodeIds())),
    },
  );
  const nodes = awaitNodes([...compound, ...simple].flatMap(({ ways }) => ways));
  await pass(
    frames.filter((_, index) => held[index].nodes),
    [0.75, 0.95],
    { values: NO_VALUES, node: nodes.offer },
  );

  // Mappers often give one school both an outline and a point.
  const sources = [
    ...[compound, simple].map((all) => all.flatMap((drawn) => place(drawn, nodes.trace))),
    points,
  ];
  const facilities = FACILITY_CATEGORIES.flatMap((category) =>
    mergeFacilities(
      sources.map((source) =>
        source.filter((one) => one.category === category && inBbox(GREAT_BRITAIN_BOX, one)),
      ),
    ),
  );
  if (facilities.length === 0) throw new BadFile('it holds no facility in England, Wales or Scotland');
  return { kind: 'osm', facilities, covers: coversOf(facilities, footprint, bundle) };
}

export async function importOsm(job: ImportJob): Promise<Imported> {
  const file = await open(job.path);
  return readFacilities(file, job).finally(() => file.close());
}
