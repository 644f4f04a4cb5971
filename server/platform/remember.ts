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

/** Builds a value once for each object, and lets it go with the object. */
export function lazyByObject<Key extends object, T extends object>(build: (key: Key) => T): (key: Key) => T {
  const values = new WeakMap<Key, T>();
  return (key) => {
    if (!values.has(key)) values.set(key, build(key));
    return values.get(key) as T;
  };
}
