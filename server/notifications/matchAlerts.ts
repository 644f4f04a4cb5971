import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq, gt, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { screenLinks } from '#domain/links';
import { STRONG_MATCH_SCORE } from '#domain/notifications/activity';
import type { AppContext } from '../context';
import { properties } from '../listings/tables';
import { factColumns, isRanked } from '../matching/catalogue';
import { criteriaOf } from '../matching/drafts';
import { Scorer } from '../matching/ranking/scorer';
import { peopleOver, slotsOf, type Selection } from '../matching/ranking/selection';
import { sift } from '../matching/ranking/sift';
import { HomeStore } from '../matching/ranking/store';
import { hiddenIdsColumn, searchColumns } from '../matching/searches';
import { searches } from '../matching/tables';
import { BEFORE_EVERY_ID, NOW } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { recordActivity } from './record';
import { alertRounds } from './tables';

type Round = typeof alertRounds.$inferSelect;

const POLL_MS = 1000;
/** Small batches, because the embedded database shares the thread that answers requests. */
const HOMES_A_READ = 200;
const SEARCHES_A_STEP = 20;

/** Gathers waiting homes into one round once publishing has paused, so that an import is offered to each search once. */
async function nextRound({ db, write }: AppContext): Promise<Round | undefined> {
  const [{ started, settled }] = await db
    .select({
      started: sql<boolean>`bool_or(${isNotNull(alertRounds.doneUpTo)})`,
      settled: sql<boolean>`max(${alertRounds.createdAt}) < ${NOW} - interval '1 second'
        or min(${alertRounds.createdAt}) < ${NOW} - interval '5 minutes'`,
    })
    .from(alertRounds);
  if (started)
    return (await db.select().from(alertRounds).where(isNotNull(alertRounds.doneUpTo)).limit(1))[0];
  if (!settled) return undefined;
  return write(async ({ tx }) => {
    const waiting = await tx.delete(alertRounds).where(isNull(alertRounds.doneUpTo)).returning();
    if (waiting.length === 0) return undefined;
    const propertyIds = waiting.flatMap((round) => round.propertyIds);
    const createdAt = waiting
      .map((round) => round.createdAt)
      .sort()
      .at(-1);
    return (
      await tx.insert(alertRounds).values({ propertyIds, createdAt, doneUpTo: BEFORE_EVERY_ID }).returning()
    )[0];
  });
}

async function columnsOf(db: Db, propertyIds: string[]): Promise<HomeStore> {
  const store = new HomeStore();
  for (let start = 0; start < propertyIds.length; start += HOMES_A_READ) {
    const chosen = inArray(properties.id, propertyIds.slice(start, start + HOMES_A_READ));
    for (const home of await db.select(factColumns).from(properties).where(and(chosen, isRanked)))
      store.put(home);
    await nextTurn();
  }
  store.settle();
  return store;
}

/** The whole tribe is told, so nobody's taste counts. */
function countStrong(selection: Selection, sinceMs: number): number {
  const { publishedMs } = selection.store.columns;
  const scorer = new Scorer(selection, null);
  const floor = (STRONG_MATCH_SCORE - 0.5) * scorer.scale.perPoint;
  let count = 0;
  for (const slot of slotsOf(selection)) {
    if (peopleOver(selection, slot) === 0 && publishedMs[slot] > sinceMs && scorer.keyAt(slot) >= floor)
      count++;
  }
  return count;
}

/** Each step moves the round on in the transaction that tells its searches, so no server tells one twice. */
async function runRound({ db, write, places }: AppContext, round: Round, signal: AbortSignal): Promise<void> {
  const store = await columnsOf(db, round.propertyIds);
  for (let doneUpTo = round.doneUpTo; doneUpTo && !signal.aborted; await nextTurn()) {
    const page = await db
      .select({ ...searchColumns, hiddenIds: hiddenIdsColumn })
      .from(searches)
      .where(
        and(
          gt(searches.id, doneUpTo),
          eq(searches.status, 'active'),
          lt(searches.createdAt, round.createdAt),
        ),
      )
      .orderBy(searches.id)
      .limit(SEARCHES_A_STEP);
    const counts = page.map((search) =>
      countStrong(sift(store, criteriaOf(places, search), search.hiddenIds), Date.parse(search.createdAt)),
    );
    const unmoved = and(eq(alertRounds.id, round.id), eq(alertRounds.doneUpTo, doneUpTo));
    const next = page.length === SEARCHES_A_STEP ? page[page.length - 1].id : null;
    doneUpTo = await write(async (work) => {
      const moved = next
        ? await work.tx
            .update(alertRounds)
            .set({ doneUpTo: next })
            .where(unmoved)
            .returning({ id: alertRounds.id })
        : await work.tx.delete(alertRounds).where(unmoved).returning({ id: alertRounds.id });
      if (moved.length === 0) return null;
      for (const [index, { id, city }] of page.entries()) {
        if (counts[index] === 0) continue;
        await recordActivity(work, {
          kind: 'match',
          searchId: id,
          text: `A strong new match in ${city}`,
          link: screenLinks.newestHomes(id),
          mergeKey: `match:${id}`,
          count: counts[index],
          mergedText: `{count} strong new matches in ${city}`,
        });
      }
      return next;
    });
  }
}

async function announceMatches(context: AppContext, signal: AbortSignal): Promise<void> {
  for (let round; !signal.aborted && (round = await nextRound(context));)
    await runRound(context, round, signal);
}

export function watchForMatches(context: AppContext): void {
  context.on('homes.published', ({ tx }, { propertyIds }) => tx.insert(alertRounds).values({ propertyIds }));
  context.chores.every(POLL_MS, (signal) => announceMatches(context, signal));
}
