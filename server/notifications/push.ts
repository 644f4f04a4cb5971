import { eq, or } from 'drizzle-orm';
import { z } from 'zod';
import { notificationsApi } from '#domain/notifications/api';
import type { AppContext } from '../context';
import { lazy } from '../platform/remember';
import type { Route } from '../platform/route';
import { onOrOff, readSettings } from '../platform/settings';
import { pushDueEntries, readDueReceipts } from './pushOutbox';
import { pushTokens } from './tables';

const OUTBOX_POLL_MS = 2000;
const RECEIPT_POLL_MS = 60_000;

const pushSettings = z.object({ PUSH: onOrOff, EXPO_ACCESS_TOKEN: z.string().optional() });

export function servePush({ db, write, chores, env }: AppContext, route: Route): void {
  route(notificationsApi.registerDevice, ({ caller: { sessionId }, body: { token } }) =>
    write(async ({ tx }) => {
      await tx.delete(pushTokens).where(or(eq(pushTokens.token, token), eq(pushTokens.sessionId, sessionId)));
      await tx.insert(pushTokens).values({ token, sessionId }).onConflictDoNothing();
    }),
  );

  const { PUSH, EXPO_ACCESS_TOKEN } = readSettings(pushSettings, env);
  if (PUSH === 'off') return;
  const connect = lazy(
    async () => new (await import('expo-server-sdk')).Expo({ accessToken: EXPO_ACCESS_TOKEN }),
  );
  const untilDone = (step: typeof pushDueEntries) => async (signal: AbortSignal) => {
    while (!signal.aborted && (await step(db, connect)));
  };
  chores.every(OUTBOX_POLL_MS, untilDone(pushDueEntries));
  chores.every(RECEIPT_POLL_MS, untilDone(readDueReceipts));
}
