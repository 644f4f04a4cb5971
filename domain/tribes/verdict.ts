import type { Person } from '../accounts/user';
import type { Home } from '../listings/home';
import type { Rating } from './rating';

type Vote = Pick<Rating, 'userId' | 'stage' | 'stars'>;

/** One rating per member: after the viewing if there is one, else before. */
export const countedRatings = <R extends Vote>(ratings: readonly R[]): R[] =>
  ratings.filter(
    ({ userId, stage }) =>
      stage === 'after' || !ratings.some((other) => other.userId === userId && other.stage === 'after'),
  );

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
