import { hiringApi } from '#domain/concierge/api';
import { isCancellable, type ConciergeRequest } from '#domain/concierge/request';
import { formatPence } from '#domain/money';
import { goToTab } from '@/app/navigation/actions';
import { askToConfirm } from '@/components/ui/confirm';
import { announce } from '@/components/ui/toasts';
import { journeyWords } from '@/constants/conciergeJourneyWords';
import { useRequestChange } from '@/services/concierge';

interface RequestEnding {
  /** Each is undefined when this person can't do it now. */
  cancel: (() => Promise<void>) | undefined;
  complete: (() => Promise<void>) | undefined;
  busy: boolean;
}

export function useRequestEnding(request: ConciergeRequest): RequestEnding {
  const { id, status, standing, amountPence, paymentRef, progress } = request;
  const params = { id };
  const cancelling = useRequestChange(hiringApi.cancel, {
    onSuccess: (ended) => announce(journeyWords.cancelled(ended.status === 'refunded')),
  });
  const completing = useRequestChange(hiringApi.complete, {
    onSuccess() {
      announce(journeyWords.completed);
      if (standing === 'concierge') goToTab('Clients');
    },
  });
  const cancel = async (): Promise<void> => {
    const refund = paymentRef && amountPence ? formatPence(amountPence) : null;
    if (await askToConfirm({ ...journeyWords.cancelPrompt(refund), danger: true }))
      cancelling.mutate({ params });
  };
  const complete = async (): Promise<void> => {
    if (await askToConfirm(journeyWords.completePrompt(progress.tasks - progress.tasksDone)))
      completing.mutate({ params });
  };
  return {
    cancel: standing === 'client' && isCancellable(status) ? cancel : undefined,
    complete: standing !== 'guest' && status === 'active' ? complete : undefined,
    busy: cancelling.isPending || completing.isPending,
  };
}
