import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '#domain/listings/photos';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { detailWords } from '@/constants/detailWords';
import { sizes, space } from '@/constants/space';
import { HomePhoto } from '../HomePhoto';
import { PhotoPager } from './PhotoPager';

interface Props {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  /** At the bottom left. */
  tags?: ReactNode;
}

export function Gallery({ photos, index, onIndexChange, tags }: Props): ReactElement {
  const width = Math.min(useWindowDimensions().width, sizes.column);
  const height = Math.round(width * 0.7);
  const arrow = [styles.arrow, { top: (height - sizes.touch) / 2 }];

  // Only the neighbours of the photo in view are downloaded.
  const renderPhoto = ({ url }: Photo, at: number): ReactElement => (
    <HomePhoto
      url={Math.abs(at - index) <= 1 ? url : undefined}
      label={detailWords.photo(at + 1, photos.length)}
      style={{ height }}
    />
  );

  return (
    <View>
      {photos.length > 0 ? (
        <PhotoPager
          photos={photos}
          width={width}
          height={height}
          index={index}
          onIndexChange={onIndexChange}
          renderPhoto={renderPhoto}
        />
      ) : (
        <HomePhoto url={undefined} style={{ height: height / 2 }} />
      )}
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          variant="onPhoto"
          repeats
          label={detailWords.previousPhoto}
          onPress={() => onIndexChange(index - 1)}
          style={[arrow, styles.left]}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          icon="chevron-right"
          variant="onPhoto"
          repeats
          label={detailWords.nextPhoto}
          onPress={() => onIndexChange(index + 1)}
          style={[arrow, styles.right]}
        />
      )}
      <Row spread style={styles.captions}>
        <Row>{tags}</Row>
        {photos.length > 1 && <Tag tone="onPhoto" icon="camera" label={`${index + 1} / ${photos.length}`} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute' },
  left: { left: space.md },
  right: { right: space.md },
  captions: {
    position: 'absolute',
    left: space.margin,
    right: space.margin,
    bottom: space.md,
    pointerEvents: 'none',
  },
});
