import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { ReviewReader } from '@/components/lease/ReviewReader';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceChips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { leaseWords } from '@/constants/leaseWords';
import { requireOnline } from '@/services/api';
import { useConciergeRequest } from '@/services/concierge';
import { useLeaseReviews } from '@/services/lease';

export function LeaseReviewScreen({ route, navigation }: ScreenProps<'LeaseReview'>): ReactElement {
  const { requestId } = route.params;
  const request = useConciergeRequest(requestId).data;
  const reviews = useLeaseReviews(requestId);
  const [picked, setPicked] = useState<string>();
  const isConcierge = request?.standing === 'concierge';
  const all = reviews.data?.items ?? [];
  const published = all.filter(({ version }) => version !== null);
  const hasDraft = published.length < all.length;
  const review = published.find(({ id }) => id === picked) ?? published.at(0);
  const previous = published.find(
    ({ propertyId, version }) => propertyId === review?.propertyId && version === review.version! - 1,
  );
  const oneHome = published.every(({ propertyId }) => propertyId === review?.propertyId);

  const footer = isConcierge && reviews.data && (
    <ActionButton
      label={hasDraft ? leaseWords.resume : review ? leaseWords.next : leaseWords.start}
      onPress={() => {
        setPicked(undefined);
        if (requireOnline()) navigation.navigate('LeaseEditor', { requestId });
      }}
    />
  );

  return (
    <Screen
      title={leaseWords.title}
      subtitle={isConcierge ? request.client.displayName : undefined}
      footer={footer}
      onRefresh={reviews.refetch}
    >
      {hasDraft && <Notice tone="gold" icon="edit-3" message={leaseWords.draftWaiting} />}
      {published.length > 1 && (
        <ChoiceChips
          hideLabel
          label={leaseWords.versions}
          options={published.map(({ id, version, homeLabel }) => ({
            value: id,
            label: oneHome ? leaseWords.version(version) : leaseWords.versionOf(version, homeLabel),
          }))}
          value={review?.id}
          onChange={setPicked}
        />
      )}
      <Loaded query={reviews}>
        {() =>
          review ? (
            <ReviewReader key={review.id} requestId={requestId} review={review} previous={previous} />
          ) : (
            <EmptyState
              icon="file-text"
              title={leaseWords.none}
              message={leaseWords.noneAdvice[isConcierge ? 'concierge' : 'client']}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
