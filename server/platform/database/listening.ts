import pg from 'pg';
import type { Listener } from './types';

const RECONNECT_MS = 500;
export const BEAT_MS = 5000;
/** Counted in beats and not by the clock, so that a stall of this process is not taken for the database's silence. */
const SILENT_BEATS = 3;

/** A dropped connection fails the query that uses it; without a listener it would also end the process. */
export const ignore = (): void => undefined;

/**
 * Listens until the returned function is called, connecting again whenever the connection drops. It has nothing slow to
 * do, so it also tells when connections have gone quiet without closing, as after a failover: `onSilence` must end them.
 */
export async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener & { onSilence(): void },
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;
  let unanswered = 0;
  const retry = (): void => {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => connect().then(listener.onReconnect, retry), RECONNECT_MS);
  };
  const connect = async (): Promise<void> => {
    client = new pg.Client(config).on('error', ignore).on('end', retry);
    client.on('notification', ({ payload }) => payload && listener.onNotice(payload));
    await awaited(client.connect().then(listen));
  };
  const listen = (): Promise<unknown> => client.query(`listen ${pg.escapeIdentifier(channel)}`);
  const awaited = (answer: Promise<unknown>): Promise<unknown> => {
    unanswered = 1;
    return answer.finally(() => (unanswered = 0));
  };
  await connect();
  const beating = setInterval(() => {
    if (unanswered === 0) awaited(listen()).catch(ignore);
    else if (unanswered++ === SILENT_BEATS) listener.onSilence();
  }, BEAT_MS).unref();
  return () => {
    stopped = true;
    clearTimeout(timer);
    clearInterval(beating);
    return client.end();
  };
}
