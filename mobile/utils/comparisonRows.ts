import { homeTitle } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { FACILITY_CATEGORIES, formatDistance } from '#domain/places/facilities';
import { formatDay } from '#domain/time';
import { RATING_STAGES } from '#domain/tribes/rating';
import type { ComparedHome } from '#domain/tribes/shortlist';
import type { Tribe } from '#domain/tribes/tribe';
import { agreementOf, isGone, ratingBy, rentPerPerson } from '#domain/tribes/verdict';
import { countOf } from '#domain/words';
import { homeWords } from '@/constants/homeWords';
import { compareWords, ratingWords, shortlistWords } from '@/constants/shortlistWords';

export interface ComparisonCell {
  text: string;
  note?: string;
  /** In place of `text` and `note` for a screen reader. */
  spoken?: string;
  warning?: boolean;
  best?: boolean;
}

export interface ComparisonRow {
  label: string;
  cells: ComparisonCell[];
}

/** A cell with a `cost` competes for best in its row, where the lowest wins. */
type Measure = (home: ComparedHome) => ComparisonCell & { cost?: number };

const pounds = (amount: number): ReturnType<Measure> => ({ text: formatPounds(amount), cost: amount });

function toRow(homes: ComparedHome[], label: string, measure: Measure): ComparisonRow {
  // A home that has gone can't be the best choice.
  const cells = homes.map((home) => ({ ...measure(home), ...(isGone(home) && { cost: undefined }) }));
  const costs = cells.flatMap(({ cost }) => cost ?? []);
  const lowest = Math.min(...costs);
  const contested = lowest < Math.max(...costs);
  return {
    label,
    cells: cells.map(({ cost, ...cell }) => ({ ...cell, best: contested && cost === lowest })),
  };
}

type ComparisonGroup = 'ratings' | 'cost' | 'commutes' | 'facilities' | 'home';

/** The comparison's rows, by group. `people` share the rent. */
export function comparisonRows(
  homes: ComparedHome[],
  tribe: Tribe,
  people: number,
): Record<ComparisonGroup, ComparisonRow[]> {
  const row = (label: string, measure: Measure): ComparisonRow => toRow(homes, label, measure);
  return {
    ratings: [
      row(compareWords.average, ({ averageStars, ratings }) => {
        if (averageStars === null) return { text: compareWords.none, spoken: compareWords.notRated };
        const agreement = agreementOf(ratings);
        return {
          text: compareWords.stars(ratingWords.average(averageStars)),
          note: agreement ? ratingWords.agreement[agreement] : undefined,
          warning: agreement === 'split',
          cost: -averageStars,
        };
      }),
      ...tribe.members.map(({ id, displayName }) =>
        row(displayName, ({ ratings }) => {
          const [before, after] = RATING_STAGES.map((stage) => ratingBy(ratings, id, stage)?.stars);
          const spoken = ratingWords.stages(before, after);
          if (after) return { text: compareWords.stars(after), note: compareWords.after(before), spoken };
          return before
            ? { text: compareWords.stars(before), note: compareWords.before, spoken }
            : { text: compareWords.none, spoken };
        }),
      ),
    ],
    cost: [
      row(compareWords.rent, ({ property }) => pounds(property.rentPcm)),
      row(compareWords.deposit, ({ property }) => pounds(property.deposit)),
      row(compareWords.perPerson, ({ property }) => pounds(rentPerPerson(property, people))),
    ],
    commutes: tribe.commuters.map(({ id, label, maxMinutes }) =>
      row(compareWords.commute(label, maxMinutes), ({ commuteMinutes }) => {
        const minutes: number | undefined = commuteMinutes[id];
        if (minutes === undefined) return { text: compareWords.none };
        const warning = minutes > maxMinutes;
        return {
          text: compareWords.minutes(minutes),
          note: warning ? compareWords.overLimit : undefined,
          warning,
          cost: minutes,
        };
      }),
    ),
    facilities: FACILITY_CATEGORIES.filter((kind) =>
      homes.some(({ facilities, preferences }) =>
        [...facilities, ...preferences].some(({ category }) => category === kind),
      ),
    ).map((kind) =>
      row(kind[0].toUpperCase() + kind.slice(1), ({ facilities, preferences }) => {
        const nearest = facilities.find(({ category }) => category === kind);
        const state = preferences.find(({ category }) => category === kind)?.state;
        if (!nearest) return { text: state === 'missed' ? compareWords.noneNear : compareWords.noData };
        const text = formatDistance(nearest.distanceM);
        // Where the data is thin, a nearer one may exist, so the distance does not count against the home.
        return state === 'unknown'
          ? { text, note: compareWords.nearestKnown }
          : { text, cost: nearest.distanceM };
      }),
    ),
    home: [
      row(compareWords.size, ({ property }) => ({
        text: homeTitle(property),
        note: `${countOf(property.bathrooms, 'bath')}, ${homeWords.furnishing(property.furnished).toLowerCase()}`,
      })),
      row(compareWords.status, ({ property, yours }) => {
        if (yours) return { text: shortlistWords.yours };
        return property.status === 'live'
          ? { text: formatDay(property.availableFrom) }
          : { text: shortlistWords.unavailable, warning: true };
      }),
    ],
  };
}
