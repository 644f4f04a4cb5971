import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { grouped } from '#domain/words';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { typeScale } from '@/constants/typeScale';
import { AppText } from './AppText';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange'> {
  icon?: IconName;
  prefix?: string;
  /** An IconButton at the end of the box. */
  trailing?: ReactNode;
  /** Shows "12 / 1,000" beside the label. Unlike `maxLength`, it never cuts pasted text. */
  countTo?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  prefix,
  trailing,
  countTo,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const count = countTo && input.value ? [input.value.length, countTo].map(grouped).join(' / ') : undefined;
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} aside={count}>
      <View
        style={[
          fieldBox.rest,
          focused && fieldBox.focused,
          !!error && fieldBox.invalid,
          input.editable === false && fieldBox.locked,
          !!trailing && styles.withTrailing,
        ]}
      >
        {icon && <Icon name={icon} size={18} colour={palette.quiet} />}
        {!!prefix && (
          <AppText tone="quiet" aria-hidden>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={palette.quiet}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: typeScale.body.fontSize,
    color: palette.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  withTrailing: { paddingRight: 0 },
});
