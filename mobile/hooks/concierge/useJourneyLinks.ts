import { isWorking, type ConciergeRequest } from '#domain/concierge/request';
import { nextMoveOf, type JourneyStep } from '#domain/concierge/timeline';
import { useStack } from '@/app/navigation/actions';
import type { LabelledAction } from '@/components/ui/Notice';
import { deskWords, stepWords } from '@/constants/conciergeJourneyWords';

export type JourneyLinks = Partial<Record<JourneyStep, () => void>>;

const sharedSearchOf = ({ shares }: Pick<ConciergeRequest, 'shares'>): string | undefined =>
  shares.find(({ status }) => status === 'shared')?.searchId;

/** The screen on which each step is done, for the steps that this person can open now. */
export function useJourneyLinks({
  id: requestId,
  status,
  standing,
  shares,
  package: chosen,
}: ConciergeRequest): JourneyLinks {
  const stack = useStack();
  if (status === 'awaiting_payment')
    return standing === 'client' ? { pay: () => stack.navigate('ConciergePayment', { requestId }) } : {};
  const searchId = sharedSearchOf({ shares });
  const hasBegun = isWorking(status) || status === 'completed';
  return {
    ...(hasBegun &&
      searchId && {
        proposal: () => stack.navigate('SearchShortlist', { searchId }),
        viewing: () => stack.navigate('Viewings', { searchId }),
      }),
    ...(hasBegun &&
      chosen === 'full' && {
        ...(standing !== 'guest' && { offer: () => stack.navigate('Offers', { requestId }) }),
        review: () => stack.navigate('LeaseReview', { requestId }),
        move_in: () => stack.navigate('MoveIn', { requestId }),
      }),
  };
}

/** The one button for what happens next. */
export function useNextAction(request: ConciergeRequest, links: JourneyLinks): LabelledAction | undefined {
  const stack = useStack();
  const move = nextMoveOf(request);
  if (!move) return undefined;
  const searchId = sharedSearchOf(request);
  if (request.standing === 'concierge' && move.step === 'proposal' && searchId)
    return { label: deskWords.findHomes, onPress: () => stack.navigate('SearchResults', { searchId }) };
  const [label, onPress] = [stepWords[move.step].action, links[move.step]];
  return label && onPress ? { label, onPress } : undefined;
}
