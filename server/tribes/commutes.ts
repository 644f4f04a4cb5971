import { eq } from 'drizzle-orm';
import { SEARCH_LIMITS } from '#domain/searches/search';
import { tribesApi } from '#domain/tribes/api';
import type { Topic } from '../context';
import { placeCommuter } from '../matching/commuters';
import { commuters } from '../matching/tables';
import { conflict, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lockSearch, type SearchRow } from './access';

type CommuterRow = typeof commuters.$inferSelect;

interface Commutes {
  work: Work;
  search: SearchRow;
  everyone: CommuterRow[];
  own: CommuterRow | undefined;
}

async function amend({ tx }: Work, id: string, changes: Partial<CommuterRow>): Promise<CommuterRow> {
  const [commuter] = await tx.update(commuters).set(changes).where(eq(commuters.id, id)).returning();
  return commuter;
}

/** A member's own commute: the one part of a search that is not its owner's to set. */
export const serveCommutes: Topic = ({ write, places }, route) => {
  const change = <T>(searchId: string, userId: string, job: (commutes: Commutes) => Promise<T>): Promise<T> =>
    write(async (work) => {
      const search = await lockSearch(work.tx, searchId, userId, { as: 'member' });
      const everyone = await work.tx.select().from(commuters).where(eq(commuters.searchId, searchId));
      work.tell({ searchId }, { type: 'search.updated' });
      return job({ work, search, everyone, own: everyone.find((commuter) => commuter.userId === userId) });
    });

  route(tribesApi.saveCommute, ({ params, body, caller }) =>
    change(params.id, caller.id, async ({ work, search, everyone, own }) => {
      const values = { ...placeCommuter(places, search, body), enteredBy: caller.id };
      if (own) return amend(work, own.id, values);
      if (everyone.length >= SEARCH_LIMITS.commuters)
        throw conflict(
          'commuters_full',
          `This search already has ${SEARCH_LIMITS.commuters} commuters, the most that it can take`,
        );
      const position = Math.max(-1, ...everyone.map((commuter) => commuter.position)) + 1;
      const [added] = await work.tx
        .insert(commuters)
        .values({ ...values, searchId: search.id, userId: caller.id, position })
        .returning();
      return added;
    }),
  );

  route(tribesApi.removeCommute, ({ params, caller }) =>
    change(params.id, caller.id, async ({ work, own }) => {
      if (own) await work.tx.delete(commuters).where(eq(commuters.id, own.id));
    }),
  );

  route(tribesApi.claimCommute, ({ params, caller }) =>
    change(params.id, caller.id, async ({ work, everyone, own }) => {
      const wanted = everyone.find(({ id }) => id === params.commuterId);
      if (!wanted) throw notFound('that commuter');
      if (wanted === own) return own;
      if (own) throw conflict('has_commute', 'You already have a commute in this search');
      if (wanted.userId) throw conflict('commuter_claimed', 'Someone else has claimed that commute');
      return amend(work, wanted.id, { userId: caller.id });
    }),
  );

  route(tribesApi.releaseCommute, ({ params, caller }) =>
    change(params.id, caller.id, async ({ work, own }) => {
      if (own?.id !== params.commuterId) throw notFound('that among your commutes');
      await amend(work, own.id, { userId: null });
    }),
  );
};
