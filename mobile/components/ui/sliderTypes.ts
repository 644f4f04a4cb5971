export interface SliderTrackProps {
  label: string;
  value: number;
  /** The value in words, such as "30 min". */
  valueText: string;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step: number;
}
