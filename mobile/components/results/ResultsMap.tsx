import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeCluster } from '#domain/matching/insights';
import { formatPounds } from '#domain/money';
import { type Bbox, distanceKm } from '#domain/places/geo';
import type { Search } from '#domain/searches/search';
import { grouped } from '#domain/words';
import { frameAround } from '@/components/map/framing';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapPin } from '@/components/map/mapTypes';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { kitWords } from '@/constants/kitWords';
import { resultWords } from '@/constants/resultWords';
import { space } from '@/constants/space';
import type { HomeChoices } from '@/hooks/useHomeChoices';
import { useSettled } from '@/hooks/useSettled';
import { type ResultsAsk, useClusters } from '@/services/results';
import { destinationPins } from './destinationPins';
import { SpotSheet } from './SpotSheet';

/** Homes closer together than this are listed, since zooming would hardly part them. */
const SAME_SPOT_KM = 0.12;

const cornersOf = ([west, south, east, north]: Bbox) =>
  [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ] as const;

interface Props {
  search: Search;
  ask: ResultsAsk;
  choices: HomeChoices;
  onOpen: (propertyId: string) => void;
}

export function ResultsMap({ search, ask, choices, onOpen }: Props): ReactElement {
  const [frame, setFrame] = useState<Bbox>();
  const [view, setView] = useState<Bbox>();
  const [spot, setSpot] = useState<HomeCluster>();
  const clusters = useClusters(search.id, ask.filters, useSettled(view ?? null, 150) ?? undefined);
  const items = clusters.data?.items ?? [];

  // It opens on the homes themselves, which are often a small part of the city.
  if (!frame && !clusters.isPending) {
    setFrame(
      items.length > 0
        ? frameAround(
            items.flatMap(({ bbox }) => cornersOf(bbox)),
            1,
            0.05,
          )
        : search.bbox,
    );
  }

  function press(cluster: HomeCluster): void {
    const corners = cornersOf(cluster.bbox);
    const closer = frameAround(corners, 0.3);
    const hasZoomedThere = closer.join() === frame?.join();
    if (distanceKm(...corners) < SAME_SPOT_KM || hasZoomedThere) setSpot(cluster);
    else setFrame(closer);
  }

  const pins = items.map((cluster): MapPin => {
    const { home, count, lat, lon } = cluster;
    const face = home
      ? ({
          kind: 'price',
          text: formatPounds(home.rentPcm),
          label: resultWords.pin(home.rentPcm, home.score),
        } as const)
      : ({ kind: 'count', text: grouped(count), label: resultWords.cluster(count) } as const);
    return {
      ...face,
      id: home?.id ?? cluster.bbox.join(),
      lat,
      lon,
      selected: cluster === spot,
      onPress: () => press(cluster),
    };
  });

  return (
    <View style={styles.map}>
      {frame && (
        <MapCanvas
          label={resultWords.mapLabel}
          frame={frame}
          pins={[...pins, ...destinationPins(search.commuters)]}
          onViewChange={setView}
        />
      )}
      <View style={styles.status}>
        {clusters.error ? (
          <Notice
            tone="warning"
            message={clusters.error.message}
            action={{ label: kitWords.retry, onPress: clusters.refetch }}
          />
        ) : (
          <View style={styles.count}>
            <Tag
              tone="onPhoto"
              label={clusters.data ? resultWords.inView(clusters.data.total) : kitWords.loading}
            />
          </View>
        )}
      </View>
      {spot && (
        <SpotSheet
          search={search}
          ask={ask}
          spot={spot}
          choices={choices}
          onOpen={onOpen}
          onClose={() => setSpot(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  status: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: 2 * space.xxl,
    pointerEvents: 'box-none',
  },
  count: { flexDirection: 'row', pointerEvents: 'none' },
});
