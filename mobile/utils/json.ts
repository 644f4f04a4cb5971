import type { z } from 'zod';

/** Reads stored or received JSON. Undefined when it is missing, damaged or of another shape. */
export function parseJson<S extends z.ZodType>(schema: S, text: string | null): z.output<S> | undefined {
  if (text === null) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
