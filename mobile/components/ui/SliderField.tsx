import type { ReactElement } from 'react';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SliderTrack } from './SliderTrack';
import type { SliderTrackProps } from './sliderTypes';

interface Props extends FieldProps, Omit<SliderTrackProps, 'valueText' | 'step'> {
  step?: number;
  format?: (value: number) => string;
}

export function SliderField({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  ...field
}: Props): ReactElement {
  return (
    <FieldFrame {...field} aside={format(value)}>
      <SliderTrack
        label={field.label}
        value={value}
        valueText={format(value)}
        onChange={onChange}
        min={min}
        max={max}
        step={step}
      />
    </FieldFrame>
  );
}
