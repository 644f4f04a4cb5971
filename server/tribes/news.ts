import type { Person } from '#domain/accounts/user';
import { screenLinks } from '#domain/links';
import { asActor, type LiveEventType } from '#domain/live';
import { recordActivity } from '../notifications/record';
import type { Work } from '../platform/work';
import type { ItemPlace } from './items';

type Place = Omit<ItemPlace, 'access'>;

/** Tells the tribe's open apps. The event names records; stars and text are read over HTTP. */
export function tellAbout(
  work: Work,
  place: Omit<Place, 'label'>,
  type: LiveEventType,
  actor: Person,
  id?: string,
): void {
  const { searchId, propertyId, shortlistItemId } = place;
  work.tell({ searchId }, { type, propertyId, shortlistItemId, id, actor: asActor(actor) });
}

export type Deed = 'shortlisted' | 'proposed' | 'brought back' | 'ruled out' | 'rated' | 'commented on';

/** "Ana rated the 2-bed flat in Camden Town", in the others' activity lists. Repeats merge while unread. */
export const recordDeed = (work: Work, place: Place, actor: Person, deed: Deed): Promise<void> =>
  recordActivity(work, {
    kind: deed === 'proposed' ? 'concierge' : 'tribe',
    searchId: place.searchId,
    actorId: actor.id,
    text: `${actor.displayName} ${deed} the ${place.label[0].toLowerCase()}${place.label.slice(1)}`,
    link: screenLinks.shortlistItem(place.searchId, place.shortlistItemId),
    mergeKey: `${deed}:${place.shortlistItemId}:${actor.id}`,
  });
