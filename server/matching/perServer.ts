import type { AppContext } from '../context';

/** Makes something once for each server, such as its columns or a prepared query. */
export function perServer<T extends object>(make: (context: AppContext) => T): (context: AppContext) => T {
  const made = new WeakMap<AppContext['db'], T>();
  return (context) => {
    const existing = made.get(context.db) ?? make(context);
    made.set(context.db, existing);
    return existing;
  };
}
