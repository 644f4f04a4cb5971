import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One of a few choices that need more room than a chip. Put them in a `radiogroup`. */
export function RadioCard({ label, selected, onPress, children }: Props): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={[styles.ring, selected && styles.filled]} />
      <Column gap="sm" grow>
        {children}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.card,
    borderWidth: 2,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.gold, ...depth.card },
  ring: {
    width: 22,
    height: 22,
    marginTop: 1,
    borderRadius: corners.pill,
    borderWidth: 2,
    borderColor: palette.control,
  },
  filled: { borderWidth: 7, borderColor: palette.navy, backgroundColor: palette.gold },
});
