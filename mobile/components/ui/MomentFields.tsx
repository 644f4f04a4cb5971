import type { ReactElement } from 'react';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './momentTypes';

export type MomentFieldProps = FieldProps & Omit<MomentInputProps, 'kind' | 'invalid'>;

function MomentField({
  kind,
  value,
  onChange,
  min,
  max,
  ...field
}: MomentFieldProps & Pick<MomentInputProps, 'kind'>): ReactElement {
  return (
    <FieldFrame {...field}>
      <MomentInput
        kind={kind}
        label={field.label}
        value={value}
        onChange={onChange}
        min={min}
        max={max}
        invalid={!!field.error}
      />
    </FieldFrame>
  );
}

/** Holds `YYYY-MM-DD`. */
export const DayField = (props: MomentFieldProps): ReactElement => <MomentField {...props} kind="date" />;

/** Holds `HH:mm`, in no particular zone. */
export const ClockField = (props: Omit<MomentFieldProps, 'min' | 'max'>): ReactElement => (
  <MomentField {...props} kind="time" />
);
