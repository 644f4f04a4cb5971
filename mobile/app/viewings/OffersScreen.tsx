import { useState, type ReactElement } from 'react';
import { offersApi } from '#domain/offers/api';
import { OPEN_OFFER_STATUSES } from '#domain/offers/offer';
import type { ClientHome } from '#domain/viewings/deskApi';
import type { ScreenProps } from '@/app/navigation/routes';
import { ClientHomeSheet } from '@/components/offers/ClientHomeSheet';
import { OfferCard } from '@/components/offers/OfferCard';
import { OfferTermsSheet } from '@/components/offers/OfferTermsSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { PrivacyNotice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { offerWords } from '@/constants/offerWords';
import { requireOnline } from '@/services/api';
import { useConciergeRequest } from '@/services/concierge';
import { useOffers, useOfferWrite } from '@/services/offers';

export function OffersScreen({ route }: ScreenProps<'Offers'>): ReactElement {
  const { requestId } = route.params;
  const request = useConciergeRequest(requestId).data;
  const offers = useOffers(requestId);
  const [drafting, setDrafting] = useState<'choosing' | ClientHome>();
  const draft = useOfferWrite(offersApi.draft, { inlineErrors: true });
  const isConcierge = request?.standing === 'concierge';
  const close = (): void => setDrafting(undefined);
  const canOffer = ({ property, yours }: ClientHome): boolean =>
    property.status === 'live' &&
    !yours &&
    !offers.items.some(
      ({ propertyId, status }) =>
        propertyId === property.id && OPEN_OFFER_STATUSES.some((open) => open === status),
    );

  return (
    <Screen
      title={offerWords.title}
      subtitle={isConcierge ? request.client.displayName : undefined}
      body="fill"
      footer={
        isConcierge &&
        offers.data && (
          <ActionButton
            icon="plus"
            label={offerWords.newOffer}
            onPress={() => requireOnline() && setDrafting('choosing')}
          />
        )
      }
    >
      <PagedList
        query={offers}
        keyOf={({ id }) => id}
        renderItem={(offer) => <OfferCard key={offer.id} offer={offer} />}
        footer={offers.items.length > 0 && <PrivacyNotice message={offerWords.privacy} />}
        empty={
          <EmptyState
            icon="tag"
            title={offerWords.none}
            message={offerWords.noneAdvice[isConcierge ? 'concierge' : 'client']}
          />
        }
      />
      {drafting === 'choosing' && (
        <ClientHomeSheet requestId={requestId} suits={canOffer} onPick={setDrafting} onClose={close} />
      )}
      {typeof drafting === 'object' && (
        <OfferTermsSheet
          move="draft"
          home={drafting.property}
          onSend={(values) =>
            draft.mutateAsync({
              params: { id: requestId },
              body: { ...values, searchId: drafting.searchId, propertyId: drafting.property.id },
            })
          }
          onClose={close}
        />
      )}
    </Screen>
  );
}
