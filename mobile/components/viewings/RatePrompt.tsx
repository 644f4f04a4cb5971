import type { ReactNode } from 'react';
import { homeLabel } from '#domain/listings/home';
import type { Viewing } from '#domain/viewings/viewing';
import { useStack } from '@/app/navigation/actions';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { viewingWords } from '@/constants/viewingWords';
import { useAddToShortlist, useShortlistItemOf } from '@/services/shortlist';
import { useAccount } from '@/stores/session';

interface Props {
  /** A viewing that is done. */
  viewing: Viewing;
  /** In place of opening the home's page on the shortlist. */
  onRate?: () => void;
}

/** Asks a member for their rating after a viewing, until they have given it. */
export function RatePrompt({ viewing, onRate }: Props): ReactNode {
  const { searchId, propertyId, shortlistItemId, property } = viewing;
  const account = useAccount();
  const stack = useStack();
  const item = useShortlistItemOf(searchId, propertyId);
  const open = ({ id }: { id: string }): void => stack.navigate('ShortlistItem', { searchId, itemId: id });
  // Ratings belong to a shortlisted home, so one that was viewed straight from the results is added first.
  const add = useAddToShortlist({ onSuccess: open });

  const rated = item?.ratings.some(({ userId, stage }) => userId === account.id && stage === 'after');
  const unrateable = shortlistItemId ? !item || item.ruledOutAt !== null : property.status !== 'live';
  if (account.role !== 'seeker' || rated || unrateable) return null;
  return (
    <Panel
      variant="highlight"
      title={viewingWords.ratePrompt}
      subtitle={viewingWords.rateAdvice(homeLabel(property))}
    >
      <ActionButton
        compact
        variant="navy"
        icon="star"
        label={viewingWords.rate}
        busy={add.isPending}
        onPress={onRate ?? (() => (item ? open(item) : add.mutate({ body: { searchId, propertyId } })))}
      />
    </Panel>
  );
}
