import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Captioned } from './Captioned';
import { FieldError, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

export interface CounterProps extends Omit<FieldProps, 'hideLabel'> {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

/** A small number with minus and plus buttons, named "Decrease …" and "Increase …". */
export function Counter({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: CounterProps): ReactElement {
  return (
    <Column gap="xs">
      <Row>
        <Captioned caption={hint}>
          <AppText variant="label">{label}</AppText>
        </Captioned>
        <IconButton
          icon="minus"
          variant="soft"
          repeats
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText variant="strong" centred aria-live="polite" style={styles.value}>
          {format(value)}
        </AppText>
        <IconButton
          icon="plus"
          variant="soft"
          repeats
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 52 } });
