import type { Home } from '#domain/listings/home';
import { ratingsApi, shortlistApi } from '#domain/tribes/api';
import type { Rating, RatingInput } from '#domain/tribes/rating';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import type { ApiClient } from '../platform/apiClient';
import type { Scenes, TestPerson } from './scenes';

export interface TribeScene {
  agent: TestPerson;
  /** The owner. */
  ana: TestPerson;
  ben: TestPerson;
  home: Home;
  searchId: string;
  itemId: string;
}

/** Ana and Ben, with one home on their shortlist. `changes` are to the search. */
export async function tribeOfTwo(scenes: Scenes, changes?: object): Promise<TribeScene> {
  const [agent, ana, ben] = await Promise.all([
    scenes.signUp('agent'),
    scenes.signUp('seeker', 'Ana'),
    scenes.signUp('seeker', 'Ben'),
  ]);
  // In this order, since a home that is newer than the search is announced to it a second later.
  const home = await scenes.publishHome(agent);
  const { id: searchId } = await scenes.createSearch(ana, changes);
  await scenes.joinTribe(ana, ben, searchId);
  const { id: itemId } = await scenes.shortlist(ana, searchId, home.id);
  return { agent, ana, ben, home, searchId, itemId };
}

export const rate = (
  member: ApiClient,
  shortlistItemId: string,
  stars: number,
  more?: Partial<RatingInput>,
): Promise<Rating> =>
  member.call(ratingsApi.save, { body: { shortlistItemId, stage: 'before', stars, ...more } });

export const readItem = (reader: ApiClient, id: string, itemId: string): Promise<ShortlistItem> =>
  reader.call(shortlistApi.item, { params: { id, itemId } });
