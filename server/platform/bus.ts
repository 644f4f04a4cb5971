import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { LiveEvent } from '#domain/live';
import { statement, type Given } from './database/statement';
import type { Database, Db } from './database/types';

/** Everyone who may read a search when the event is sent, and named people. */
export interface Recipients {
  searchId?: string;
  userIds?: string[];
}

export type Notice =
  | { kind: 'live'; to: Recipients; event: LiveEvent }
  | { kind: 'sessions-ended'; userId: string }
  /** This server may have missed other servers' notices. */
  | { kind: 'gap' };

/** Carries notices to this server's listeners and, on PostgreSQL, to every other server's. */
export interface Bus {
  subscribe(listener: (notice: Notice) => void): void;
  /** Other servers get these when `tx` commits. */
  sendOnCommit(tx: Db, notices: Notice[]): Promise<void>;
  deliverHere(notice: Notice): void;
}

const CHANNEL = 'rental_search';
/** PostgreSQL fails the whole transaction over a notice of 8,000 bytes, which is about 200 ids. */
const IDS_A_NOTICE = 100;

function inParts(notice: Notice): Notice[] {
  if (notice.kind !== 'live') return [notice];
  const { searchId, userIds = [] } = notice.to;
  if (userIds.length <= IDS_A_NOTICE) return [notice];
  return [
    { ...notice, to: { searchId, userIds: userIds.slice(0, IDS_A_NOTICE) } },
    ...inParts({ ...notice, to: { userIds: userIds.slice(IDS_A_NOTICE) } }),
  ];
}

const notifyAll = statement((db, given: Given<{ payloads: string[] }>) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)` })
    .from(sql`unnest(${given('payloads')}::text[]) payload`),
);

export async function openBus({ listen }: Database): Promise<Bus> {
  const emitter = new EventEmitter<{ notice: [Notice] }>();
  const origin = randomUUID();
  const deliverHere = (notice: Notice): void => void emitter.emit('notice', notice);
  await listen?.(CHANNEL, {
    onNotice(payload) {
      const sent = JSON.parse(payload) as { origin: string; notice: Notice };
      if (sent.origin !== origin) deliverHere(sent.notice);
    },
    onReconnect: () => deliverHere({ kind: 'gap' }),
  });
  return {
    subscribe: (listener) => void emitter.on('notice', listener),
    deliverHere,
    async sendOnCommit(tx, notices) {
      if (!listen || notices.length === 0) return;
      const payloads = notices.flatMap(inParts).map((notice) => JSON.stringify({ origin, notice }));
      await notifyAll(tx, { payloads });
    },
  };
}
