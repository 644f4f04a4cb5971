import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '#domain/fields';
import { screenLinks } from '#domain/links';
import { homeLabel } from '#domain/listings/home';
import { questionsApi, type Question } from '#domain/listings/questions';
import type { Topic } from '../context';
import { recordActivity } from '../notifications/record';
import { NOW } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { forbidden, notFound } from '../platform/refusal';
import { homeColumns } from './homeShape';
import { properties, questions } from './tables';
import { requireHome } from './visibility';

const { id, propertyId, text, answer, answeredAt, createdAt } = questions;
const questionColumns = { id, propertyId, text, answer, answeredAt, createdAt };
const askedBy = (userId: string): SQL<boolean> => sql`${questions.askerId} = ${userId}`;

/** Answered questions are for everyone, and the rest for whoever asked and the agent. */
export async function questionsOf(
  db: Db,
  homeId: string,
  viewerId: string,
  page: PageQuery,
): Promise<Page<Question>> {
  const paging = keyset(page, createdAt, id);
  const readable = or(isNotNull(answer), askedBy(viewerId), eq(questions.agentId, viewerId));
  const rows = await db
    .select({ ...questionColumns, mine: askedBy(viewerId) })
    .from(questions)
    .where(and(eq(propertyId, homeId), readable, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => row.createdAt);
}

export const serveQuestions: Topic = ({ db, write, on, throttle }, route) => {
  route(questionsApi.ask, async ({ body, caller }) => {
    await throttle.spend({ key: `question:${caller.id}`, max: 60, minutes: 60 });
    return write(async (work) => {
      const home = await requireHome(work.tx, body.propertyId, caller.id, { available: true });
      const [question] = await work.tx
        .insert(questions)
        .values({ propertyId: home.id, agentId: home.agentId, askerId: caller.id, text: body.text })
        .returning();
      const searchId = home.privateSearchId ?? undefined;
      await recordActivity(work, {
        kind: 'question',
        text: `New question about ${homeLabel(home)}`,
        link: searchId ? screenLinks.home(home.id, searchId) : screenLinks.agentQuestions(),
        userIds: [home.agentId],
        actorId: caller.id,
        searchId,
      });
      work.tell(
        { userIds: [home.agentId, caller.id] },
        { type: 'question.updated', id: question.id, propertyId: home.id },
      );
      return { ...question, mine: true };
    });
  });

  route(questionsApi.ofHome, async ({ params, query, caller }) => {
    await requireHome(db, params.id, caller.id);
    return questionsOf(db, params.id, caller.id, query);
  });

  route(questionsApi.inbox, async ({ query, caller }) => {
    const paging = keyset(query, createdAt, id);
    const stage = query.answered === undefined ? undefined : (query.answered ? isNotNull : isNull)(answer);
    const rows = await db
      .select({
        ...questionColumns,
        mine: askedBy(caller.id),
        property: { ...homeColumns, address: properties.address },
      })
      .from(questions)
      .innerJoin(properties, eq(properties.id, propertyId))
      .where(and(eq(questions.agentId, caller.id), stage, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    return paging.page(rows, (row) => row.createdAt);
  });

  route(questionsApi.unanswered, async ({ caller }) => ({
    count: await db.$count(questions, and(eq(questions.agentId, caller.id), isNull(answer))),
  }));

  route(questionsApi.answer, ({ params, body, caller }) =>
    write(async (work) => {
      const [before] = await work.tx.select().from(questions).where(eq(id, params.id)).for('update');
      if (!before) throw notFound('that question');
      if (before.agentId !== caller.id) throw forbidden("Only this home's agent can answer", 'not_yours');
      const home = await requireHome(work.tx, before.propertyId, caller.id);
      const [question] = await work.tx
        .update(questions)
        .set({ answer: body.answer, answeredAt: NOW })
        .where(eq(id, params.id))
        .returning();
      const searchId = home.privateSearchId ?? undefined;
      await recordActivity(work, {
        kind: 'question',
        text: `Your question about ${homeLabel(home)} has ${before.answer ? 'a new' : 'an'} answer`,
        link: screenLinks.home(home.id, searchId),
        userIds: [question.askerId],
        actorId: caller.id,
        mergeKey: `question:${question.id}`,
        searchId,
      });
      work.tell(
        { userIds: [question.askerId, caller.id] },
        { type: 'question.updated', id: question.id, propertyId: home.id },
      );
      return { ...question, mine: question.askerId === caller.id };
    }),
  );

  on('account.deleted', ({ tx }, { userId }) =>
    tx.delete(questions).where(or(askedBy(userId), eq(questions.agentId, userId))),
  );
};
