import { CallFailed } from '../platform/apiClient';
import { databaseFault } from '../platform/database/errors';
import { loggable } from '../platform/failures';
import { outageOf } from '../platform/outages';
import { OperatorError } from '../platform/refusal';

/** No schema, no right to it, or another program's table in the way. These messages quote no row. */
const SET_UP_FAULT = /^(3F000|42501|42P07)$/;

/** What to print when a command fails: a sentence where the operator can mend it, and never anyone's data. */
export function explainToOperator(error: unknown): string {
  if (error instanceof OperatorError || error instanceof CallFailed) return error.message;
  const outage = outageOf(error);
  if (outage === 'disk') return 'The disk is full. Make room for DATA_DIR and the database, and try again.';
  const fault = databaseFault(error);
  if (fault instanceof Error && SET_UP_FAULT.test(fault.code))
    return `The database refused: ${fault.message}. Give the service a database of its own, owned by the user in DATABASE_URL.`;
  if (outage) return 'The PostgreSQL in DATABASE_URL stopped answering. Try again when it is back.';
  if (error instanceof Error && 'syscall' in error) return error.message;
  return JSON.stringify(loggable(error), null, 2);
}
