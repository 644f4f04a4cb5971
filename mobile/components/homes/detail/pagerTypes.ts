import type { ReactElement } from 'react';
import type { Photo } from '#domain/listings/photos';

export interface PhotoPagerProps {
  photos: Photo[];
  width: number;
  height: number;
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}
