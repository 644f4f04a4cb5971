import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const SHAPES = {
  star: 'M12 2.5l2.9 6 6.6.9-4.8 4.6 1.2 6.5-5.9-3.1-5.9 3.1 1.2-6.5-4.8-4.6 6.6-.9z',
  heart: 'M12 21l-8.4-8.6a5.4 5.4 0 0 1 7.6-7.6l.8.8.8-.8a5.4 5.4 0 0 1 7.6 7.6z',
};

interface Props {
  name: keyof typeof SHAPES;
  size: number;
  fill: string;
  stroke?: string;
}

/** The filled shapes that Feather lacks. */
export function SolidIcon({ name, size, fill, stroke = fill }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={SHAPES[name]} fill={fill} stroke={stroke} strokeWidth={1.5} strokeLinejoin="round" />
    </Svg>
  );
}
