import { eq } from 'drizzle-orm';
import type { Topic } from '../context';
import { releaseClients } from './assignment';
import { cityRoutes, requireServed, withKnownCities } from './cities';
import { deskRoutes } from './desk';
import { forgetPerson } from './ending';
import { guestRoutes } from './guests';
import { hiringRoutes } from './hiring';
import { moveInRoutes } from './moveIn';
import { operatorRoutes } from './operator';
import { openCashier } from './payments/cashier';
import { conciergeSettings } from './settings';
import { endShares, shareRoutes } from './shares';
import { conciergeRequests } from './tables';
import { threadRoutes } from './thread';

export const conciergeTopic: Topic = async (context, route, app) => {
  const settings = withKnownCities(conciergeSettings(context.env, context.demo), context.places);
  const cashier = await openCashier(context, settings);
  const parts = [
    cityRoutes(settings, cashier),
    hiringRoutes(settings, cashier),
    shareRoutes(({ metro }) => requireServed(settings, metro, 'searchId')),
    guestRoutes,
    deskRoutes,
    threadRoutes,
    moveInRoutes,
    operatorRoutes(cashier),
  ];
  for (const part of parts) await part(context, route, app);

  context.on('search.archived', (work, { searchId }) => endShares(work, searchId, 'archived'));
  context.on('search.handedOver', (work, { searchId, from }) =>
    endShares(work, searchId, 'handed_over', { actorId: from }),
  );
  context.on('member.left', (work, { searchId, userId }) =>
    endShares(work, searchId, 'client_left', { only: eq(conciergeRequests.userId, userId) }),
  );
  context.on('account.suspended', (work, { userId }) => releaseClients(work, userId));
  context.on('account.deleted', async (work, { userId }) => {
    const requestIds = await forgetPerson(work, userId);
    work.afterCommit(() => Promise.all(requestIds.map(cashier.settleBriefly)));
  });
};
