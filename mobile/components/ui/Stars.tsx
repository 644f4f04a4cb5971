import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '#domain/words';
import { palette } from '@/constants/palette';
import { sizes } from '@/constants/space';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SolidIcon } from './SolidIcon';
import { Row } from './Stack';
import { Tappable } from './Tappable';

const STARS = [1, 2, 3, 4, 5];

/** Shows a rating, or an average with a part-filled star. */
export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactElement {
  return (
    <Row gap="none" accessible role="img" aria-label={`${Number(value.toFixed(1))} out of 5 stars`}>
      {STARS.map((star) => (
        <View key={star}>
          <SolidIcon name="star" size={size} fill={palette.outline} />
          <View style={[styles.filled, { width: size * Math.min(1, Math.max(0, value - star + 1)) }]}>
            <View style={{ width: size }}>
              <SolidIcon name="star" size={size} fill={palette.gold} />
            </View>
          </View>
        </View>
      ))}
    </Row>
  );
}

interface StarsInputProps extends FieldProps {
  value: number | null | undefined;
  onChange: (stars: number) => void;
}

/** Five radio buttons, named "1 star" to "5 stars". */
export function StarsInput({ value, onChange, ...field }: StarsInputProps): ReactElement {
  return (
    <FieldFrame {...field}>
      <Row gap="xs" role="radiogroup" aria-label={field.label}>
        {STARS.map((star) => {
          const lit = star <= (value ?? 0);
          return (
            <Tappable
              key={star}
              role="radio"
              aria-label={countOf(star, 'star')}
              aria-checked={star === value}
              onPress={() => onChange(star)}
              style={styles.target}
            >
              <SolidIcon
                name="star"
                size={38}
                fill={lit ? palette.gold : palette.surface}
                stroke={lit ? palette.gold : palette.control}
              />
            </Tappable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  filled: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
  target: { width: sizes.control, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
