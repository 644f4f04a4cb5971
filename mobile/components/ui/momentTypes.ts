export interface MomentInputProps {
  kind: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, in no particular zone. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** The earliest and latest day on offer. */
  min?: string;
  max?: string;
  invalid?: boolean;
}
