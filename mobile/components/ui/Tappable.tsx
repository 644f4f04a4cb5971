import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './secondTap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Every tap counts, as on a stepper. Otherwise a double tap is one press. */
  repeats?: boolean;
}

/** The base of every control: a button unless `role` says otherwise, dimmed while pressed or disabled. */
export function Tappable({ style, disabled, repeats, onPress, ...rest }: TappableProps): ReactElement {
  // Browsers press only buttons with the space bar, but people expect it of tick boxes, radios and switches too.
  const onKeyDown = (event: GestureResponderEvent & { key: string }): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.(event);
  };
  const takesSpace = Platform.OS === 'web' && ['checkbox', 'radio', 'switch'].includes(rest.role ?? '');

  return (
    <Pressable
      role="button"
      {...rest}
      {...(takesSpace && ({ onKeyDown } as object))}
      disabled={disabled}
      onPress={(event) => (repeats || !isSecondTap(event)) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
