import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SEARCH_LIMITS, WANTED_TYPES } from '#domain/searches/search';
import { FormChoice, FormCounter, FormMoney } from '@/components/ui/FormFields';
import { SliderField } from '@/components/ui/SliderField';
import { Column, Row } from '@/components/ui/Stack';
import { searchWords, setupWords, typeWords } from '@/constants/searchWords';
import type { SearchControl } from './searchForm';

const TYPES = WANTED_TYPES.map((value) => ({ value, label: typeWords[value] }));

/** Rent, bedrooms and type. */
export function WantedFields({ control }: { control: SearchControl }): ReactElement {
  return (
    <Column gap="margin">
      <Row gap="md" align="flex-start">
        {(['rentMin', 'rentMax'] as const).map((end) => (
          <Column key={end} grow>
            <FormMoney
              control={control}
              name={end}
              label={setupWords[end]}
              hint={setupWords.rentHint}
              selectTextOnFocus
            />
          </Column>
        ))}
      </Row>
      <FormCounter
        control={control}
        name="bedroomsMin"
        label={setupWords.bedrooms}
        hint={setupWords.bedroomsHint}
        min={0}
        max={SEARCH_LIMITS.bedrooms}
        format={searchWords.atLeast}
      />
      <FormChoice control={control} name="propertyType" label={setupWords.type} options={TYPES} />
    </Column>
  );
}

export function WidenField({ control }: { control: SearchControl }): ReactElement {
  const { field } = useController({ control, name: 'widenKm' });
  return (
    <SliderField
      label={setupWords.widen}
      min={0}
      max={SEARCH_LIMITS.widenKm}
      value={field.value ?? 0}
      onChange={field.onChange}
      format={setupWords.widenValue}
    />
  );
}
