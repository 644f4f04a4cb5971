import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Place } from '#domain/places/api';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Loadable } from '@/components/ui/States';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { placeIcons, placeWords } from '@/constants/placeWords';
import { space } from '@/constants/space';
import { useOnline } from '@/services/offline/connection';

interface Props {
  query: Loadable<{ items: Place[]; hint?: string }>;
  /** What the field already says, so that it isn't said twice. */
  shownError?: string;
  onPick: (place: Place) => void;
}

export function PlaceSuggestions({ query: { data, error, refetch }, shownError, onPick }: Props): ReactNode {
  const online = useOnline();
  if (error && !online) return <Notice tone="neutral" icon="wifi-off" message={placeWords.offline} />;
  if (error)
    return (
      <Notice
        tone="error"
        message={placeWords.failed}
        action={{ label: placeWords.retry, onPress: refetch }}
      />
    );
  if (!data)
    return (
      <AppText variant="small" tone="quiet">
        {placeWords.searching}
      </AppText>
    );
  if (data.items.length === 0)
    return data.hint !== shownError && <Notice tone="neutral" message={data.hint} />;

  return (
    <View role="group" aria-label={placeWords.suggestions} style={styles.list}>
      {data.items.map((place, index) => {
        const subtitle = place.approximate ? `${place.detail} · ${placeWords.approximate}` : place.detail;
        return (
          <ListRow
            key={place.id}
            leading={<IconDisc icon={placeIcons[place.type]} size={32} />}
            title={place.name}
            subtitle={subtitle}
            aria-label={`${place.name}, ${subtitle}`}
            divided={index > 0}
            onPress={() => {
              Keyboard.dismiss();
              onPick(place);
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: corners.button,
    backgroundColor: palette.surface,
  },
});
