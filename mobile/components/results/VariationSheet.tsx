import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { type Search, SEARCH_LIMITS, searchInputSchema, type SearchPatch } from '#domain/searches/search';
import { inputOf } from '@/components/searches/searchForm';
import { WantedFields, WidenField } from '@/components/searches/WantedFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { SliderField } from '@/components/ui/SliderField';
import { variationWords } from '@/constants/resultWords';
import { searchWords } from '@/constants/searchWords';

interface Props {
  /** With any variation so far already applied. */
  search: Search;
  onTry: (variation: SearchPatch) => void;
  onClose: () => void;
}

export function VariationSheet({ search, onTry, onClose }: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(searchInputSchema),
    defaultValues: inputOf(search),
  });
  return (
    <Sheet
      title={variationWords.title}
      subtitle={variationWords.subtitle}
      onClose={onClose}
      footer={<ActionButton label={variationWords.apply} onPress={handleSubmit((values) => onTry(values))} />}
    >
      <WantedFields control={control} />
      {search.commuters.map(({ id, label }, index) => (
        <Controller
          key={id}
          control={control}
          name={`commuters.${index}.maxMinutes`}
          render={({ field }) => (
            <SliderField
              {...SEARCH_LIMITS.minutes}
              label={variationWords.limitOf(label)}
              value={field.value}
              onChange={field.onChange}
              format={searchWords.minutes}
            />
          )}
        />
      ))}
      <WidenField control={control} />
    </Sheet>
  );
}
