import type { CSSProperties, ReactElement } from 'react';

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A bare `img` costs a scrolling list far less than expo-image. The key stops a recycled row showing its last photo. */
export function Picture({ uri }: { uri: string }): ReactElement {
  return <img key={uri} src={uri} alt="" decoding="async" draggable={false} style={cover} />;
}
