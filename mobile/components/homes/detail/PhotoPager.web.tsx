import { type ReactElement, useEffect, useRef } from 'react';
import { detailWords } from '@/constants/detailWords';
import type { PhotoPagerProps } from './pagerTypes';

/** The browser's own snapping, which also suits trackpads and arrow keys. */
export function PhotoPager({
  photos,
  width,
  height,
  index,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const strip = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const element = strip.current;
    if (element && Math.round(element.scrollLeft / width) !== index)
      element.scrollTo({ left: index * width });
  }, [index, width]);

  return (
    <div
      ref={strip}
      role="group"
      aria-label={detailWords.gallery}
      tabIndex={0}
      onScroll={({ currentTarget }) =>
        onIndexChange(Math.min(photos.length - 1, Math.round(currentTarget.scrollLeft / width)))
      }
      style={{
        display: 'flex',
        height,
        overflowX: 'auto',
        scrollSnapType: 'x mandatory',
        scrollbarWidth: 'none',
      }}
    >
      {photos.map((photo, at) => (
        <div key={photo.id} style={{ flex: '0 0 100%', scrollSnapAlign: 'start' }}>
          {renderPhoto(photo, at)}
        </div>
      ))}
    </div>
  );
}
