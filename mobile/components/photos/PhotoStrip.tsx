import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from '#domain/listings/photos';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { corners } from '@/constants/corners';
import { photoWords } from '@/constants/photoWords';
import { PrivatePhoto } from './PrivatePhoto';

interface Props {
  photos: Photo[];
  /** Whose they are, such as "Ben's photos". */
  label: string;
}

/** Small photos that open large. */
export function PhotoStrip({ photos, label }: Props): ReactNode {
  const [index, setIndex] = useState(-1);
  const opened: Photo | undefined = photos[index];
  if (photos.length === 0) return null;
  const position = photoWords.nth(index + 1, photos.length);
  const step = (by: number): void => setIndex((index + by + photos.length) % photos.length);
  return (
    <Row wrap>
      {photos.map((photo, at) => (
        <Tappable key={photo.id} aria-label={photoWords.open(label, at + 1)} onPress={() => setIndex(at)}>
          <PrivatePhoto url={photo.thumbUrl} style={styles.thumb} />
        </Tappable>
      ))}
      {opened && (
        <Sheet
          title={label}
          subtitle={position}
          onClose={() => setIndex(-1)}
          footer={
            photos.length > 1 && (
              <Row>
                <ActionButton
                  grow
                  repeats
                  variant="secondary"
                  label={photoWords.previous}
                  onPress={() => step(-1)}
                />
                <ActionButton
                  grow
                  repeats
                  variant="secondary"
                  label={photoWords.next}
                  onPress={() => step(1)}
                />
              </Row>
            )
          }
        >
          <PrivatePhoto url={opened.url} label={position} contentFit="contain" style={styles.large} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 72, height: 72, borderRadius: corners.field },
  large: { width: '100%', aspectRatio: 1, borderRadius: corners.button },
});
