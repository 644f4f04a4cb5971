import type { ReactElement } from 'react';
import { RESULT_SORTS, type ResultSort } from '#domain/matching/filters';
import { ChoiceChips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { resultWords, sortWords } from '@/constants/resultWords';

const SORTS = RESULT_SORTS.map((value) => ({ value, label: sortWords[value] }));

export function SortSheet({
  sort,
  onChoose,
  onClose,
}: {
  sort: ResultSort;
  onChoose: (sort: ResultSort) => void;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title={resultWords.sort} onClose={onClose}>
      <ChoiceChips label={resultWords.sort} hideLabel options={SORTS} value={sort} onChange={onChoose} />
    </Sheet>
  );
}
