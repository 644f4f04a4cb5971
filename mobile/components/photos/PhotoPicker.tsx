import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { photoWords } from '@/constants/photoWords';
import { space } from '@/constants/space';
import { usePhotoUploads, type PhotoListProps } from '@/hooks/usePhotoUploads';
import { PrivatePhoto } from './PrivatePhoto';

/** Picks photos from the library, uploads them at once, and lets them be removed and put in order. */
export function PhotoPicker({
  value,
  onChange,
  max,
  onBusyChange,
  ...field
}: PhotoListProps & FieldProps): ReactElement {
  const uploads = usePhotoUploads({ value, onChange, max, onBusyChange });
  const without = (index: number): typeof value => value.filter((_, other) => other !== index);
  const moveEarlier = (index: number): void => {
    const moved = without(index);
    moved.splice(index - 1, 0, value[index]);
    onChange(moved);
  };

  return (
    <FieldFrame {...field} aside={value.length > 0 ? photoWords.room(value.length, max) : undefined}>
      <Row wrap role="group" aria-label={field.label}>
        {value.map((photo, index) => (
          <View key={photo.id} style={styles.tile}>
            <PrivatePhoto
              url={photo.thumbUrl}
              label={photoWords.nth(index + 1, value.length)}
              style={StyleSheet.absoluteFill}
            />
            <IconButton
              icon="x"
              variant="onPhoto"
              label={photoWords.remove(index + 1)}
              onPress={() => onChange(without(index))}
              style={styles.remove}
            />
            {index > 0 && (
              <IconButton
                icon="chevron-left"
                variant="onPhoto"
                label={photoWords.moveEarlier(index + 1)}
                onPress={() => moveEarlier(index)}
                style={styles.move}
              />
            )}
          </View>
        ))}
        {uploads.waiting.map(({ uri }, index) => (
          <View key={`${index} ${uri}`} style={styles.tile}>
            <ActivityIndicator color={palette.goldInk} aria-label={photoWords.uploading} />
          </View>
        ))}
        {uploads.room > 0 && (
          <Tappable aria-label={photoWords.add} onPress={uploads.pick} style={[styles.tile, styles.add]}>
            <Icon name="camera" size={24} colour={palette.goldInk} />
            <AppText variant="caption" centred>
              {photoWords.add}
            </AppText>
          </Tappable>
        )}
      </Row>
      <Notice
        tone="warning"
        message={uploads.denied ? photoWords.denied : null}
        action={{ label: photoWords.openSettings, onPress: openSettings }}
      />
      <Notice tone="warning" message={uploads.trimmed ? photoWords.tooMany(max) : null} />
      <Notice
        tone="error"
        message={uploads.failure}
        action={{ label: photoWords.retry, onPress: uploads.retry }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: corners.button,
    backgroundColor: palette.sunken,
  },
  add: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.control,
    backgroundColor: palette.surface,
  },
  remove: { position: 'absolute', top: 2, right: 2 },
  move: { position: 'absolute', bottom: 2, left: 2 },
});
