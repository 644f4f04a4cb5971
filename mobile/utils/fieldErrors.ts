import type { z } from 'zod';

export type FieldErrors = Partial<Record<string, string>>;

/** A check's first message for each dotted path, which is how the server names fields too. */
export const fieldErrors = (error: z.ZodError | undefined): FieldErrors =>
  Object.fromEntries(
    [...(error?.issues ?? [])].reverse().map(({ path, message }) => [path.join('.'), message]),
  );
