import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tappable } from './Tappable';

export interface Choice<V> {
  value: V;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, icon, selected = false, role = 'button', ...rest }: ChipProps): ReactElement {
  const shown = icon ?? (role === 'checkbox' && selected ? 'check' : undefined);
  return (
    <Tappable
      aria-label={label}
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected]}
    >
      {shown && <Icon name={shown} size={16} colour={selected ? palette.gold : palette.quiet} />}
      <AppText variant="label" tone={selected ? 'onNavy' : 'ink'} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export interface OneChoiceProps<V> extends FieldProps {
  options: readonly Choice<V>[];
  value: V | null | undefined;
  onChange: (value: V) => void;
}

/** Choose one. */
export function ChoiceChips<V>({ options, value, onChange, ...field }: OneChoiceProps<V>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

interface ManyProps<V> extends FieldProps {
  options: readonly Choice<V>[];
  value: readonly V[];
  onChange: (value: V[]) => void;
}

/** Choose any number. */
export function MultiChips<V>({ options, value, onChange, ...field }: ManyProps<V>): ReactElement {
  const toggle = (choice: V): void =>
    onChange(value.includes(choice) ? value.filter((kept) => kept !== choice) : [...value, choice]);
  return (
    <FieldFrame {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            icon={option.icon}
            selected={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg - 2,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.navy, borderColor: palette.navy },
  label: { flexShrink: 1 },
});
