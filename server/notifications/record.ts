import { sql, type SQL } from 'drizzle-orm';
import type { ActivityKind } from '#domain/notifications/activity';
import { sessions } from '../accounts/tables';
import { NOW } from '../platform/database/columns';
import type { Work } from '../platform/work';
import { readersOf } from '../tribes/access';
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
const dueIfReachable = (userId: string): SQL => sql`(select ${NOW} from ${pushTokens}
  join ${sessions} on ${sessions.id} = ${pushTokens.sessionId} where ${sessions.userId} = ${userId} limit 1)`;

/** Adds an entry to people's activity lists, from which it is also pushed. */
export async function recordActivity(work: Work, { userIds, mergedText, ...news }: News): Promise<void> {
  const audience = userIds ?? (news.searchId ? await readersOf(work.tx, news.searchId) : []);
  const told = [...new Set(audience)].filter((userId) => userId !== news.actorId).sort();
  if (told.length === 0) return;
  const { count: given = 1 } = news;
  const text =
    mergedText && given > 1 ? mergedText.replace('{count}', given.toLocaleString('en-GB')) : news.text;
  const count = sql`${activity.count} + excluded.count`;
  await work.tx
    .insert(activity)
    .values(told.map((userId) => ({ ...news, text, userId, pushDueAt: dueIfReachable(userId) })))
    .onConflictDoUpdate({
      target: [activity.userId, activity.mergeKey],
      targetWhere: sql`not ${activity.read}`,
      set: {
        count,
        text: mergedText
          ? sql`replace(${mergedText}, '{count}', to_char(${count}, 'FM9,999,999'))`
          : news.text,
        link: news.link,
        pushAttempts: 0,
        actorId: news.actorId ?? null,
        createdAt: sql`excluded.created_at`,
        pushDueAt: sql`case when ${activity.createdAt} < excluded.created_at - ${QUIET}
          then excluded.push_due_at else ${activity.pushDueAt} end`,
      },
    });
  work.tell({ userIds: told }, { type: 'activity.new' });
}
