import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { palette, tones } from '@/constants/palette';
import { space } from '@/constants/space';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const LOOKS = {
  ...tones,
  solid: { ink: palette.navy, wash: palette.gold },
  onPhoto: { ink: palette.onNavy, wash: palette.navy },
};
export type TagTone = keyof typeof LOOKS;

/** A badge: a status or a short fact. In a Column, wrap it in a Row so that it keeps its own width. */
export const Tag = memo(function Tag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: TagTone;
  icon?: IconName;
}): ReactElement {
  const { ink, wash } = LOOKS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={13} colour={ink} />}
      <AppText variant="caption" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.field,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
