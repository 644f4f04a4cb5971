import { type ReactElement, useState } from 'react';
import { formatPence, parsePence } from '#domain/money';
import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** Null while empty, and NaN while the text is not an amount, which a number schema refuses. */
  value: number | null | undefined;
  onChange: (value: number | null) => void;
  /** The unit of `value`. People always type pounds. */
  unit?: 'pounds' | 'pence';
}

export function MoneyField({
  value = null,
  onChange,
  unit = 'pounds',
  ...field
}: MoneyFieldProps): ReactElement {
  const pencePerUnit = unit === 'pounds' ? 100 : 1;
  const [typed, setTyped] = useState<{ text: string; amount: number | null }>();
  const formatted =
    value === null || Number.isNaN(value)
      ? ''
      : formatPence(Math.round(value * pencePerUnit)).replace('£', '');

  const change = (text: string): void => {
    const amount = text.trim() ? (parsePence(text) ?? NaN) / pencePerUnit : null;
    setTyped({ text, amount });
    onChange(amount);
  };

  // What was typed stays as typed, until the value is changed from outside.
  const text = typed && Object.is(typed.amount, value) ? typed.text : formatted;
  return <TextField prefix="£" inputMode="decimal" {...field} value={text} onChangeText={change} />;
}
