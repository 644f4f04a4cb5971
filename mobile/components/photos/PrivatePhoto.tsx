import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { palette } from '@/constants/palette';
import { privatePhotoSource } from '@/services/api';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  url: string;
  /** Leave it out inside a control that has a name. */
  label?: string;
}

/** A photo that may need the session. It is never written to disk, so it is gone once access is. */
export function PrivatePhoto({ url, label = '', style, contentFit = 'cover' }: Props): ReactElement {
  // On the web a new source object means a new download.
  const source = useMemo(() => privatePhotoSource(url), [url]);
  return (
    <Image
      source={source}
      cachePolicy="memory"
      recyclingKey={url}
      accessibilityLabel={label}
      contentFit={contentFit}
      draggable={false}
      style={[{ backgroundColor: palette.sunken }, style]}
    />
  );
}
