import type { LiveEvent } from '#domain/live';
import type { Happenings } from '../reactions';
import type { Bus, Notice, Recipients } from './bus';
import { isDeadlock } from './database/errors';
import type { Db } from './database/types';

/** One transaction, with what must follow from it. */
export interface Work {
  tx: Db;
  /** Sends a live event once the transaction has committed. */
  tell(to: Recipients, event: LiveEvent): void;
  /** Closes the sockets of this person's ended sessions once the transaction has committed. */
  dropEndedSockets(userId: string): void;
  /** Lets other topics react, inside this transaction. */
  raise<K extends keyof Happenings>(name: K, details: Happenings[K]): Promise<void>;
  /** Runs before the caller is answered. A failure is logged and does not undo the write. */
  afterCommit(step: () => unknown): void;
}

type Reaction<K extends keyof Happenings> = (work: Work, details: Happenings[K]) => Promise<unknown> | void;

export interface Writer {
  /** Runs `job` in a transaction, again if it deadlocks. So it must not call anything outside the database. */
  write<T>(job: (work: Work) => Promise<T>): Promise<T>;
  on<K extends keyof Happenings>(name: K, reaction: Reaction<K>): void;
}

const DEADLOCK_RETRIES = 3;

export function createWriter(db: Db, bus: Bus, onError: (error: unknown) => void): Writer {
  const reactions: { [K in keyof Happenings]?: Reaction<K>[] } = {};

  async function attempt<T>(job: (work: Work) => Promise<T>): Promise<T> {
    const notices: Notice[] = [];
    const steps: (() => unknown)[] = [];
    const result = await db.transaction(async (tx) => {
      const work: Work = {
        tx,
        tell: (to, event) =>
          void notices.push({ kind: 'live', to, event: { searchId: to.searchId, ...event } }),
        dropEndedSockets: (userId) => void notices.push({ kind: 'sessions-ended', userId }),
        afterCommit: (step) => void steps.push(step),
        async raise(name, details) {
          for (const reaction of reactions[name] ?? []) await reaction(work, details);
        },
      };
      const value = await job(work);
      await bus.sendOnCommit(tx, notices);
      return value;
    });
    notices.forEach(bus.deliverHere);
    for (const step of steps) await Promise.resolve().then(step).catch(onError);
    return result;
  }

  return {
    on(name, reaction) {
      ((reactions[name] ??= []) as (typeof reaction)[]).push(reaction);
    },
    async write(job) {
      for (let retries = 0; ; retries++) {
        try {
          return await attempt(job);
        } catch (error) {
          if (retries === DEADLOCK_RETRIES || !isDeadlock(error)) throw error;
        }
      }
    },
  };
}
