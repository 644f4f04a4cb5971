import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '#domain/matching/insights';
import type { Reason } from '#domain/matching/match';
import { formatDistance } from '#domain/places/facilities';
import type { Search } from '#domain/searches/search';
import { ScoreBadge } from '@/components/homes/ScoreBadge';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { areaWords } from '@/constants/resultWords';
import { facilityNotes, facilityWords } from '@/constants/searchWords';
import { space } from '@/constants/space';
import { CommuteTags } from './CommuteTags';
import { Reasons } from './Reasons';

function facilityReasons({ preferences, facilities }: Area): Reason[] {
  const reasons = preferences.flatMap(({ category, state }): Reason[] => {
    const { label } = facilityWords[category];
    const nearest = facilities.find((facility) => facility.category === category);
    if (state === 'ignored') return [];
    if (state === 'unknown') return [{ tone: 'unknown', text: facilityNotes.unknown(category) }];
    return [
      {
        tone: state === 'met' ? 'good' : 'missed',
        text: nearest ? `${label} ${formatDistance(nearest.distanceM)}` : facilityNotes.none(category),
      },
    ];
  });
  // A kind that is wanted twice is said once.
  return reasons.filter((reason, index) => reasons.findIndex(({ text }) => text === reason.text) === index);
}

interface Props {
  area: Area;
  rank: number;
  search: Search;
  selected: boolean;
  onHomes: () => void;
  onMap: () => void;
}

export function AreaCard({ area, rank, search, selected, onHomes, onMap }: Props): ReactElement {
  const reasons = facilityReasons(area);
  return (
    <Panel variant={selected ? 'highlight' : 'plain'} style={styles.endsInLink}>
      <Row gap="md" wrap>
        <View style={styles.rank}>
          <AppText variant="label" tone="onNavy">
            {rank}
          </AppText>
        </View>
        <Column gap="none" style={styles.name}>
          <AppText variant="heading" level={2}>
            {area.name}
          </AppText>
          <AppText variant="small" tone="quiet">
            {area.medianRentPcm === null ? areaWords.noHomes : areaWords.median(area.medianRentPcm)}
          </AppText>
        </Column>
        <ScoreBadge score={area.score} />
      </Row>
      <CommuteTags commuters={search.commuters} minutes={area.commuteMinutes} />
      <Column gap="none">
        {reasons.length > 0 && <Reasons reasons={reasons} />}
        <Row spread wrap style={styles.links}>
          <TextLink
            icon="map-pin"
            label={areaWords.onMap}
            aria-label={areaWords.onMapNamed(area.name)}
            onPress={onMap}
          />
          {area.homes > 0 && (
            <TextLink
              icon="arrow-right"
              label={areaWords.seeHomes(area.homes)}
              aria-label={areaWords.seeHomesIn(area.homes, area.name)}
              onPress={onHomes}
            />
          )}
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
  name: { flex: 1, minWidth: 150 },
  endsInLink: { paddingBottom: space.xs },
  rank: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: palette.navy,
  },
});
