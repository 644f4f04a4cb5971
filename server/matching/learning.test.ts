import { expect, it } from 'vitest';
import { simulateSeekers } from './testing/simulatedSeekers';

it('fills at least 90% of the top 20 with homes that fit, for simulated tastes of one to three traits', () => {
  for (const share of simulateSeekers(4242, 4, 'half-fitting')) expect(share).toBeGreaterThanOrEqual(0.9);
});
