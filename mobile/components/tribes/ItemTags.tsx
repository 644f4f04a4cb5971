import type { ReactElement } from 'react';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';

import { shortlistWords } from '@/constants/shortlistWords';

/** Where the tribe stands with a home: theirs, gone, or how its viewing is going. */
export function StandingTag({
  item: { yours, property, viewingStatus },
}: {
  item: ShortlistItem;
}): ReactElement | null {
  if (yours) return <Tag tone="solid" icon="key" label={shortlistWords.yours} />;
  if (property.status !== 'live') return <Tag tone="error" icon="slash" label={shortlistWords.unavailable} />;
  if (!viewingStatus) return null;
  const confirmed = viewingStatus === 'confirmed';
  return (
    <Tag
      tone={confirmed ? 'good' : 'neutral'}
      icon="calendar"
      label={shortlistWords.viewing(viewingStatus)}
    />
  );
}

export function ProposalNote({
  item: { source, reason, addedByName },
}: {
  item: ShortlistItem;
}): ReactElement | null {
  if (source !== 'concierge') return null;
  const who = shortlistWords.proposedBy(addedByName);
  return <Notice tone="gold" icon="award" title={reason ? who : undefined} message={reason ?? who} />;
}
