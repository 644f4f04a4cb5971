import type { ReactElement } from 'react';
import { FEE_KINDS, FEE_NAMES, MAX_FEES, type Fee } from '#domain/lease/terms';
import { Chip } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { MoneyField } from '@/components/ui/MoneyField';
import { Row } from '@/components/ui/Stack';
import { TickBox } from '@/components/ui/Toggles';
import { leaseEditorWords } from '@/constants/leaseWords';
import type { FieldErrors } from '@/utils/fieldErrors';

interface Props {
  /** Undefined when the fees are not known, and empty when there are none. */
  value: Fee[] | undefined;
  onChange: (fees: Fee[] | undefined) => void;
  errors: FieldErrors;
}

export function FeesInput({ value, onChange, errors }: Props): ReactElement {
  const fees = value ?? [];
  const addable = FEE_KINDS.filter((kind) => kind === 'other' || !fees.some((fee) => fee.kind === kind));
  const remove = (index: number): void =>
    onChange(fees.length > 1 ? fees.filter((_, at) => at !== index) : undefined);
  return (
    <>
      {fees.length === 0 && (
        <TickBox
          label={leaseEditorWords.noFees}
          value={!!value}
          onChange={(none) => onChange(none ? [] : undefined)}
        />
      )}
      {fees.map(({ kind, amountPence }, index) => (
        <MoneyField
          key={`${kind}${index}`}
          unit="pence"
          label={FEE_NAMES[kind]}
          value={amountPence}
          error={errors[`terms.fees.${index}.amountPence`]}
          onChange={(typed) =>
            onChange(fees.map((fee, at) => (at === index ? { kind, amountPence: typed ?? NaN } : fee)))
          }
          trailing={
            <IconButton
              icon="x"
              label={leaseEditorWords.removeFee(FEE_NAMES[kind])}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fees.length < MAX_FEES && (
        <FieldFrame label={leaseEditorWords.addFee}>
          <Row wrap>
            {addable.map((kind) => (
              <Chip
                key={kind}
                icon="plus"
                label={FEE_NAMES[kind].replace(' fee', '')}
                onPress={() => onChange([...fees, { kind, amountPence: NaN }])}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </>
  );
}
