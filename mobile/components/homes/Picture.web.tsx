import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A dead link leaves the placeholder showing, without the browser's broken-image mark. */
const hide = ({ currentTarget }: SyntheticEvent<HTMLImageElement>): void => {
  currentTarget.hidden = true;
};

/** A bare `img` costs a scrolling list far less than expo-image. The key stops a recycled row showing its last photo. */
export function Picture({ uri }: { uri: string }): ReactElement {
  return <img key={uri} src={uri} alt="" decoding="async" draggable={false} onError={hide} style={cover} />;
}
