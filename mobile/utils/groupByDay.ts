import { ukDay } from '#domain/time';

/** Things under the UK day on which they fall, keeping their order. */
export function groupByDay<T>(
  things: readonly T[],
  timeOf: (thing: T) => string,
): [day: string, things: T[]][] {
  const days = new Map<string, T[]>();
  for (const thing of things) {
    const day = ukDay(timeOf(thing));
    days.set(day, [...(days.get(day) ?? []), thing]);
  }
  return [...days];
}
