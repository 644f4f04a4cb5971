import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../platform/database/types';
import { photos } from './photos/tables';
import { properties, type HomeRow } from './tables';

type Written = Omit<HomeRow, 'agentId' | 'privateSearchId' | 'takenDown' | 'revision'>;

/** A whole listing, new or not. `photoLinks` are added to its photos. */
export interface HomeWrite extends Omit<Written, 'referenceKey'> {
  reference: string;
  photoLinks: string[];
}

/** References are each agent's own, and are matched without case. */
export const referenceKeyOf = (agentId: string, reference: string): string =>
  `${agentId} ${reference.toLowerCase()}`;

const FIELDS = [
  ...[
    'id',
    'reference',
    'referenceKey',
    'address',
    'postcode',
    'district',
    'area',
    'nation',
    'lat',
    'lon',
    'rentPcm',
    'deposit',
  ],
  ...[
    'bedrooms',
    'bathrooms',
    'type',
    'furnished',
    'availableFrom',
    'description',
    'features',
    'councilTaxBand',
  ],
  ...[
    'energyRating',
    'surroundings',
    'placesVersion',
    'status',
    'importDigest',
    'sample',
    'createdAt',
    'publishedAt',
  ],
] as (keyof Written)[];

const COLUMNS = sql.raw(FIELDS.map(toSnakeCase).join(', '));
const GIVEN = sql.raw(FIELDS.map((field) => `"${field}" ${properties[field].getSQLType()}`).join(', '));
const REPLACED = sql.raw(
  FIELDS.slice(1)
    .map(toSnakeCase)
    .map((column) => `${column} = excluded.${column}`)
    .join(', '),
);

/** Writes many of one agent's listings in two statements. One JSON parameter costs far less than one for each value. */
export async function writeHomes(tx: Db, agentId: string, homes: HomeWrite[]): Promise<void> {
  if (homes.length === 0) return;
  const rows = JSON.stringify(
    homes.map((home) => ({
      ...home,
      referenceKey: referenceKeyOf(agentId, home.reference),
      photoLinks: undefined,
    })),
  );
  await tx.execute(sql`insert into ${properties} (agent_id, ${COLUMNS})
    select ${agentId}::uuid, given.* from json_to_recordset(${rows}::json) as given (${GIVEN})
    on conflict (id) do update set ${REPLACED}`);

  const links = homes.flatMap(({ id, photoLinks }) =>
    photoLinks.map((link, position) => ({ id, position, link })),
  );
  if (links.length === 0) return;
  await tx.execute(sql`insert into ${photos} (uploader_id, owner_type, owner_id, position, link)
    select ${agentId}::uuid, 'property', given.*
    from json_to_recordset(${JSON.stringify(links)}::json) as given (id uuid, position integer, link text)`);
}
