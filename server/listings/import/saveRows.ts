import { randomUUID } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { RowError } from '#domain/listings/importing';
import { PHOTO_NEEDED } from '#domain/listings/listing';
import { holdAccount } from '../../accounts/users';
import type { AppContext } from '../../context';
import { subquery } from '../../platform/database/columns';
import { invalid, Refusal } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import type { Places } from '../../places/places';
import { writeHomes, type HomeWrite } from '../bulk';
import { isFirstPublishing, lockHomes, raiseChanges } from '../changes';
import { deletePhotos } from '../photos/attach';
import { photos } from '../photos/tables';
import { placeHome } from '../placing';
import { bedroomsOf, TAKEN_DOWN } from '../saving';
import { properties, type HomeRow } from '../tables';
import { readRow, type ListedHome } from './rows';
import type { Sheet, SheetRow } from './sheet';

export interface KeyedRow extends SheetRow {
  key: string;
  digest: string;
}

export interface Run {
  agentId: string;
  sheet: Sheet;
}

const { id, referenceKey, postcode, lat, lon, status, rentPcm, takenDown, sample, createdAt, publishedAt } =
  properties;
const { description, features, councilTaxBand, energyRating } = properties;
/** What is compared with a row, or kept where a row is silent. */
const knownColumns = {
  ...{ id, referenceKey, postcode, lat, lon, status, rentPcm, takenDown, sample, createdAt, publishedAt },
  ...{ description, features, councilTaxBand, energyRating },
};
/** `links` has a null for each uploaded photo. */
type Known = Pick<HomeRow, keyof typeof knownColumns> & { links: (string | null)[] };

export const withKeys = (rows: KeyedRow[]): SQL =>
  sql`${referenceKey} = any(${sql.param(rows.map(({ key }) => key))}::text[])`;

const BLANK = { description: '', features: [], councilTaxBand: null, energyRating: null, sample: false };

function homeFrom(
  places: Places,
  { photoUrls = [], ...listed }: ListedHome,
  row: KeyedRow,
  before?: Known,
): HomeWrite {
  if (before?.takenDown) throw invalid('reference', TAKEN_DOWN);
  // With no status given, a home that the agent let or unpublished stays so.
  const status = listed.status ?? (before && before.status !== 'removed' ? before.status : 'live');
  const placement = placeHome(places, listed, before);
  if (status === 'live' && photoUrls.length === 0 && !before?.links.length)
    throw invalid('photoUrls', PHOTO_NEEDED);
  const now = new Date().toISOString();
  const home = {
    ...(before ?? { ...BLANK, id: randomUUID(), createdAt: now }),
    ...listed,
    ...placement,
    status,
  };
  return {
    ...home,
    bedrooms: bedroomsOf(listed),
    importDigest: row.digest,
    publishedAt: isFirstPublishing({ before, after: home }) ? now : (before?.publishedAt ?? null),
    photoLinks: photoUrls.join('|') === before?.links.join('|') ? [] : photoUrls,
  };
}

export interface Saved {
  created: number;
  updated: number;
  /** One list for each row left out. */
  rejections: RowError[][];
}

/** Saves rows that all have different references, leaving out the bad ones. */
export async function saveRows(
  { places, files }: AppContext,
  work: Work,
  { agentId, sheet }: Run,
  rows: KeyedRow[],
): Promise<Saved> {
  await holdAccount(work.tx, agentId);
  await lockHomes(work.tx);
  const links = subquery<
    Known['links']
  >(sql`select coalesce(json_agg(${photos.link} order by ${photos.position}), '[]')
    from ${photos} where ${eq(photos.ownerId, properties.id)}`);
  const found = await work.tx
    .select({ ...knownColumns, links })
    .from(properties)
    .where(withKeys(rows));
  const known = new Map(found.map((home) => [home.referenceKey, home]));

  const rejections: RowError[][] = [];
  const changes = rows.flatMap((row) => {
    const before = known.get(row.key);
    try {
      const after = homeFrom(places, readRow(sheet, row.cells), row, before);
      return [{ id: after.id, before, after }];
    } catch (error) {
      if (!(error instanceof Refusal && error.fields)) throw error;
      rejections.push(
        Object.entries(error.fields).map(([field, message]) => ({ row: row.number, field, message })),
      );
      return [];
    }
  });

  const updates = changes.filter(({ before }) => before);
  const rephotographed = updates.filter(({ after }) => after.photoLinks.length > 0).map(({ id }) => id);
  if (rephotographed.length > 0)
    await deletePhotos(work, files, sql`${photos.ownerId} = any(${sql.param(rephotographed)}::uuid[])`);
  await writeHomes(
    work.tx,
    agentId,
    changes.map(({ after }) => after),
  );
  await raiseChanges(work, changes);
  return { created: changes.length - updates.length, updated: updates.length, rejections };
}
