import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { monthlyFromWeekly } from '#domain/listings/listing';
import { FormDay, FormMoney } from '@/components/ui/FormFields';
import { MoneyField } from '@/components/ui/MoneyField';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { listingEditorWords as words } from '@/constants/listingWords';
import type { ListingEditor } from '@/hooks/listings/useListingEditor';

const PERIODS = [
  { value: false, label: words.month },
  { value: true, label: words.week },
];

export function TermsStep({ editor: { form } }: { editor: ListingEditor }): ReactElement {
  const { control } = form;
  const { field: monthly, fieldState } = useController({ control, name: 'rentPcm' });
  const [typed, setTyped] = useState<{ pounds: number | null; weekly: boolean }>({
    pounds: monthly.value,
    weekly: false,
  });

  function changeRent(pounds: number | null, weekly: boolean): void {
    setTyped({ pounds, weekly });
    monthly.onChange(weekly && pounds ? monthlyFromWeekly(pounds) : pounds);
  }

  return (
    <Panel>
      <Segments
        label={words.period}
        options={PERIODS}
        value={typed.weekly}
        onChange={(weekly) => changeRent(typed.pounds, weekly)}
      />
      <MoneyField
        label={words.rent}
        value={typed.pounds}
        onChange={(pounds) => changeRent(pounds, typed.weekly)}
        hint={typed.weekly && typed.pounds ? words.weeklyAs(monthly.value) : undefined}
        error={fieldState.error?.message}
      />
      <FormMoney control={control} name="deposit" label={words.deposit} />
      <FormDay control={control} name="availableFrom" label={words.availableFrom} />
    </Panel>
  );
}
