import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { palette } from '@/constants/palette';
import { photoSource } from '@/services/api/files';

interface Props {
  url: string | undefined;
  /** Leave it out where text beside the photo names the home. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A listing's photo, over a house outline that shows while it loads or if it cannot. */
export function HomePhoto({ url, label = '', style }: Props): ReactElement {
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      <Icon name="home" size={28} colour={palette.outline} />
      {!!url && (
        <Image
          source={photoSource(url)}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit="cover"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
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
