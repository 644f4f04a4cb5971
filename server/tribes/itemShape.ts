import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Rating } from '#domain/tribes/rating';
import { users } from '../accounts/tables';
import { homeColumns } from '../listings/homeShape';
import { photosOf } from '../listings/photos/attach';
import { subquery } from '../platform/database/columns';
import { viewingStatusColumn, yoursColumn } from '../viewings/progress';
import { accessColumn } from './access';
import { comments, memberships, ratings, shortlistItems } from './tables';

const { id, searchId, propertyId, source, reason, addedBy, addedAt, ruledOutAt, ruledOutBy } = shortlistItems;

const isMember = (userId: PgColumn): SQL =>
  sql`exists (select from ${memberships}
    where ${memberships.searchId} = ${searchId} and ${memberships.userId} = ${userId})`;

/** Every read of ratings or remarks goes through these two, in a query on `shortlistItems`. */
const shownRating = sql`${ratings.shortlistItemId} = ${id} and ${isMember(ratings.userId)}`;
export const shownComment = sql`${comments.shortlistItemId} = ${id}
  and (${comments.byConcierge} or ${isMember(comments.userId)})`;

const iso = (time: PgColumn): SQL =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const nameOf = (userId: PgColumn): SQL =>
  sql`select ${users.displayName} from ${users} where ${users.id} = ${userId}`;

const readerName = (userId: PgColumn): SQL<string | null> =>
  subquery(sql`${nameOf(userId)} and ${accessColumn(searchId, userId)} is not null`);

export const ratingJson = subquery<Rating>(sql`json_build_object(
  'id', ${ratings.id}, 'shortlistItemId', ${ratings.shortlistItemId},
  'userId', ${ratings.userId}, 'displayName', (${nameOf(ratings.userId)}),
  'stage', ${ratings.stage}, 'stars', ${ratings.stars}, 'comment', ${ratings.comment},
  'photos', ${photosOf(ratings.id)},
  'createdAt', ${iso(ratings.createdAt)}, 'editedAt', ${iso(ratings.editedAt)})`);

/** The mean of `countedRatings`, worked out in SQL so that the list can be sorted and paged by it. */
export const averageStars = subquery<number | null>(sql`select avg(counted.stars)::float8 from (
  select distinct on (${ratings.userId}) ${ratings.stars} from ${ratings} where ${shownRating}
  order by ${ratings.userId}, ${ratings.stage} = 'after' desc) counted`);

/** Selects whole shortlist items, from `shortlistItems` joined to `properties`, in one query. */
export const itemColumns = {
  ...{ id, searchId, propertyId, source, reason, addedBy, addedAt, ruledOutAt, averageStars },
  property: homeColumns,
  addedByName: readerName(addedBy),
  ruledOutByName: readerName(ruledOutBy),
  ratings: subquery<Rating[]>(sql`select coalesce(json_agg(${ratingJson}
    order by ${ratings.createdAt}, ${ratings.id}), '[]') from ${ratings} where ${shownRating}`),
  commentCount: subquery<number>(sql`
    (select count(*)::int from ${ratings} where ${shownRating} and ${ratings.comment} <> '')
    + (select count(*)::int from ${comments} where ${shownComment})`),
  viewingStatus: viewingStatusColumn(searchId, propertyId),

  yours: yoursColumn(searchId, propertyId),
};
