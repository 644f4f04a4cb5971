import { isOpen, type CardKind, type Party, type RequestSummary, type Share } from './request';

const EVERY_STEP = [
  'pay',
  'match',
  'share',
  'proposal',
  'viewing',
  'offer',
  'review',
  'move_in',
  'finish',
] as const;
export type JourneyStep = (typeof EVERY_STEP)[number];

const FULL_ONLY: JourneyStep[] = ['offer', 'review', 'move_in'];
const HAS_A_HOME: (CardKind | null)[] = ['offer', 'review'];

/** `team` is whoever staffs the queue, and `owner` owns the search that the client asked to share. */
export type Mover = Party | 'team' | 'owner';

export interface NextMove {
  step: JourneyStep;
  by: Mover;
}

type Journey = Pick<RequestSummary, 'status' | 'package' | 'progress'> & { shares?: Pick<Share, 'status'>[] };

/** What happens next and whose move it is. Null once the request has ended. */
export function nextMoveOf({ status, package: chosen, progress, shares }: Journey): NextMove | null {
  if (!isOpen(status)) return null;
  if (status === 'awaiting_payment') return { step: 'pay', by: 'client' };
  if (status === 'paid') return { step: 'match', by: 'team' };
  const { stage, next, tasks, tasksDone } = progress;
  if (status === 'active' && tasks > 0 && tasksDone === tasks) return { step: 'finish', by: 'concierge' };
  if (tasksDone > 0 && HAS_A_HOME.includes(stage)) return { step: 'move_in', by: 'client' };
  if (shares && !HAS_A_HOME.includes(stage) && !shares.some((share) => share.status === 'shared'))
    return { step: 'share', by: shares.some((share) => share.status === 'asked') ? 'owner' : 'client' };
  if (!stage || !stepsOf(chosen).includes(stage)) return { step: 'proposal', by: 'concierge' };
  return { step: stage, by: next ?? 'client' };
}

const stepsOf = (chosen: Journey['package']): JourneyStep[] =>
  EVERY_STEP.filter((step) => chosen === 'full' || !FULL_ONLY.includes(step));

/** The steps of an open request. Sharing is listed only while it holds things up. */
export function timelineOf(
  journey: Journey,
): { step: JourneyStep; state: 'done' | 'current' | 'upcoming' }[] {
  const now = nextMoveOf(journey)?.step;
  if (!now) return [];
  const steps = stepsOf(journey.package).filter((step) => step !== 'share' || now === 'share');
  const reached = steps.indexOf(now);
  return steps.map((step, index) => ({
    step,
    state: index < reached ? 'done' : index === reached ? 'current' : 'upcoming',
  }));
}
