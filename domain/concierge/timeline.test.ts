import { expect, test } from 'vitest';
import type { Progress, RequestStatus, Share } from './request';
import { nextMoveOf, timelineOf } from './timeline';

const journey = (
  status: RequestStatus,
  progress: Partial<Progress> = {},
  share: Share['status'] = 'shared',
) => ({
  status,
  package: 'full' as const,
  shares: [{ status: share }],
  progress: { stage: null, next: null, latest: null, tasks: 6, tasksDone: 0, ...progress },
});

test.each([
  ['pay', 'client', journey('awaiting_payment')],
  ['match', 'team', journey('paid')],
  ['share', 'owner', journey('assigned', {}, 'asked')],
  ['share', 'client', journey('active', { stage: 'viewing' }, 'withdrawn')],
  ['proposal', 'concierge', journey('assigned', { tasksDone: 1 })],
  ['proposal', 'client', journey('active', { stage: 'proposal', next: 'client' })],
  ['offer', 'agent', journey('active', { stage: 'offer', next: 'agent' })],
  ['move_in', 'client', journey('active', { stage: 'review', tasksDone: 1 })],
  ['finish', 'concierge', journey('active', { stage: 'review', tasksDone: 6 })],
] as const)('at %s it can be the move of the %s', (step, by, request) => {
  expect(nextMoveOf(request)).toEqual({ step, by });
  expect(timelineOf(request).filter(({ state }) => state === 'current')).toEqual([
    { step, state: 'current' },
  ]);
});

test('the smaller package has no offer, lease or move-in step, and an ended request has no next move', () => {
  const steps = timelineOf({ ...journey('paid'), package: 'search_only' }).map(({ step }) => step);
  expect(steps).toEqual(['pay', 'match', 'proposal', 'viewing', 'finish']);
  expect(nextMoveOf(journey('refunded'))).toBeNull();
});
