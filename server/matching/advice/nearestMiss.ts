import { formatPounds } from '#domain/money';
import { SEARCH_LIMITS, type SearchPatch } from '#domain/searches/search';
import { listOf } from '#domain/words';
import { editableBy } from '../drafts';
import { dayFromNumber, dayNumber, STYLES } from '../ranking/columns';
import { minutesAt, reachOf } from '../ranking/reach';
import { slotsOf } from '../ranking/selection';
import {
  acceptBedrooms,
  ANY_TYPE,
  gainOver,
  moreMinutes,
  moveInBy,
  type Situation,
  type Step,
} from './levers';

/** What counts as one concession of each kind, so that unlike ones can be added up. */
const CONCESSION = { rentShare: 0.1, minutes: 10, days: 21 };
const ROUND_TO = { pounds: 50, minutes: 5 };

export const NO_REQUIREMENTS = {
  rentMin: 0,
  rentMax: Infinity,
  bedroomsMin: 0,
  propertyType: 'any',
  moveIn: null,
} as const;

const roundUp = (amount: number, unit: number): number => Math.ceil(amount / unit) * unit;

/** The slot of the home that the owner could bring within everyone's limit most cheaply, or -1. */
function findNearestMiss({ search, tryWith }: Situation): number {
  const { rent: rents, minutes } = SEARCH_LIMITS;
  const everything = tryWith({
    ...NO_REQUIREMENTS,
    rentMin: rents.min,
    rentMax: rents.max,
    commuters: [],
  });
  const { columns } = everything.store;
  const reaches = search.commuters.map(reachOf);
  const ownersTo = editableBy(search, search.ownerId);
  const longest = search.commuters.map((commuter) =>
    ownersTo(commuter) ? minutes.max : commuter.maxMinutes,
  );
  const wrongType = STYLES.map(({ type }) =>
    Number(search.propertyType !== 'any' && type !== search.propertyType),
  );
  const lastDay = search.moveIn ? dayNumber(search.moveIn) : Infinity;
  let nearest = -1;
  let lowest = Infinity;
  for (const slot of slotsOf(everything)) {
    const rent = columns.rent[slot];
    let cost =
      Math.max(0, rent - search.rentMax, search.rentMin - rent) / (search.rentMax * CONCESSION.rentShare) +
      Math.max(0, search.bedroomsMin - columns.bedrooms[slot]) +
      Math.max(0, columns.availableDay[slot] - lastDay) / CONCESSION.days +
      wrongType[columns.style[slot]];
    for (let person = 0; person < reaches.length && cost < lowest; person++) {
      const taken = minutesAt(columns, slot, reaches[person]);
      const over = Math.max(0, taken - reaches[person].journey.maxMinutes);
      cost += taken > longest[person] ? Infinity : over / CONCESSION.minutes;
    }
    if (cost < lowest) [nearest, lowest] = [slot, cost];
  }
  return nearest;
}

/** For a dead end that no single change opens: every change that the nearest miss needs, together. */
export function combinedStep(situation: Situation): Step | null {
  const slot = findNearestMiss(situation);
  if (slot < 0) return null;
  const { search, tryWith } = situation;
  const { columns } = situation.store;
  const actions: string[] = [];
  const changes: Pick<SearchPatch, keyof typeof NO_REQUIREMENTS> = {};
  const concede = (action: string, change: typeof changes): void => {
    actions.push(action);
    Object.assign(changes, change);
  };

  const commuters = search.commuters.map((commuter) => {
    const over = minutesAt(columns, slot, reachOf(commuter)) - commuter.maxMinutes;
    if (over <= 0) return commuter;
    const maxMinutes = Math.min(
      SEARCH_LIMITS.minutes.max,
      commuter.maxMinutes + roundUp(over, ROUND_TO.minutes),
    );
    actions.push(moreMinutes(commuter, maxMinutes - commuter.maxMinutes));
    return { ...commuter, maxMinutes };
  });
  const commutesChanged = actions.length > 0;
  const rentMax = roundUp(columns.rent[slot], ROUND_TO.pounds);
  const rentMin = -roundUp(-columns.rent[slot], ROUND_TO.pounds);
  const bedroomsMin = columns.bedrooms[slot];
  const moveIn = dayFromNumber(columns.availableDay[slot]);
  if (columns.rent[slot] > search.rentMax)
    concede(`Raise the budget to ${formatPounds(rentMax)}`, { rentMax });
  if (columns.rent[slot] < search.rentMin)
    concede(`Include rents from ${formatPounds(rentMin)}`, { rentMin });
  if (bedroomsMin < search.bedroomsMin) concede(acceptBedrooms(bedroomsMin), { bedroomsMin });
  if (![STYLES[columns.style[slot]].type, 'any'].includes(search.propertyType))
    concede(ANY_TYPE, { propertyType: 'any' });
  if (search.moveIn && moveIn > search.moveIn) concede(moveInBy(moveIn), { moveIn });

  return {
    action: listOf(
      actions.map((action, i) => (i === 0 ? action : action[0].toLowerCase() + action.slice(1))),
    ),
    patch: { ...changes, ...(commutesChanged && { commuters }) },
    gain: gainOver(situation, tryWith({ ...changes, commuters })),
    drastic: true,
  };
}
