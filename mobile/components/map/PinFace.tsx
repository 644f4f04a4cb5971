import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colourOfName } from '@/components/ui/Initials';
import { Icon } from '@/components/ui/Icon';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import type { MapPin } from './mapTypes';

/** How a pin looks, on either kind of map. It is centred on its point. */
export function PinFace({ pin: { kind, text, selected, onPress } }: { pin: MapPin }): ReactElement {
  const dark = !selected && (kind === 'count' || kind === 'person');
  return (
    <View style={[styles.target, onPress && styles.tappable]}>
      <View
        style={[
          styles.face,
          styles[kind],
          kind === 'count' && text?.length === 1 && styles.few,
          kind === 'person' && { backgroundColor: colourOfName(text ?? '') },
          selected && styles.selected,
        ]}
      >
        {kind === 'person' && <Icon name="flag" size={12} colour={palette.onNavy} />}
        {text ? (
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, dark && styles.onDark]}>
            {text}
          </Text>
        ) : (
          <Icon name="home" size={16} colour={palette.navy} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', padding: space.xs },
  tappable: { minWidth: sizes.touch, minHeight: sizes.touch },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: 132,
    borderRadius: corners.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    boxShadow: '0 1px 3px rgba(14, 37, 56, 0.4)',
  },
  price: { height: 28, paddingHorizontal: 6, backgroundColor: palette.surface },
  count: { height: 36, minWidth: 36, paddingHorizontal: space.xs, backgroundColor: palette.navy },
  few: { height: 28, minWidth: 28 },
  person: { height: 26, paddingHorizontal: 6, borderRadius: corners.field },
  spot: { height: 34, minWidth: 34, paddingHorizontal: space.xs, backgroundColor: palette.gold },
  selected: { backgroundColor: palette.gold, borderColor: palette.navy },
  text: { flexShrink: 1, fontSize: 13, fontWeight: '700', color: palette.navy },
  onDark: { color: palette.onNavy },
});

/** Later kinds are drawn over earlier ones. */
export const pinLayer = ({ kind, selected }: MapPin): number =>
  selected ? 4 : ['count', 'price', 'spot', 'person'].indexOf(kind);
