import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { palette } from '@/constants/palette';
import { absoluteUrl } from '@/services/api/files';
import { Picture } from './Picture';

interface Props {
  url: string | undefined;
  /** Leave it out where text beside the photo names the home. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A listing's photo, over a house outline that shows while it loads or if it cannot. */
export function HomePhoto({ url, label, style }: Props): ReactElement {
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      <Icon name="home" size={28} colour={palette.outline} />
      {!!url && <Picture uri={absoluteUrl(url)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.sunken,
  },
});
