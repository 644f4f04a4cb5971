import { useState, type ReactElement } from 'react';
import type { InboxTray } from '#domain/viewings/api';
import { OfferCard } from '@/components/offers/OfferCard';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { EmptyState } from '@/components/ui/States';
import { ViewingCard } from '@/components/viewings/ViewingCard';
import { offerWords } from '@/constants/offerWords';
import { inboxWords, viewingWords } from '@/constants/viewingWords';
import { useOfferInbox, useWaitingForAgent } from '@/services/viewingEvents';
import { useViewingInbox } from '@/services/viewings';

type Tray = keyof typeof inboxWords.trays;

const TRAYS = Object.entries(inboxWords.trays).map(([value, label]) => ({ value: value as Tray, label }));

function ViewingTray({ tray, onShowOffers }: { tray: InboxTray; onShowOffers: () => void }): ReactElement {
  const { offers } = useWaitingForAgent();
  const showOffers = { label: inboxWords.showOffers, onPress: onShowOffers };
  return (
    <PagedList
      query={useViewingInbox(tray)}
      header={
        tray === 'pending' &&
        offers > 0 && (
          <Notice tone="gold" icon="tag" message={inboxWords.offersWaiting(offers)} action={showOffers} />
        )
      }
      keyOf={({ id }) => id}
      renderItem={(viewing) => <ViewingCard key={viewing.id} viewing={viewing} />}
      empty={<EmptyState icon="calendar" {...inboxWords.empty[tray]} />}
    />
  );
}

function OfferTray(): ReactElement {
  return (
    <PagedList
      query={useOfferInbox()}
      keyOf={({ id }) => id}
      renderItem={(offer) => <OfferCard key={offer.id} offer={offer} />}
      empty={<EmptyState icon="tag" title={offerWords.none} message={offerWords.noneAdvice.agent} />}
    />
  );
}

export function AgentInboxScreen(): ReactElement {
  const [tray, setTray] = useState<Tray>('pending');
  return (
    <Screen
      title={viewingWords.title}
      subtitle={inboxWords.subtitle}
      body="fill"
      toolbar={<Segments hideLabel label={inboxWords.show} options={TRAYS} value={tray} onChange={setTray} />}
    >
      {tray === 'offers' ? (
        <OfferTray />
      ) : (
        <ViewingTray key={tray} tray={tray} onShowOffers={() => setTray('offers')} />
      )}
    </Screen>
  );
}

/** Where news of an offer leads. */
export const AgentOffersScreen = (): ReactElement => (
  <Screen title={offerWords.title} body="fill">
    <OfferTray />
  </Screen>
);
