import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { ActivityKind } from '#domain/notifications/activity';
import { grouped } from '#domain/words';
import { sessions } from '../accounts/tables';
import { NOW } from '../platform/database/columns';
import { statement, unseen, type Given } from '../platform/database/statement';
import type { Work } from '../platform/work';
import { searchReaders } from '../tribes/access';
import { activity, pushTokens } from './tables';

export interface News {
  kind: ActivityKind;
  /** Also pushed, so it never holds stars, a comment or a message. */
  text: string;
  /** From `screenLinks`. */
  link: string;
  /** Who did it. They are not told, and the entry goes if they delete their account. */
  actorId?: string;
  /** Ties the entry to a search: it shows only while its person may read that. */
  searchId?: string;
  /** Who is told. The default is everyone who may read `searchId`. */
  userIds?: string[];
  /** An unread entry with this key is rewritten in place of adding another. */
  mergeKey?: string;
  /** How many things it stands for. Merging adds them up. Past one, `mergedText` is the text, with `{count}` filled in. */
  count?: number;
  mergedText?: string;
}

/** A merged entry is pushed again only after this long, so that a large import is one message. */
const QUIET = sql`interval '2 minutes'`;

/** An entry enters the outbox only for someone with a device to push to. */
const dueIfReachable = (userId: SQL): SQL => sql`(select ${NOW} from ${pushTokens}
  join ${sessions} on ${sessions.id} = ${pushTokens.sessionId} where ${sessions.userId} = ${userId} limit 1)`;

type Entries = { [Field in keyof News]-?: News[Field] | null };

const addEntries = statement((db, given: Given<Entries>) => {
  const person = sql`person`;
  // Drizzle inserts a select into every column, in the table's order.
  const entry: Record<keyof typeof activity.$inferSelect, SQL> = {
    id: sql`gen_random_uuid()`,
    userId: person,
    actorId: given('actorId'),
    searchId: given('searchId'),
    kind: given('kind'),
    text: given('text'),
    link: given('link'),
    mergeKey: given('mergeKey'),
    count: given('count'),
    read: sql`false`,
    createdAt: NOW,
    pushDueAt: dueIfReachable(person),
    pushAttempts: sql`0`,
  };
  const values = (Object.keys(getTableColumns(activity)) as (keyof typeof entry)[]).map(
    (name) => entry[name],
  );
  const named = unseen(given('userIds'), 'uuid[]');
  const audience = sql`select unnest(${named}) union select ${searchReaders.userId} from ${searchReaders}
    where ${named} is null and ${searchReaders.searchId} = ${unseen(given('searchId'), 'uuid')}`;
  const count = sql`${activity.count} + excluded.count`;
  return db
    .insert(activity)
    .select(
      sql`select ${sql.join(values, sql`, `)} from (${audience}) told (${person})
      where ${person} is distinct from ${given('actorId')}::uuid order by ${person}`,
    )
    .onConflictDoUpdate({
      target: [activity.userId, activity.mergeKey],
      targetWhere: sql`not ${activity.read}`,
      set: {
        count,
        text: sql`coalesce(replace(${given('mergedText')}, '{count}', to_char(${count}, 'FM9,999,999')), excluded.text)`,
        link: sql`excluded.link`,
        pushAttempts: 0,
        actorId: sql`excluded.actor_id`,
        createdAt: sql`excluded.created_at`,
        pushDueAt: sql`case when ${activity.createdAt} < excluded.created_at - ${QUIET}
          then excluded.push_due_at else ${activity.pushDueAt} end`,
      },
    })
    .returning({ userId: activity.userId });
});

/** Adds an entry to people's activity lists, from which it is also pushed. */
export async function recordActivity(work: Work, news: News): Promise<void> {
  const { kind, link, count = 1, actorId = null, searchId = null, mergeKey = null, mergedText = null } = news;
  const text = mergedText && count > 1 ? mergedText.replace('{count}', grouped(count)) : news.text;
  const userIds = news.userIds ?? null;
  if (userIds?.length === 0) return;
  const told = await addEntries(work.tx, {
    userIds,
    kind,
    text,
    link,
    count,
    actorId,
    searchId,
    mergeKey,
    mergedText,
  });
  if (told.length > 0) work.tell({ userIds: told.map(({ userId }) => userId) }, { type: 'activity.new' });
}
