import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { Icon, type IconName } from '@/components/ui/Icon';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { photoWords } from '@/constants/photoWords';
import { sizes, space } from '@/constants/space';
import { usePhotoUploads, type PhotoListProps } from '@/hooks/usePhotoUploads';
import { PrivatePhoto } from './PrivatePhoto';

/** A full-sized target around a small disc, which leaves the photo in view. */
function TileButton({
  icon,
  label,
  style,
  ...rest
}: TappableProps & { icon: IconName; label: string }): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.target, style]}>
      <View style={styles.disc}>
        <Icon name={icon} size={16} colour={palette.onNavy} />
      </View>
    </Tappable>
  );
}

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
            <TileButton
              icon="x"
              label={photoWords.remove(index + 1)}
              onPress={() => onChange(without(index))}
              style={styles.remove}
            />
            {index > 0 && (
              <TileButton
                icon="chevron-left"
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
        action={uploads.retry && { label: photoWords.retry, onPress: uploads.retry }}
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
  target: { position: 'absolute', width: sizes.touch, height: sizes.touch, padding: space.xs },
  disc: { padding: 6, borderRadius: corners.pill, backgroundColor: palette.overPhoto },
  remove: { top: 0, right: 0, alignItems: 'flex-end' },
  move: { bottom: 0, left: 0, alignItems: 'flex-start', justifyContent: 'flex-end' },
});
