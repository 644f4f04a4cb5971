import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '#domain/matching/insights';
import type { Bbox } from '#domain/places/geo';
import type { Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { frameAround } from '@/components/map/framing';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapPin } from '@/components/map/mapTypes';
import { AreaCard } from '@/components/results/AreaCard';
import { destinationPins } from '@/components/results/destinationPins';
import { WithSearch } from '@/components/searches/WithSearch';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { corners } from '@/constants/corners';
import { mapColours, palette } from '@/constants/palette';
import { areaWords } from '@/constants/resultWords';
import { space } from '@/constants/space';
import { useAreas } from '@/services/results';

const PINNED = 5;
const CLOSE_UP_KM = 2;

export const AreasScreen = ({ route }: ScreenProps<'Areas'>): ReactElement => (
  <WithSearch searchId={route.params.searchId} title={areaWords.title}>
    {(search) => <Areas search={search} />}
  </WithSearch>
);

function Areas({ search }: { search: Search }): ReactElement {
  const stack = useStack();
  const areas = useAreas(search.id);
  const list = useRef<FlashListRef<Area>>(null);
  const [selected, setSelected] = useState<number>();
  const [closeUp, setCloseUp] = useState<Bbox>();
  const shading = areas.data?.pages[0].shading ?? [];

  const all = areas.items.map(({ name, lat, lon }, index): MapPin => ({
    id: `${name} ${lat}`,
    kind: 'count',
    text: `${index + 1}`,
    label: areaWords.pin(index + 1, name),
    lat,
    lon,
    selected: index === selected,
    onPress() {
      setSelected(index);
      void list.current?.scrollToIndex({ index, animated: true });
    },
  }));
  const pins = all.filter((_, index) => index < PINNED || index === selected);
  const whole = all.length > 0 ? frameAround([...all.slice(0, PINNED), ...shading], 1, 0.08) : search.bbox;

  return (
    <Screen title={areaWords.title} subtitle={areaWords.subtitle(search.city)} body="fill">
      <View style={styles.map}>
        {areas.data && (
          <MapCanvas
            label={areaWords.mapLabel}
            frame={closeUp ?? whole}
            shade={shading}
            pins={[...pins, ...destinationPins(search.commuters)]}
          />
        )}
        {shading.length > 0 && (
          <Row style={styles.legend}>
            <View style={styles.swatch} />
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              {areaWords.shaded}
            </AppText>
          </Row>
        )}
      </View>
      <PagedList
        ref={list}
        query={areas}
        keyOf={({ name, lat }) => `${name} ${lat}`}
        extraData={selected}
        header={
          areas.items.length > 0 &&
          (search.commuters.length > 0 && shading.length === 0 ? (
            <Notice tone="warning" message={areaWords.nowhere} />
          ) : (
            <AppText variant="small" tone="quiet">
              {areaWords.note}
            </AppText>
          ))
        }
        empty={<EmptyState icon="compass" title={areaWords.empty} message={areaWords.emptyAdvice} />}
        renderItem={(area, index) => (
          <AreaCard
            area={area}
            rank={index + 1}
            search={search}
            selected={index === selected}
            onMap={() => {
              setSelected(index);
              setCloseUp(frameAround([area], CLOSE_UP_KM));
            }}
            onHomes={() => stack.push('SomeResults', { searchId: search.id, area: area.name })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    height: '40%',
    backgroundColor: mapColours.land,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  legend: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.field,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
  swatch: {
    width: 12,
    height: 12,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: mapColours.shadeEdge,
    backgroundColor: mapColours.shade,
  },
});
