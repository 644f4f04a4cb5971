// A gateway module for tests. It keeps its books in the folder that it is copied to, so they outlast a killed server.
// The payment method says how a charge behaves, and the file `refunds` says how a refund does.
import { appendFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

/** @param {string} name */
const file = (name) => new URL(name, import.meta.url);
/** @param {string} name */
const read = (name) => (existsSync(file(name)) ? readFileSync(file(name), 'utf8') : null);
/** @param {string} key @param {{status: string}} answer */
const withPage = (key, answer) =>
  answer.status === 'pending' ? { ...answer, url: `https://pay.example/${key}` } : answer;
const never = () => new Promise(() => undefined);

/** @param {string} key */
export async function lookup(key) {
  if (read('down')) throw new Error('The gateway is down');
  return JSON.parse(read(`${key}.json`) ?? 'null');
}

/** @param {string} call @param {string} key @param {string} behaviour @param {number} [amountPence] */
async function move(call, key, behaviour, amountPence) {
  appendFileSync(file('calls'), `${JSON.stringify({ call, key, amountPence })}\n`);
  const known = await lookup(key);
  if (known) return withPage(key, known);
  if (behaviour === 'lost') return never();
  if (behaviour.startsWith('throw')) throw new Error(`Could not charge ${behaviour}`);
  while (behaviour === 'held' && !read(`${key}.released`)) await pause(10);
  const answer = {
    status: { decline: 'declined', page: 'pending' }[behaviour] ?? 'succeeded',
    reference: `ref-${key}`,
  };
  writeFileSync(file(`${key}.json`), JSON.stringify(answer));
  if (behaviour === 'crash') process.kill(process.pid, 'SIGKILL');
  if (behaviour === 'blackout') writeFileSync(file('down'), 'yes');
  if (behaviour === 'hang' || behaviour === 'blackout') return never();
  if (behaviour === 'slow') await pause(150);
  return withPage(key, answer);
}

/** @param {{key: string, amountPence: number, paymentMethod?: string}} order */
export const charge = ({ key, amountPence, paymentMethod = 'page' }) =>
  move('charge', key, paymentMethod, amountPence);
/** @param {{key: string}} order */
export const refund = ({ key }) => move('refund', key, read('refunds') ?? 'succeed');
