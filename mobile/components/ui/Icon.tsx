import Feather from '@expo/vector-icons/Feather';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { palette } from '@/constants/palette';

export type IconName = ComponentProps<typeof Feather>['name'];

/** Decoration only: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  colour = palette.ink,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}): ReactElement {
  return <Feather name={name} size={size} color={colour} aria-hidden />;
});
