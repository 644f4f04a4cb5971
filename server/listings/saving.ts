import { eq } from 'drizzle-orm';
import {
  PHOTO_NEEDED,
  type Listing,
  type ListingFacts,
  type ListingInput,
  type PrivateHomeInput,
} from '#domain/listings/listing';
import { holdAccount } from '../accounts/users';
import type { AppContext } from '../context';
import { NOW } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { conflict, forbidden, invalid, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { requireAccess } from '../tribes/access';
import { isFirstPublishing, lockHomes, raiseChanges } from './changes';
import { listingColumns } from './homeShape';
import { setPhotos } from './photos/attach';
import { placeHome } from './placing';
import { properties } from './tables';

type Tools = Pick<AppContext, 'places' | 'files'>;

export const TAKEN_DOWN = "The operator removed this listing, so it can't be changed or published again";

/** A room counts as one bedroom, however many its house has. */
export const bedroomsOf = ({ type, bedrooms }: Pick<ListingFacts, 'type' | 'bedrooms'>): number =>
  type === 'room' ? 1 : bedrooms;

async function readListing(db: Db, id: string): Promise<Listing> {
  const [listing] = await db.select(listingColumns).from(properties).where(eq(properties.id, id));
  if (!listing) throw notFound('that home');
  return listing;
}

async function insertHome(
  { places, files }: Tools,
  work: Work,
  owner: { agentId: string; privateSearchId: string | null },
  { photoIds, ...input }: ListingInput,
): Promise<Listing> {
  const [{ id }] = await work.tx
    .insert(properties)
    .values({
      ...input,
      ...owner,
      ...placeHome(places, input),
      bedrooms: bedroomsOf(input),
      publishedAt: isFirstPublishing({ after: input }) ? NOW : null,
    })
    .returning({ id: properties.id });
  const photoOwner = { ownerType: 'property', ownerId: id, searchId: owner.privateSearchId } as const;
  await setPhotos(work, files, photoOwner, owner.agentId, photoIds);
  return readListing(work.tx, id);
}

export async function createListing(
  tools: Tools,
  work: Work,
  agentId: string,
  input: ListingInput,
): Promise<Listing> {
  if (input.status === 'live' && input.photoIds.length === 0) throw invalid('photoIds', PHOTO_NEEDED);
  await holdAccount(work.tx, agentId);
  const listing = await insertHome(tools, work, { agentId, privateSearchId: null }, input);
  await raiseChanges(work, [{ id: listing.id, after: listing }]);
  return listing;
}

/** A home found elsewhere, which only the readers of one search can see. The caller checks the concierge's access. */
export const addPrivateHome = (
  tools: Tools,
  work: Work,
  { conciergeId, searchId }: { conciergeId: string; searchId: string },
  input: PrivateHomeInput,
): Promise<Listing> =>
  insertHome(tools, work, { agentId: conciergeId, privateSearchId: searchId }, { ...input, status: 'live' });

export async function updateListing(
  { places, files }: Tools,
  work: Work,
  editorId: string,
  id: string,
  { photoIds, lat, lon, ...patch }: Partial<ListingInput>,
): Promise<Listing> {
  await holdAccount(work.tx, editorId);
  await lockHomes(work.tx);
  const before = await readListing(work.tx, id);
  const searchId = before.privateSearchId;
  if (before.agentId !== editorId)
    throw forbidden('Only whoever listed this home can change it', 'not_yours');
  if (searchId) await requireAccess(work.tx, searchId, editorId, { active: true });
  if (before.takenDown) throw conflict('taken_down', TAKEN_DOWN);

  const after = { ...before, ...patch };
  if (after.status === 'live' && !searchId && (photoIds ?? before.photos).length === 0)
    throw invalid('photoIds', PHOTO_NEEDED);
  await work.tx
    .update(properties)
    .set({
      ...patch,
      ...placeHome(places, { postcode: after.postcode, lat, lon }, before),
      ...(isFirstPublishing({ before, after }) && { publishedAt: NOW }),
      bedrooms: bedroomsOf(after),
      importDigest: null,
    })
    .where(eq(properties.id, id));
  if (photoIds)
    await setPhotos(work, files, { ownerType: 'property', ownerId: id, searchId }, editorId, photoIds);
  await raiseChanges(work, [{ id, before, after }]);
  return readListing(work.tx, id);
}
