import type { ResultSort } from '#domain/matching/filters';
import { compareStandings, leadOf, type Standing } from '#domain/matching/formula';
import type { Taste } from '#domain/matching/taste';
import { blockCount } from './blocks';
import { readId, type Columns } from './columns';
import { fewestMinutes, minutesAt } from './reach';
import { Scorer } from './scorer';
import type { Selection } from './sift';

/** A standing whose id is spelled out only when a tie gets that far. */
class Entrant implements Standing {
  private spelled = '';

  constructor(
    readonly lead: number,
    readonly key: number,
    readonly strain: number,
    readonly rent: number,
    private readonly columns: Columns,
    private readonly slot: number,
  ) {}

  get id(): string {
    return (this.spelled ||= readId(this.columns, this.slot));
  }
}

/** The best `size` so far, in order. */
class Podium {
  readonly entrants: Entrant[] = [];
  /** The standing that a newcomer must beat, as plain numbers for the hot loop. */
  lead = Infinity;
  key = 0;
  strain = Infinity;
  rent = Infinity;

  constructor(private readonly size: number) {}

  /** Whether anything with this standing or a worse one is sure to miss out. */
  shutsOut(lead: number, key: number, strain: number, rent: number): boolean {
    if (lead !== this.lead) return lead > this.lead;
    if (key !== this.key) return key < this.key;
    return strain !== this.strain ? strain > this.strain : rent > this.rent;
  }

  admit(entrant: Entrant): void {
    const { entrants } = this;
    let low = 0;
    for (let high = entrants.length; low < high;) {
      const middle = (low + high) >> 1;
      if (compareStandings(entrant, entrants[middle]) < 0) high = middle;
      else low = middle + 1;
    }
    if (low === this.size) return;
    for (let i = Math.min(entrants.length, this.size - 1); i > low; i--) entrants[i] = entrants[i - 1];
    entrants[low] = entrant;
    if (entrants.length === this.size)
      ({ lead: this.lead, key: this.key, strain: this.strain, rent: this.rent } = entrants[this.size - 1]);
  }
}

function strainAt({ store, reaches }: Selection, slot: number, ceiling: number): number {
  let strain = 0;
  for (let person = 0; person < reaches.length && strain <= ceiling; person++) {
    const reach = reaches[person];
    strain = Math.max(strain, minutesAt(store.columns, slot, reach) / reach.journey.maxMinutes);
  }
  return strain;
}

function leastStrainIn({ store, reaches }: Selection, block: number): number {
  let strain = 0;
  for (const reach of reaches)
    strain = Math.max(strain, fewestMinutes(store.blocks, block, reach) / reach.journey.maxMinutes);
  return strain;
}

export interface Order {
  sort: ResultSort;
  taste: Taste | null;
  /** Where the previous page ended. */
  after?: Standing;
}

const BLOCK_NUMBERS = 2 ** 20;
const STRAIN_STEPS = 1024;

/** The first `size` results after a standing. Promising blocks go first, so that most others are shut out whole. */
export function topOf(selection: Selection, { sort, taste, after }: Order, size: number): Standing[] {
  const { store, slots, ends } = selection;
  const { columns, blocks } = store;
  const { rent, publishedMs } = columns;
  const scorer = new Scorer(selection, taste);
  const podium = new Podium(size);
  const afterLead = after?.lead ?? -Infinity;
  const afterKey = after?.key ?? Infinity;

  const count = blockCount(store.size);
  const bestKeys = new Int32Array(count);
  const leastStrains = new Float64Array(count);
  const queue = new Float64Array(count);
  let queued = 0;
  for (let block = 0, from = 0; block < count; from = ends[block++]) {
    if (ends[block] === from) continue;
    bestKeys[block] = scorer.bestIn(block);
    leastStrains[block] = leastStrainIn(selection, block);
    const shortfall = Math.floor(10 * (100 - bestKeys[block] / scorer.scale.perPoint));
    const promise = shortfall * 2 * STRAIN_STEPS + Math.floor(leastStrains[block] * STRAIN_STEPS);
    queue[queued++] = promise * BLOCK_NUMBERS + block;
  }
  queue.subarray(0, queued).sort();

  for (let turn = 0; turn < queued; turn++) {
    const block = queue[turn] & (BLOCK_NUMBERS - 1);
    const lowestRent = blocks.lowestRent[block];
    const bestLead = leadOf(sort, lowestRent, blocks.latestMs[block]);
    if (podium.shutsOut(bestLead, bestKeys[block], leastStrains[block], lowestRent)) continue;
    const floor = bestLead === podium.lead ? podium.key : 0;
    const hopefuls = scorer.findHopefuls(
      block === 0 ? 0 : ends[block - 1],
      ends[block],
      bestKeys[block],
      floor,
    );
    for (let hopeful = 0; hopeful < hopefuls; hopeful++) {
      const i = scorer.hopefuls[hopeful];
      const slot = slots[i];
      const lead = leadOf(sort, rent[slot], publishedMs[slot]);
      if (lead > podium.lead || lead < afterLead) continue;
      const key = scorer.keyAt(i);
      if (lead === afterLead && key > afterKey) continue;
      if (podium.shutsOut(lead, key, leastStrains[block], rent[slot])) continue;
      const strain = strainAt(
        selection,
        slot,
        lead === podium.lead && key === podium.key ? podium.strain : Infinity,
      );
      if (podium.shutsOut(lead, key, strain, rent[slot])) continue;
      const entrant = new Entrant(lead, key, strain, rent[slot], columns, slot);
      if (!after || compareStandings(entrant, after) > 0) podium.admit(entrant);
    }
  }
  return podium.entrants.map(({ lead, key, strain, rent, id }) => ({ lead, key, strain, rent, id }));
}
