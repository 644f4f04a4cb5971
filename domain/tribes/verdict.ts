import type { Person } from '../accounts/user';
import type { Home } from '../listings/home';
import type { Rating, RatingStage } from './rating';
import type { ShortlistItem } from './shortlist';

type Vote = Pick<Rating, 'userId' | 'stage' | 'stars'>;

/** One rating per member: after the viewing if there is one, else before. */
export const countedRatings = <R extends Vote>(ratings: readonly R[]): R[] =>
  ratings.filter(
    ({ userId, stage }) =>
      stage === 'after' || !ratings.some((other) => other.userId === userId && other.stage === 'after'),
  );

export const ratingBy = <R extends Vote>(
  ratings: readonly R[],
  userId: string,
  stage: RatingStage,
): R | undefined => ratings.find((rating) => rating.userId === userId && rating.stage === stage);

/** The stage that someone most likely wants to rate now. */
export const stageToRate = ({ viewingStatus, ratings }: ShortlistItem, userId: string): RatingStage =>
  viewingStatus === 'done' || ratingBy(ratings, userId, 'after') ? 'after' : 'before';

/** Let or withdrawn, and not to this tribe. */
export const isGone = ({ yours, property }: ShortlistItem): boolean => !yours && property.status !== 'live';

export type Agreement = 'agreed' | 'mixed' | 'split';

/** By the gap between the highest and lowest stars. Null until two people have rated. */
export function agreementOf(ratings: readonly Vote[]): Agreement | null {
  const stars = countedRatings(ratings).map((rating) => rating.stars);
  if (stars.length < 2) return null;
  const gap = Math.max(...stars) - Math.min(...stars);
  return gap <= 1 ? 'agreed' : gap === 2 ? 'mixed' : 'split';
}

export const yetToRate = <P extends Person>(members: readonly P[], ratings: readonly Vote[]): P[] =>
  members.filter(({ id }) => !ratings.some(({ userId }) => userId === id));

/** Whole pounds a month. A room's rent is one person's already. */
export const rentPerPerson = ({ type, rentPcm }: Pick<Home, 'type' | 'rentPcm'>, people: number): number =>
  type === 'room' ? rentPcm : Math.round(rentPcm / people);
