import type { ReactElement } from 'react';
import { formatDistance } from '#domain/places/facilities';
import { formatDay } from '#domain/time';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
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
  const sections: [Exclude<SetupStep, 'review'>, IconName, string[]][] = [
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
      <Panel variant="rows">
        {sections.map(([step, icon, lines], index) => (
          <ListRow
            key={step}
            divided={index > 0}
            icon={icon}
            title={setupWords.sections[step]}
            subtitle={lines.join('\n') || setupWords.nothing}
            onPress={() => goTo(step)}
          />
        ))}
      </Panel>
      {preview &&
        kinds.map((kind) => (
          <Notice key={kind} tone="warning" message={setupWords.coverage[preview.coverage[kind]](kind)} />
        ))}
    </>
  );
}
