import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { CityRequestPanel } from '@/components/concierge/CityRequestPanel';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { cityWords } from '@/constants/conciergeWords';
import { useConciergeTerms } from '@/services/concierge';

export function RequestCityScreen({ route, navigation }: ScreenProps<'RequestCity'>): ReactElement {
  const served = useConciergeTerms().data?.servedCities ?? [];
  return (
    <Screen title={cityWords.title}>
      <AppText tone="quiet">{cityWords.notServedDetail(served)}</AppText>
      <CityRequestPanel place={route.params ?? {}} onDone={() => navigation.goBack()} />
    </Screen>
  );
}
