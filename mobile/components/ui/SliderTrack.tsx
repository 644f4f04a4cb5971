import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/palette';
import { sizes } from '@/constants/space';
import type { SliderTrackProps } from './sliderTypes';

export function SliderTrack({
  label,
  value,
  valueText,
  onChange,
  min,
  max,
  step,
}: SliderTrackProps): ReactElement {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      onValueChange={onChange}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={palette.gold}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.navy}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touch } });
