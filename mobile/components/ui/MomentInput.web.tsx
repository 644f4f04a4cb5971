import { type CSSProperties, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/palette';
import { sizes } from '@/constants/space';
import { browserFont, typeScale } from '@/constants/typeScale';
import { fieldBox } from './FieldFrame';
import type { MomentInputProps } from './momentTypes';

export function MomentInput({
  kind,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: MomentInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldBox.rest, focused && fieldBox.focused, invalid && fieldBox.invalid]}>
      <input
        type={kind}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={input}
      />
    </View>
  );
}

const input: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: palette.ink,
  font: `${typeScale.body.fontSize}px ${browserFont}`,
};
