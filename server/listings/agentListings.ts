import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import type { QueryOf } from '#domain/endpoint';
import type { Page } from '#domain/fields';
import type { listingsApi } from '#domain/listings/api';
import type { Listing } from '#domain/listings/listing';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { listingColumns } from './homeShape';
import { properties } from './tables';

function mentioning(text: string): SQL {
  const { address, postcode, area, reference } = properties;
  const words = sql`lower(concat_ws(' ', ${address}, ${postcode}, replace(${postcode}, ' ', ''), ${area}, ${reference}))`;
  return sql`strpos(${words}, lower(${text})) > 0`;
}

/** Deleted listings are left out unless asked for. Those that the operator removed stay, so that the agent knows. */
export async function listingsOf(
  db: Db,
  agentId: string,
  { status, q, ...page }: QueryOf<typeof listingsApi.mine>,
): Promise<Page<Listing>> {
  const paging = keyset(page, properties.createdAt, properties.id);
  const rows = await db
    .select(listingColumns)
    .from(properties)
    .where(
      and(
        eq(properties.agentId, agentId),
        status ? eq(properties.status, status) : or(ne(properties.status, 'removed'), properties.takenDown),
        q ? mentioning(q) : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => row.createdAt);
}
