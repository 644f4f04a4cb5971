import type { ResultSort } from '#domain/matching/filters';
import { compareStandings, leadOf, type Standing } from '#domain/matching/formula';
import type { Taste } from '#domain/matching/taste';
import { REGION_BLOCKS, type Bounds } from './bounds';
import { readId, type Columns } from './columns';
import { firstSlot } from './masks';
import { fewestMinutes, minutesAt } from './reach';
import { Scorer } from './scorer';
import { fewestOver, type Selection } from './selection';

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

function leastStrainIn({ reaches }: Selection, bounds: Bounds, at: number): number {
  let strain = 0;
  for (const reach of reaches)
    strain = Math.max(strain, fewestMinutes(bounds, at, reach) / reach.journey.maxMinutes);
  return strain;
}

export interface Order {
  sort: ResultSort;
  taste: Taste | null;
  /** Where the previous page ended. */
  after?: Standing;
}

/** The best that any of a region's results could do. */
interface Prospect {
  region: number;
  key: number;
  strain: number;
}

function prospectsOf(selection: Selection, scorer: Scorer): Prospect[] {
  const { results, store } = selection;
  const prospects: Prospect[] = [];
  for (let region = 0, block = 0; block < results.length; region++) {
    let over = Infinity;
    const end = Math.min(results.length, block + REGION_BLOCKS);
    for (; block < end; block++)
      if (over > 0 && results[block]) over = Math.min(over, fewestOver(selection, block));
    if (over === Infinity) continue;
    const key = scorer.bestIn(store.regions, region, over);
    prospects.push({ region, key, strain: leastStrainIn(selection, store.regions, region) });
  }
  return prospects.sort((a, b) => b.key - a.key || a.strain - b.strain);
}

function enterBlock(selection: Selection, scorer: Scorer, order: Order, podium: Podium, block: number): void {
  const { sort, after } = order;
  const { columns, blocks } = selection.store;
  const { rent, publishedMs } = columns;
  const lowestRent = blocks.lowestRent[block];
  const bestLead = leadOf(sort, lowestRent, blocks.latestMs[block]);
  const bestKey = scorer.bestIn(blocks, block, fewestOver(selection, block));
  const floor = bestLead === podium.lead ? podium.key : 0;
  const leastStrain = bestKey === floor ? leastStrainIn(selection, blocks, block) : 0;
  if (podium.shutsOut(bestLead, bestKey, leastStrain, lowestRent)) return;
  for (let rest = scorer.hopefulsIn(block, bestKey, floor); rest; rest &= rest - 1) {
    const slot = firstSlot(block, rest);
    const lead = leadOf(sort, rent[slot], publishedMs[slot]);
    if (lead > podium.lead || (after && lead < after.lead)) continue;
    const key = scorer.keyAt(slot);
    if (lead === after?.lead && key > after.key) continue;
    if (podium.shutsOut(lead, key, leastStrain, rent[slot])) continue;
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

/** The first `size` results after a standing. Promising regions go first, so that most others are shut out whole. */
export function topOf(selection: Selection, order: Order, size: number): Standing[] {
  const { results } = selection;
  const { lowestRent, latestMs } = selection.store.regions;
  const scorer = new Scorer(selection, order.taste);
  const podium = new Podium(size);
  for (const { region, key, strain } of prospectsOf(selection, scorer)) {
    const lead = leadOf(order.sort, lowestRent[region], latestMs[region]);
    if (podium.shutsOut(lead, key, strain, lowestRent[region])) continue;
    const end = Math.min(results.length, (region + 1) * REGION_BLOCKS);
    for (let block = region * REGION_BLOCKS; block < end; block++)
      if (results[block]) enterBlock(selection, scorer, order, podium, block);
  }
  return podium.entrants.map(({ lead, key, strain, rent, id }) => ({ lead, key, strain, rent, id }));
}
