/** The wait before a retry: doubling up to a ceiling, and spread out so that clients do not return all at once. */
export const backoffMs = (failures: number, firstMs: number, longestMs: number): number =>
  Math.min(longestMs, firstMs * 2 ** failures) * (0.5 + Math.random() / 2);
