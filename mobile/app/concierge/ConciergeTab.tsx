import { useState, type ReactElement, type ReactNode } from 'react';
import type { ConciergeTerms } from '#domain/concierge/api';
import { isOpen, type ConciergePackage } from '#domain/concierge/request';
import { useStack } from '@/app/navigation/actions';
import { CityQuestion } from '@/components/concierge/CityQuestion';
import { CityRequestPanel, CityThanks } from '@/components/concierge/CityRequestPanel';
import { OtherRequests } from '@/components/concierge/OtherRequests';
import { ConciergePitch, PackageOffer } from '@/components/concierge/PackageOffer';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded, type Loadable } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { cityWords, hireWords, packageWords, paymentWords } from '@/constants/conciergeWords';
import { useConciergeCity, type ConciergeCity } from '@/hooks/concierge/useConciergeCity';
import { useConciergeRequests } from '@/services/conciergeEvents';
import { RequestPage } from './RequestScreen';

function CityOffer({
  terms,
  city,
  ...choice
}: {
  terms: ConciergeTerms;
  city: ConciergeCity;
  chosen: ConciergePackage;
  onChoose: (chosen: ConciergePackage) => void;
}): ReactElement {
  const { place, forget } = city;
  if (!terms.city || !place)
    return (
      <>
        <ConciergePitch />
        <CityQuestion servedCities={terms.servedCities} error={city.error} onAnswer={city.name} />
      </>
    );
  const { name, served, requested } = terms.city;
  return (
    <>
      {served && terms.payments === 'off' && <Notice tone="warning" message={paymentWords.off} />}
      {served && <PackageOffer city={name} pricesPence={terms.pricesPence} {...choice} />}
      {!served && requested && <CityThanks city={name} />}
      {!served && !requested && (
        <>
          <EmptyState
            icon="map-pin"
            title={cityWords.notServed(name)}
            message={cityWords.notServedDetail(terms.servedCities)}
          />
          <CityRequestPanel key={place.placeId ?? place.city} place={place} fixed />
        </>
      )}
      {forget && <TextLink centred label={cityWords.otherCity} onPress={forget} />}
    </>
  );
}

function OfferPage({ list, children }: { list: Loadable<unknown>; children: ReactNode }): ReactElement {
  const stack = useStack();
  const city = useConciergeCity();
  const [chosen, setChosen] = useState<ConciergePackage>('full');
  const { place, terms } = city;
  const canHire = list.data !== undefined && terms.data?.city?.served && terms.data.payments !== 'off';
  return (
    <Screen
      title={hireWords.title}
      subtitle={hireWords.subtitle}
      onRefresh={() => Promise.all([list.refetch(), terms.refetch()])}
      footer={
        canHire &&
        place && (
          <ActionButton
            label={hireWords.start(packageWords[chosen].name)}
            onPress={() => stack.navigate('HireConcierge', { ...place, package: chosen })}
          />
        )
      }
    >
      {children}
      <Loaded query={list}>
        {() => (
          <Loaded query={terms}>
            {(loaded) => <CityOffer terms={loaded} city={city} chosen={chosen} onChoose={setChosen} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

/** The seeker's open request, or else what is on offer in their city. */
export function ConciergeTab(): ReactElement {
  const list = useConciergeRequests();
  const own = list.items.filter(({ standing }) => standing === 'client');
  const open = own.find(({ status }) => isOpen(status));
  const others = (
    <>
      <OtherRequests
        title={hireWords.following}
        requests={list.items.filter(({ standing }) => standing === 'guest')}
      />
      <OtherRequests title={hireWords.yourRequests} requests={own.filter((request) => request !== open)} />
      {list.hasNextPage && <TextLink label={hireWords.older} onPress={list.loadMore} />}
    </>
  );
  return open ? (
    <RequestPage requestId={open.id}>{others}</RequestPage>
  ) : (
    <OfferPage list={list}>{others}</OfferPage>
  );
}
