/** Faults of the machine or of the database's service, which pass without a change to the request. */
export type Outage = 'database' | 'disk';

/** From the operating system, and from PostgreSQL. */
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** The network's codes, then PostgreSQL's for a lost connection, stopping or starting, no room, a standby, and time-outs. */
const OUT_OF_REACH =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|0800\d|57P0\d|53300|25006|[25]5P03)$/;
/** The driver's own errors have no code. */
const DRIVER_GAVE_UP = /^Connection terminated|is not queryable$|^timeout exceeded|^Query read timeout/;

export function outageOf(error: unknown): Outage | null {
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    const { code = '', syscall, message } = cause as NodeJS.ErrnoException;
    if (DISK_FULL.test(code)) return 'disk';
    if (OUT_OF_REACH.test(code) || syscall === 'connect') return 'database';
    if (!('query' in cause) && DRIVER_GAVE_UP.test(message)) return 'database';
  }
  return null;
}
