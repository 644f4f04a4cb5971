import { FACILITY_CATEGORIES, formatDistance, type FacilityCategory } from '../places/facilities';
import { formatDay } from '../time';
import { countOf, sentenceCase } from '../words';
import { toleratedMinutes } from './commute';
import {
  assess,
  unmetRequirements,
  type Assessment,
  type Criteria,
  type HomeFacts,
  type Requirement,
  type Spot,
} from './formula';
import type { Match, Reason } from './match';
import { leaningsOf, NEUTRAL_FIT, personalFit, traitsOf, type Leaning, type Taste } from './taste';

const TASTE_TRAITS_NAMED = 3;

function commuteReasons({ commuters }: Criteria, { minutes, withinLimits }: Assessment): Reason[] {
  if (commuters.length === 0) return [];
  if (withinLimits) return [{ text: 'Commute: all within limit', tone: 'good' }];
  return commuters.flatMap(({ label, maxMinutes }, i): Reason[] => {
    const over = minutes[i] - maxMinutes;
    return over > 0 ? [{ text: `Commute: ${label} is ${over} min over the limit`, tone: 'over' }] : [];
  });
}

/** One reason for each kind that is wanted, the most important first, even when a kind is wanted twice. */
function facilityReasons({ facilityPrefs }: Criteria, spot: Spot, { states }: Assessment): Reason[] {
  const byImportance = [...facilityPrefs].sort((a, b) => b.importance - a.importance);
  const kinds = new Set<FacilityCategory>(byImportance.map(({ category }) => category));
  return [...kinds].map((kind): Reason => {
    const own = states.filter((_, i) => facilityPrefs[i].category === kind);
    const nearest = spot.surroundings.facilities.find(({ category }) => category === kind);
    const distance = nearest && formatDistance(nearest.distanceM);
    if (own.includes('met')) return { text: `${sentenceCase(kind)} ${distance}`, tone: 'good' };
    if (!own.includes('missed')) return { text: `No ${kind} data here`, tone: 'unknown' };
    return { text: distance ? `Nearest ${kind} is ${distance} away` : `No ${kind} nearby`, tone: 'missed' };
  });
}

function tasteReasons(taste: Taste, sought: Leaning[], home: HomeFacts): Reason[] {
  const traits = traitsOf(home);
  const labels = sought.filter((leaning) => leaning.appliesTo(traits)).map(({ label }) => label);
  const opening = taste.fromLikes ? 'Like homes you shortlisted' : 'Unlike homes you hid';
  const text = `${opening}: ${labels.slice(0, TASTE_TRAITS_NAMED).join(', ')}`;
  return labels.length > 0 ? [{ text, tone: 'taste' }] : [];
}

/** The parts of a match that a neighbourhood has too. */
export function describeSpot(
  { commuters, facilityPrefs }: Criteria,
  { surroundings }: Spot,
  { score, minutes, withinLimits, states }: Assessment,
): Pick<Match, 'score' | 'commuteMinutes' | 'withinLimits' | 'facilities' | 'preferences'> {
  return {
    score,
    withinLimits,
    commuteMinutes: Object.fromEntries(commuters.map(({ id }, i) => [id, minutes[i]])),
    facilities: FACILITY_CATEGORIES.flatMap((kind) =>
      surroundings.facilities.filter(({ category }) => category === kind),
    ),
    preferences: facilityPrefs.map(({ category }, i) => ({ category, state: states[i] })),
  };
}

/** Scores and explains homes for one search and one viewer. */
export function explainerFor(criteria: Criteria, taste: Taste | null): (home: HomeFacts) => Match {
  const sought = taste ? leaningsOf(taste).filter(({ weight }) => weight > 0) : [];
  return (home) => {
    const personal = personalFit(taste, home);
    const assessment = assess(criteria, home, personal);
    const tonedReasons = [
      ...commuteReasons(criteria, assessment),
      ...(taste && personal > NEUTRAL_FIT ? tasteReasons(taste, sought, home) : []),
      ...facilityReasons(criteria, home, assessment),
    ];
    return {
      ...describeSpot(criteria, home, assessment),
      fit: assessment.fit,
      reasons: tonedReasons.map(({ text }) => text),
      tonedReasons,
    };
  };
}

/** Why a live home that is not hidden is missing from the results. Empty when it is among them. */
export function whyLeftOut(criteria: Criteria, home: HomeFacts): string[] {
  const wording: Record<Requirement, () => string> = {
    box: () => "Outside the search's area",
    rent: () => (home.rentPcm > criteria.rentMax ? 'Over the budget' : 'Below the lowest rent'),
    bedrooms: () => `Fewer than ${countOf(criteria.bedroomsMin, 'bedroom')}`,
    type: () => `Not a ${criteria.propertyType}`,
    moveIn: () => `Not available until ${formatDay(home.availableFrom)}`,
  };
  const { minutes } = assess(criteria, home);
  return [
    ...unmetRequirements(criteria, home).map((requirement) => wording[requirement]()),
    ...criteria.commuters
      .filter(({ maxMinutes }, i) => minutes[i] > toleratedMinutes(maxMinutes))
      .map(({ label }) => `Too far for ${label}`),
  ];
}
