import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { AnswerOf, Endpoint } from '#domain/endpoint';
import { CallError } from '@/services/api/CallError';
import { useSession } from '@/stores/session';
import { parseJson } from '@/utils/json';
import { accountStore } from './accountStore';
import { isOnline } from './connection';
import type { DeviceStore } from './deviceStore';

/** Counted per endpoint, so that trying many filters on the results never pushes out the shortlist. */
const COPIES_PER_ENDPOINT = 30;

const keyListSchema = z.array(z.string());

/** Asks the server and keeps its answer. With no connection, gives the answer that was kept last. */
export async function withOfflineCopy<E extends Endpoint>(
  endpoint: E,
  input: object,
  ask: () => Promise<AnswerOf<E>>,
): Promise<AnswerOf<E>> {
  const { session } = useSession.getState();
  if (!session) return ask();

  const store = accountStore(session.user.id);
  const key = `copy${endpoint.path} ${hashKey([input])}`;
  // Checked again, since an earlier version of the app may have written it.
  const recall = (): AnswerOf<E> | undefined =>
    parseJson(endpoint.response ?? z.unknown(), store.get(key)) as AnswerOf<E> | undefined;

  const ready = isOnline() ? undefined : recall();
  if (ready) return ready;

  try {
    const answer = await ask();
    if (useSession.getState().session?.token === session.token) keep(store, endpoint, key, answer);
    return answer;
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    if (error.isRefusal) store.remove(key);
    const copy = error.isOffline ? recall() : undefined;
    if (!copy) throw error;
    return copy;
  }
}

function keep(store: DeviceStore, { path }: Endpoint, key: string, answer: unknown): void {
  const indexKey = `recent${path}`;
  const known = parseJson(keyListSchema, store.get(indexKey)) ?? store.keys().filter(isCopyOf(path));
  const newestFirst = [key, ...known.filter((other) => other !== key)];
  newestFirst.splice(COPIES_PER_ENDPOINT).forEach(store.remove);
  store.set(indexKey, JSON.stringify(newestFirst));
  store.set(key, JSON.stringify(answer));
}

const isCopyOf = (path: string) => (key: string) => key.startsWith(`copy${path} `);
