import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startPostgres, type LocalPostgres } from '../../testing/postgres';
import { outageOf } from '../outages';
import { attempts } from '../tables';
import { NOW } from './columns';
import { BEAT_MS, ignore } from './listening';
import { openPostgres } from './postgres';
import { statement, type Given } from './statement';
import { MIGRATIONS, type Database } from './types';
import { analyseOutgrown } from './upkeep';

let postgres: LocalPostgres;
let database: Database;
beforeAll(async () => {
  postgres = await startPostgres();
  database = await openPostgres(await postgres.createDatabase(), MIGRATIONS);
});
afterAll(async () => {
  await database.close();
  await postgres.stop();
});

test('transactions that fail to begin give their connections back', async () => {
  const { db } = database;
  for (let tries = 0; tries < 30; tries++)
    await expect(db.transaction(async () => 1, { isolationLevel: 'none' as never })).rejects.toThrow('begin');
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
});

test('a statement runs in the transaction that it is given, and in no other', async () => {
  const { db } = database;
  const add = statement((db, given: Given<{ key: string }>) =>
    db.insert(attempts).values({ key: given('key'), count: 1, resetsAt: NOW }),
  );
  const find = statement((db, given: Given<{ key: string }>) =>
    db
      .select()
      .from(attempts)
      .where(eq(attempts.key, given('key'))),
  );
  const outcomes = await Promise.allSettled(
    Array.from({ length: 40 }, (_, n) =>
      db.transaction(async (tx) => {
        await add(tx, { key: `${n}` });
        const seen = await find(tx, { key: `${n}` });
        if (n % 2 || seen.length !== 1) throw new Error('Rolled back');
      }),
    ),
  );
  for (const [n, { status }] of outcomes.entries())
    expect([status, (await find(db, { key: `${n}` })).length]).toEqual(
      n % 2 ? ['rejected', 0] : ['fulfilled', 1],
    );
});

test('a plan made for a small table is dropped once the table has outgrown it', async () => {
  await database.db.transaction(async (tx) => {
    const run = (text: string) => tx.execute(sql.raw(text));
    const plan = async () => JSON.stringify((await run('explain execute find')).rows);
    await run('create table growing (id int primary key); insert into growing values (0); analyze growing');
    await run('prepare find as select * from growing where id = 7');
    expect(await plan()).toContain('Seq Scan');
    await run('insert into growing select generate_series(1, 30000)');
    expect(await plan()).toContain('Seq Scan');
    await analyseOutgrown(tx);
    expect(await plan()).toContain('Index');
  });
});

test('a transaction left open is ended by the database, and counts as an outage', async () => {
  const { db } = database;
  const limits = sql`select current_setting('idle_in_transaction_session_timeout') as idle, current_setting('lock_timeout') as lock`;
  expect((await db.execute(limits)).rows).toEqual([{ idle: '15s', lock: '30s' }]);
  const frozen = db.transaction(async (tx) => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(1), set_config('idle_in_transaction_session_timeout', '50', true)`,
    );
    await db.execute(sql`select pg_advisory_xact_lock(1)`);
  });
  expect(await frozen.catch(outageOf)).toBe('database');
});

test('connections that go quiet without closing are ended and replaced', async () => {
  const url = new URL(await postgres.createDatabase());
  const port = Number(url.port);
  const inbound: Socket[] = [];
  const relay = createServer((socket) => {
    const onward = connect(port, '127.0.0.1').on('error', ignore);
    socket.on('error', ignore).on('close', () => onward.destroy());
    inbound.push(socket.pipe(onward).pipe(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String((relay.address() as AddressInfo).port);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { db, listen, close } = await openPostgres(url.href, MIGRATIONS);
  onTestFinished(async () => {
    await close();
    vi.useRealTimers();
    inbound.forEach((socket) => socket.destroy());
    relay.close();
  });
  const listeningAgain = once(relay, 'again');
  await listen!('news', { onNotice: ignore, onReconnect: () => relay.emit('again') });
  await db.execute(sql`select 1`);

  for (const socket of inbound) socket.unpipe();
  const waiting = db.execute(sql`select 1`).catch(outageOf);
  await vi.advanceTimersByTimeAsync(4 * BEAT_MS);
  expect(await waiting).toBe('database');
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
  await listeningAgain;
});
