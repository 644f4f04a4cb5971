import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import { FieldError } from './FieldFrame';
import { Icon } from './Icon';
import { Inert } from './Inert';
import { Column } from './Stack';
import { Tappable } from './Tappable';

export interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Caption({ label, hint, error }: Pick<ToggleProps, 'label' | 'hint' | 'error'>): ReactElement {
  return (
    <Column gap="none" grow>
      <AppText>{label}</AppText>
      {!!hint && (
        <AppText variant="small" tone="quiet">
          {hint}
        </AppText>
      )}
      <FieldError message={error} />
    </Column>
  );
}

export function TickBox({ value, onChange, disabled, ...caption }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={caption.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Icon name="check" size={16} colour={palette.gold} />}
      </View>
      <Caption {...caption} />
    </Tappable>
  );
}

// The browser's switch has a thumb colour of its own for "on", under a name that phones don't know.
const SWITCH_COLOURS = {
  trackColor: { false: palette.control, true: palette.navy },
  thumbColor: palette.surface,
  activeThumbColor: palette.gold,
};

export function SwitchRow({ value, onChange, disabled, ...caption }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={caption.label}
      aria-checked={value}
      accessibilityHint={caption.error ?? caption.hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Caption {...caption} />
      {/* The row is the control: a switch alone is too small for a thumb, and counts both halves of a double tap. */}
      <Inert>
        <Switch {...SWITCH_COLOURS} value={value} />
      </Inert>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: palette.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surface,
  },
  ticked: { backgroundColor: palette.navy, borderColor: palette.navy },
});
