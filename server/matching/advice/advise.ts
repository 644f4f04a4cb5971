import { findConflict } from '#domain/matching/commonGround';
import type { Criteria } from '#domain/matching/formula';
import type { Advice, FunnelStep, Suggestion } from '#domain/matching/insights';
import { formatPounds } from '#domain/money';
import { formatDay } from '#domain/time';
import { countOf, sentenceCase } from '#domain/words';
import type { Outlook } from '../outlook';
import { takeCommuteCensus, type Toll } from '../ranking/commuteCensus';
import { sift } from '../ranking/sift';
import type { HomeStore } from '../ranking/store';
import { leversFor, type Counts, type Lever, type Situation, type Step } from './levers';
import { combinedStep, NO_REQUIREMENTS } from './nearestMiss';

type Case = Pick<Outlook, 'search' | 'criteria' | 'hiddenIds'>;

/** A step is worth its price when it adds this many homes, or this share of those that there are. */
const WORTHWHILE = { homes: 5, share: 0.1 };
/** With fewer homes that suit everyone than this, drastic steps are offered too. */
const SHORT_OF_HOMES = 10;
const MAX_SUGGESTIONS = 6;

/** Applies the requirements one at a time. */
function runFunnel(
  store: HomeStore,
  { criteria, hiddenIds }: Case,
): Pick<Advice, 'homesInBox' | 'funnel'> & { tolls: Toll[] } {
  const { rentMin, rentMax, bedroomsMin, propertyType, moveIn, commuters } = criteria;
  let applied: Criteria = { ...criteria, ...NO_REQUIREMENTS, commuters: [] };
  let selection = sift(store, applied);
  const homesInBox = selection.total;
  const funnel: FunnelStep[] = [];
  let left = homesInBox;
  const note = (kind: FunnelStep['kind'], label: string, removed: number): void =>
    void funnel.push({ kind, label, removed, left: (left -= removed) });
  const apply = (
    kind: FunnelStep['kind'],
    label: string,
    more: Partial<Criteria>,
    hidden?: string[],
  ): void => {
    applied = { ...applied, ...more };
    selection = sift(store, applied, hidden);
    note(kind, label, left - selection.total);
  };

  apply('rent', `Rent of ${formatPounds(rentMin)} to ${formatPounds(rentMax)}`, { rentMin, rentMax });
  if (bedroomsMin > 0) apply('bedrooms', `At least ${countOf(bedroomsMin, 'bedroom')}`, { bedroomsMin });
  if (propertyType !== 'any') apply('type', `${sentenceCase(propertyType)}s only`, { propertyType });
  if (moveIn) apply('moveIn', `Available by ${formatDay(moveIn)}`, { moveIn });
  if (hiddenIds.length > 0) apply('hidden', 'Hidden homes', {}, hiddenIds);
  const tolls = takeCommuteCensus(selection, commuters);
  commuters.forEach(({ label }, i) => note('commute', `Commute for ${label}`, tolls[i].removed));
  return { homesInBox, funnel, tolls };
}

/** The smallest worthwhile step, judged by homes that suit everyone, and only failing that by results. */
function chooseStep(lever: Lever, now: Counts): Step | undefined {
  const short = now.withinLimits < SHORT_OF_HOMES;
  const modest = lever.filter(({ drastic }) => !drastic);
  for (const measure of ['withinLimits', 'total'] as const) {
    const most = modest.at(-1)?.gain[measure] ?? 0;
    const enough = Math.max(1, Math.min(most, Math.max(WORTHWHILE.homes, WORTHWHILE.share * now[measure])));
    const step = (short ? lever : modest).find(({ gain }) => gain[measure] >= enough);
    if (step || !short) return step;
  }
}

function describeGain({ total, withinLimits }: Counts, people: number): string {
  if (people === 0) return countOf(total, 'more home');
  if (withinLimits === 0)
    return `${countOf(total, 'more home')}, though over ${people === 1 ? 'the' : "someone's"} limit`;
  return people === 1
    ? `${countOf(withinLimits, 'more home')} within the limit`
    : `${countOf(withinLimits, 'more home suits', 'more homes suit')} everyone`;
}

/** Where the homes went, and the changes that would bring most back. Every count is exact. */
export function advise(store: HomeStore, subject: Case, viewerId: string): Advice {
  const { search, criteria, hiddenIds } = subject;
  const { homesInBox, funnel, tolls } = runFunnel(store, subject);
  const tryWith: Situation['tryWith'] = (changes) => sift(store, { ...criteria, ...changes }, hiddenIds);
  const { total, withinLimits, results } = tryWith({});
  const situation = { search, store, total, withinLimits, results: results.slice(), tryWith };

  const steps = leversFor(situation, tolls).flatMap((lever) => chooseStep(lever, situation) ?? []);
  const stuck = withinLimits === 0 && !steps.some((step) => step.gain.withinLimits > 0 && !step.forUserId);
  const combined = stuck ? combinedStep(situation) : null;
  const suggestions = [...steps, ...(combined ? [combined] : [])]
    .sort((a, b) => b.gain.withinLimits - a.gain.withinLimits || b.gain.total - a.gain.total)
    .map(({ action, gain, patch, forUserId = null }): Suggestion => ({
      text: `${action}: ${describeGain(gain, search.commuters.length)}`,
      extraHomes: gain.total,
      extraWithinLimits: gain.withinLimits,
      patch,
      forUserId,
    }));
  const forOthers = ({ forUserId }: Suggestion): boolean => forUserId !== null && forUserId !== viewerId;
  return {
    items: suggestions.filter((suggestion) => !forOthers(suggestion)).slice(0, MAX_SUGGESTIONS),
    askOthers: suggestions.filter(forOthers),
    ...{ homesInBox, funnel, total, withinLimits },
    conflict: withinLimits === 0 ? findConflict(search.commuters) : null,
  };
}
