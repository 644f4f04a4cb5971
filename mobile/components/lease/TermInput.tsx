import { useState, type ReactElement } from 'react';
import type { LeaseTerms, Period } from '#domain/lease/terms';
import { ChoiceChips } from '@/components/ui/Chips';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { DayField } from '@/components/ui/MomentFields';
import { MoneyField } from '@/components/ui/MoneyField';
import { Segments } from '@/components/ui/Segments';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { leaseEditorWords, leaseWords, periodUnitWords, type TermField } from '@/constants/leaseWords';
import type { LeaseEditor } from '@/hooks/useLeaseDraft';
import { FeesInput } from './FeesInput';

interface Optional<T> extends FieldProps {
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

/** Gives NaN while the text is not a number, which the schema refuses. */
function NumberInput({ value, onChange, ...field }: Optional<number>): ReactElement {
  const [text, setText] = useState(value === undefined || Number.isNaN(value) ? '' : String(value));
  return (
    <TextField
      {...field}
      inputMode="decimal"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onChange(typed.trim() ? Number(typed.replace(',', '.')) : undefined);
      }}
    />
  );
}

function PeriodInput({
  value,
  onChange,
  units,
  ...field
}: Optional<Period> & { units: Period['unit'][] }): ReactElement {
  const [unit, setUnit] = useState(value?.unit ?? units[0]);
  return (
    <Column gap="sm">
      <NumberInput
        {...field}
        value={value?.count}
        onChange={(count) => onChange(count === undefined ? undefined : { count, unit })}
      />
      <Segments
        hideLabel
        label={leaseEditorWords.unit(field.label)}
        options={units.map((each) => ({ value: each, label: periodUnitWords[each] }))}
        value={unit}
        onChange={(chosen) => {
          setUnit(chosen);
          if (value) onChange({ ...value, unit: chosen });
        }}
      />
    </Column>
  );
}

const NOT_GIVEN = { value: undefined, label: leaseWords.notGiven };
const YES_OR_NO = [{ value: true, label: leaseWords.yes }, { value: false, label: leaseWords.no }, NOT_GIVEN];

/** The control for one term of a lease. */
export function TermInput({
  field,
  editor: { values, change, errors },
}: {
  field: TermField;
  editor: LeaseEditor;
}): ReactElement {
  const { name, label, hint } = field;
  const frame = { label, hint, error: errors[`terms.${name}`] ?? errors[`terms.${name}.count`] };
  // Each kind of field is listed only for terms of its own type.
  const value = values.terms[name] as never;
  const onChange = (typed: LeaseTerms[typeof name] | null): void =>
    change({ terms: { ...values.terms, [name]: typed ?? undefined } });
  const bound = { ...frame, value, onChange };

  switch (field.kind) {
    case 'money':
      return <MoneyField {...bound} unit="pence" />;
    case 'number':
      return <NumberInput {...bound} />;
    case 'day':
      return <DayField {...bound} />;
    case 'period':
      return <PeriodInput {...bound} units={field.units} />;
    case 'yesNo':
      return <Segments<boolean | undefined> {...bound} options={YES_OR_NO} />;
    case 'fees':
      return <FeesInput value={value} onChange={onChange} errors={errors} />;
    case 'choice': {
      const options = Object.entries(field.choices).map(([choice, text]) => ({ value: choice, label: text }));
      return (
        <ChoiceChips<string | undefined>
          {...bound}
          options={name === 'tenancyKind' ? options : [...options, NOT_GIVEN]}
        />
      );
    }
  }
}
