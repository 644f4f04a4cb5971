/** Builds a value when it is first asked for. */
export function lazy<T extends object>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}

/** Builds a value once for each key, and starts afresh when it holds `most`. */
export function lazyByKey<T extends object>(most: number): (key: string, build: () => T) => T {
  const values = new Map<string, T>();
  return (key, build) => {
    const value = values.get(key) ?? build();
    if (values.size >= most) values.clear();
    values.set(key, value);
    return value;
  };
}
