import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { ChoiceChips, type OneChoiceProps } from './Chips';
import { Counter, type CounterProps } from './Counter';
import { DayField, type MomentFieldProps } from './MomentFields';
import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';
import { SwitchRow, type ToggleProps } from './Toggles';

/** A control's props, with its value and error taken from a react-hook-form field. */
type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormText<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<TextFieldProps, V, O>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormMoney<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<MoneyFieldProps, V, O>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <MoneyField
      {...rest}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoice<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<OneChoiceProps<unknown>, V, O>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceChips {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormCounter<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<CounterProps, V, O>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Counter {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormDay<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<MomentFieldProps, V, O>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayField {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormSwitch<V extends FieldValues, O>({
  control,
  name,
  ...rest
}: Bound<ToggleProps, V, O>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow {...rest} value={!!field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
