import { and, asc, between, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { MAX_MOVE_IN_TASKS, moveInApi, STANDARD_TASKS, type MoveInList } from '#domain/concierge/moveIn';
import { isWorking } from '#domain/concierge/request';
import { formatDay, ukDay } from '#domain/time';
import { users } from '../accounts/tables';
import type { Topic } from '../context';
import { NOW } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { conflict, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { notifyClient, saveRequest, tellFollowers } from './changes';
import { holdRequest, lockRequest, requestIsWorking, requireStanding } from './standing';
import { conciergeRequests, moveInTasks, type RequestRow } from './tables';

export async function startMoveInList(work: Work, { id, package: chosen }: RequestRow): Promise<void> {
  if (chosen === 'full')
    await work.tx.insert(moveInTasks).values(STANDARD_TASKS.map((task) => ({ ...task, requestId: id })));
}

/** Dates the standard tasks that are still to do from the tenancy's start, none of them in the past. */
export async function scheduleMoveIn(work: Work, requestId: string, startDate: string): Promise<void> {
  if (!isWorking((await holdRequest(work.tx, requestId)).status)) return;
  await work.tx
    .update(moveInTasks)
    .set({ dueOn: sql`greatest(${startDate}::date + ${moveInTasks.offsetDays}, ${ukDay()}::date)` })
    .where(
      and(
        eq(moveInTasks.requestId, requestId),
        isNotNull(moveInTasks.offsetDays),
        isNull(moveInTasks.doneAt),
      ),
    );
  await tellFollowers(work, await saveRequest(work, requestId, { tenancyStart: startDate }));
}

export interface DueDate {
  id: string;
  requestId: string;
  title: string;
  dueOn: string;
  clientName: string;
}

/** What is still to do for a concierge's clients between two days, both included. */
export function dueDatesFor(db: Db, conciergeId: string, fromDay: string, toDay: string): Promise<DueDate[]> {
  const { id, requestId, title, dueOn, doneAt, position } = moveInTasks;
  return db
    .select({ id, requestId, title, dueOn: sql<string>`${dueOn}::text`, clientName: users.displayName })
    .from(moveInTasks)
    .innerJoin(conciergeRequests, eq(conciergeRequests.id, requestId))
    .innerJoin(users, eq(users.id, conciergeRequests.userId))
    .where(
      and(
        eq(conciergeRequests.conciergeId, conciergeId),
        requestIsWorking,
        isNull(doneAt),
        between(dueOn, fromDay, toDay),
      ),
    )
    .orderBy(asc(dueOn), asc(position));
}

async function listOf(db: Db, requestId: string, userId: string): Promise<MoveInList> {
  const { tenancyStart } = await requireStanding(db, requestId, userId, { full: true });
  const items = await db
    .select()
    .from(moveInTasks)
    .where(eq(moveInTasks.requestId, requestId))
    .orderBy(asc(moveInTasks.dueOn), asc(moveInTasks.position));
  return { startDate: tenancyStart, items };
}

export const moveInRoutes: Topic = (context, route) => {
  const change = (
    requestId: string,
    userId: string,
    step: (work: Work, request: RequestRow) => Promise<unknown>,
  ): Promise<MoveInList> =>
    context.write(async (work) => {
      const request = await lockRequest(work.tx, requestId, userId, {
        as: ['client', 'concierge'],
        working: true,
        full: true,
      });
      await step(work, request);
      await tellFollowers(work, request);
      return listOf(work.tx, requestId, userId);
    });
  const theTask = ({ id, taskId }: { id: string; taskId: string }) =>
    and(eq(moveInTasks.requestId, id), eq(moveInTasks.id, taskId));

  route(moveInApi.read, ({ params, caller }) => listOf(context.db, params.id, caller.id));
  route(moveInApi.schedule, ({ params, caller, body: { startDate } }) =>
    change(params.id, caller.id, async (work, request) => {
      await scheduleMoveIn(work, request.id, startDate);
      await notifyClient(work, request, `Your move-in list is dated for ${formatDay(startDate)}`, caller.id);
    }),
  );
  route(moveInApi.addTask, ({ params, caller, body }) =>
    change(params.id, caller.id, async ({ tx }) => {
      if ((await tx.$count(moveInTasks, eq(moveInTasks.requestId, params.id))) >= MAX_MOVE_IN_TASKS)
        throw conflict('list_full', `A move-in list takes up to ${MAX_MOVE_IN_TASKS} tasks`);
      await tx.insert(moveInTasks).values({ ...body, requestId: params.id });
    }),
  );
  route(moveInApi.editTask, ({ params, caller, body: { done, ...fields } }) =>
    change(params.id, caller.id, async ({ tx }) => {
      const [task] = await tx.select().from(moveInTasks).where(theTask(params));
      if (!task) throw notFound('that task');
      const redated = fields.dueOn !== undefined && fields.dueOn !== task.dueOn;
      const doneAt = (done ?? task.doneAt !== null) ? (task.doneAt ?? NOW) : null;
      await tx
        .update(moveInTasks)
        .set({ ...fields, doneAt, offsetDays: redated ? null : task.offsetDays })
        .where(theTask(params));
    }),
  );
  route(moveInApi.deleteTask, ({ params, caller }) =>
    change(params.id, caller.id, ({ tx }) => tx.delete(moveInTasks).where(theTask(params))),
  );
};
