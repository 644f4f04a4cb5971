import { type ReactElement, useEffect, useState } from 'react';
import { MAX_PAGE_SIZE } from '#domain/fields';
import { ChoiceChips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { filterWords } from '@/constants/resultWords';
import { useAreas } from '@/services/results';

const OFFERED = 6;

interface Props {
  searchId: string;
  value: string | undefined;
  onChange: (area: string | undefined) => void;
}

/** Offers the best areas that have homes, and finds the others by name. */
export function AreaFilter({ searchId, value, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = useAreas(searchId, MAX_PAGE_SIZE);
  const wanted = typed.trim().toLowerCase();
  const found = items
    .filter(({ name, homes }) => homes > 0 && name.toLowerCase().includes(wanted))
    .map(({ name }) => name);

  const needsMore = found.length < OFFERED && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage, items.length]);

  const names = [...new Set([...found.slice(0, OFFERED), ...(value ? [value] : [])])];
  return (
    <Column gap="sm">
      <TextField
        label={filterWords.area}
        icon="search"
        placeholder={filterWords.findArea}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        hint={wanted && found.length === 0 && !hasNextPage && !isFetching ? filterWords.noArea : undefined}
      />
      <ChoiceChips
        label={filterWords.findArea}
        hideLabel
        options={[
          { value: undefined, label: filterWords.any },
          ...names.map((name) => ({ value: name, label: name })),
        ]}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
