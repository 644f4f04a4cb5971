import type { ReactElement } from 'react';
import type { HomeDetail } from '#domain/listings/api';
import { FACILITY_CATEGORIES, type FacilityCategory, formatDistance } from '#domain/places/facilities';
import type { FacilityPref } from '#domain/searches/search';
import { listOf } from '#domain/words';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { detailWords } from '@/constants/detailWords';
import { facilityNotes, facilityWords } from '@/constants/searchWords';

function Facility({
  category,
  home,
  prefs,
}: {
  category: FacilityCategory;
  home: HomeDetail;
  prefs: FacilityPref[];
}): ReactElement {
  const { label, icon } = facilityWords[category];
  const nearest = home.facilities.find((facility) => facility.category === category);
  const reaches = prefs.filter((pref) => pref.category === category).map(({ maxDistanceM }) => maxDistanceM);
  const met = !!nearest && reaches.some((reach) => nearest.distanceM <= reach);
  const uncovered = home.uncovered.includes(category);
  const wanted = reaches.length > 0 ? `, ${detailWords.wanted(listOf(reaches.map(formatDistance)))}` : '';

  return (
    <Row gap="md">
      <IconDisc icon={icon} tone={met ? 'good' : 'neutral'} />
      <Column gap="none" grow>
        <AppText variant={nearest ? 'strong' : 'body'} tone={nearest ? 'ink' : 'quiet'}>
          {nearest?.name ?? facilityNotes[uncovered ? 'unknown' : 'none'](category)}
        </AppText>
        {(!!nearest || !!wanted) && (
          <AppText variant="small" tone="quiet">
            {label + wanted}
          </AppText>
        )}
        {nearest && uncovered && !met && (
          <AppText variant="caption" tone="quiet">
            {detailWords.maybeNearer(category)}
          </AppText>
        )}
      </Column>
      {nearest && (
        <AppText variant="label" tone={met ? 'good' : 'ink'}>
          {formatDistance(nearest.distanceM)}
        </AppText>
      )}
    </Row>
  );
}

/** The nearest facility of each kind, those that the search wants first. */
export function Nearby({ home, prefs }: { home: HomeDetail; prefs: FacilityPref[] }): ReactElement {
  const kinds = new Set([...prefs.map(({ category }) => category), ...FACILITY_CATEGORIES]);
  return (
    <Panel title={detailWords.nearby} subtitle={detailWords.nearbyNote}>
      {[...kinds].map((category) => (
        <Facility key={category} category={category} home={home} prefs={prefs} />
      ))}
    </Panel>
  );
}
