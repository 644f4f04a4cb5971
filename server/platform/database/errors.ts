interface DatabaseFault {
  code: string;
  constraint?: string;
}

/** PostgreSQL's own error, which Drizzle wraps. */
export function databaseFault(error: unknown): DatabaseFault | null {
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    if ('severity' in cause && 'code' in cause) return cause as Error & DatabaseFault;
  }
  return null;
}

export function isUniqueViolation(error: unknown, constraint?: string): boolean {
  const fault = databaseFault(error);
  return fault?.code === '23505' && (!constraint || fault.constraint === constraint);
}

export const isDeadlock = (error: unknown): boolean => databaseFault(error)?.code === '40P01';
