import type { ReactElement } from 'react';
import type { ConciergeRequest } from '#domain/concierge/request';
import { nextMoveOf } from '#domain/concierge/timeline';
import { ActionButton } from '@/components/ui/ActionButton';
import { journeyWords } from '@/constants/conciergeJourneyWords';
import { useRequestEnding } from '@/hooks/concierge/useRequestEnding';

export function EndingButtons({ request }: { request: ConciergeRequest }): ReactElement {
  const { cancel, complete, busy } = useRequestEnding(request);
  const isLastStep = nextMoveOf(request)?.step === 'finish';
  return (
    <>
      {complete && (
        <ActionButton
          variant={isLastStep ? 'gold' : 'secondary'}
          icon="check-circle"
          label={journeyWords.complete}
          busy={busy}
          onPress={complete}
        />
      )}
      {cancel && <ActionButton variant="danger" label={journeyWords.cancel} busy={busy} onPress={cancel} />}
    </>
  );
}
