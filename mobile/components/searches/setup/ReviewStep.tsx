import type { ReactElement } from 'react';
import { formatDistance } from '#domain/places/facilities';
import { formatDay } from '#domain/time';
import { Notice } from '@/components/ui/Notice';
import { type StepAnswers, StepSummary } from '@/components/ui/StepSummary';
import { homeWords } from '@/constants/homeWords';
import { facilityWords, searchWords, setupWords } from '@/constants/searchWords';
import type { SearchSetup, SetupStep } from '@/hooks/useSearchSetup';
import { distanceOf } from './NearbyStep';

export function ReviewStep({
  setup: { values, cityName: city, preview, goTo },
}: {
  setup: SearchSetup;
}): ReactElement {
  const { widenKm, moveIn, commuters, facilityPrefs } = values;
  const sections: StepAnswers<Exclude<SetupStep, 'review'>>[] = [
    ['city', 'map-pin', [widenKm ? `${city}, and ${setupWords.widenValue(widenKm)}` : city]],
    [
      'home',
      'home',
      [
        `${searchWords.budget(values)} ${homeWords.perMonth}`,
        searchWords.kind(values),
        moveIn ? setupWords.moveInBy(formatDay(moveIn)) : setupWords.flexible,
      ],
    ],
    [
      'commutes',
      'navigation',
      commuters.map((commuter) => `${commuter.label}: ${searchWords.journey(commuter)}`),
    ],
    [
      'nearby',
      'sun',
      facilityPrefs.map(
        (pref) =>
          `${setupWords.distanceOf(facilityWords[pref.category].label)} ${formatDistance(distanceOf(pref))}`,
      ),
    ],
  ];
  const kinds = [...new Set(facilityPrefs.map(({ category }) => category))];

  return (
    <>
      <StepSummary sections={sections} titles={setupWords.sections} onOpen={goTo} />
      {preview &&
        kinds.map((kind) => (
          <Notice key={kind} tone="warning" message={setupWords.coverage[preview.coverage[kind]](kind)} />
        ))}
    </>
  );
}
