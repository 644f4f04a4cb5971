import type { ReactNode } from 'react';
import { useStack } from '@/app/navigation/actions';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { ratingWords, shortlistWords } from '@/constants/shortlistWords';
import { useShortlistItemOf } from '@/services/shortlist';
import { useTribe } from '@/services/tribes';
import { VerdictSummary } from './VerdictSummary';
import { WhoSees } from './WhoSees';

/** What one search's tribe makes of a home. It draws nothing until they have shortlisted it. */
export function TribeVerdict({ searchId, propertyId }: { searchId: string; propertyId: string }): ReactNode {
  const stack = useStack();
  const item = useShortlistItemOf(searchId, propertyId);
  const tribe = useTribe(searchId).data;
  if (!item || !tribe) return null;
  return (
    <Panel
      title={ratingWords.heading}
      action={item.ruledOutAt && <Tag label={shortlistWords.ruledOutTab()} />}
    >
      <VerdictSummary item={item} members={tribe.members} />
      <ActionButton
        compact
        variant="secondary"
        icon="message-circle"
        label={ratingWords.open}
        onPress={() => stack.navigate('ShortlistItem', { searchId, itemId: item.id }, { pop: true })}
      />
      <WhoSees tribe={tribe} />
    </Panel>
  );
}
