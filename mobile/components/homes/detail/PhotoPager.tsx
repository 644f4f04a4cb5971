import { type ReactElement, useEffect, useRef } from 'react';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import type { PhotoPagerProps } from './pagerTypes';

export function PhotoPager({
  photos,
  width,
  height,
  index,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <Carousel
      ref={carousel}
      data={photos}
      loop={false}
      itemSize={width}
      style={{ width, height }}
      renderItem={({ item, index: at }) => renderPhoto(item, at)}
      onSnapToItem={onIndexChange}
      // Up and down belongs to the page.
      onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
    />
  );
}
