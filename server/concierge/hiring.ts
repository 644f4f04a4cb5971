import { and, eq, inArray } from 'drizzle-orm';
import { hiringApi } from '#domain/concierge/api';
import {
  isOpen,
  isWorking,
  OPEN_STATUSES,
  type Brief,
  type ConciergePackage,
} from '#domain/concierge/request';
import { screenLinks } from '#domain/links';
import { holdAccount } from '../accounts/users';
import type { Topic } from '../context';
import { recordActivity } from '../notifications/record';
import type { Db } from '../platform/database/types';
import { conflict } from '../platform/refusal';
import type { Caller } from '../platform/route';
import type { Work } from '../platform/work';
import { lockSearch } from '../tribes/access';
import { saveRequest, tellFollowers } from './changes';
import { requireServed } from './cities';
import { cancelRequest, completeRequest } from './ending';
import type { Cashier } from './payments/cashier';
import { transfersOf } from './payments/state';
import { listRequests, readRequest } from './reading';
import type { ConciergeSettings } from './settings';
import { offerSearch } from './shares';
import { lockRequest, requestEnded, requireStanding } from './standing';
import { conciergeRequests, type RequestRow } from './tables';

export const hasOpenRequest = async (db: Db, userId: string): Promise<boolean> =>
  (await db.$count(
    conciergeRequests,
    and(eq(conciergeRequests.userId, userId), inArray(conciergeRequests.status, OPEN_STATUSES)),
  )) > 0;

async function changePackage(
  work: Work,
  request: RequestRow,
  chosen: ConciergePackage,
  amountPence: number,
): Promise<void> {
  const tries = await transfersOf(work.tx, [request.id]);
  if (tries.some(({ status }) => status !== 'declined'))
    throw conflict(
      'payment_started',
      "The package can't be changed once payment has begun. Cancel and start again",
    );
  await saveRequest(work, request.id, { package: chosen, amountPence });
}

async function changeBrief(work: Work, request: RequestRow, brief: Brief, client: Caller): Promise<void> {
  await saveRequest(work, request.id, { brief });
  if (request.conciergeId && isWorking(request.status))
    await recordActivity(work, {
      kind: 'concierge',
      text: `${client.displayName} updated their brief`,
      link: screenLinks.deskClient(request.id),
      userIds: [request.conciergeId],
      actorId: client.id,
      mergeKey: `brief:${request.id}`,
    });
}

export const hiringRoutes =
  (settings: ConciergeSettings, cashier: Cashier): Topic =>
  (context, route) => {
    const { db, places } = context;

    route(hiringApi.create, ({ body, caller }) => {
      const { metro: city } = places.resolveCity(body.city, body.placeId, 'city');
      requireServed(settings, city, 'city');
      return context.write(async (work) => {
        await holdAccount(work.tx, caller.id);
        const search =
          body.searchId && (await lockSearch(work.tx, body.searchId, caller.id, { as: 'member' }));
        if (search) requireServed(settings, search.metro, 'searchId');
        const amountPence = settings.pricesPence[body.package];
        const [request] = await work.tx
          .insert(conciergeRequests)
          .values({
            userId: caller.id,
            city,
            package: body.package,
            brief: body.brief,
            amountPence,
            status: 'awaiting_payment',
          })
          .onConflictDoNothing()
          .returning();
        if (!request) throw conflict('request_open', 'You already have a concierge request open');
        if (search) await offerSearch(work, request, search);
        return readRequest(work.tx, request.id, caller.id);
      });
    });

    route(hiringApi.list, ({ query, caller }) => listRequests(db, caller.id, query));

    route(hiringApi.read, async ({ params, caller }) => {
      const request = await readRequest(db, params.id, caller.id);
      if (!['unconfirmed', 'pending', 'refunding'].includes(request.payment?.state ?? '')) return request;
      await cashier.settleBriefly(params.id);
      return readRequest(db, params.id, caller.id);
    });

    route(hiringApi.edit, ({ params, body, caller }) =>
      context.write(async (work) => {
        const request = await lockRequest(work.tx, params.id, caller.id, { as: ['client'] });
        if (!isOpen(request.status)) throw requestEnded();
        if (body.package && body.package !== request.package)
          await changePackage(work, request, body.package, settings.pricesPence[body.package]);
        if (body.brief) await changeBrief(work, request, body.brief, caller);
        await tellFollowers(work, request);
        return readRequest(work.tx, params.id, caller.id);
      }),
    );

    route(hiringApi.pay, async ({ params, body, caller }) => {
      await requireStanding(db, params.id, caller.id, { as: ['client'] });
      await cashier.pay({
        requestId: params.id,
        userId: caller.id,
        paymentMethod: body.paymentMethod,
      });
      return readRequest(db, params.id, caller.id);
    });

    route(hiringApi.cancel, async ({ params, caller }) => {
      await context.write((work) => cancelRequest(work, params.id, caller.id));
      await cashier.settleBriefly(params.id);
      return readRequest(db, params.id, caller.id);
    });

    route(hiringApi.complete, ({ params, caller }) =>
      context.write((work) => completeRequest(work, params.id, caller.id)),
    );
  };
