import type { ReactElement } from 'react';
import { palette } from '@/constants/palette';
import { sizes } from '@/constants/space';
import type { SliderTrackProps } from './sliderTypes';

export function SliderTrack({ label, valueText, onChange, ...range }: SliderTrackProps): ReactElement {
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ width: '100%', height: sizes.touch, margin: 0, accentColor: palette.navy, cursor: 'pointer' }}
    />
  );
}
