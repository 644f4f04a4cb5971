import { useState } from 'react';
import { type ResultFiltersInput, resultFiltersSchema } from '#domain/matching/filters';
import { RENTS_OUT_OF_ORDER } from '#domain/searches/search';
import { useFirstResults } from '@/services/results';
import { fieldErrors } from '@/utils/fieldErrors';
import { useSettled } from './useSettled';

interface FilterDraft {
  draft: ResultFiltersInput;
  setDraft: (filters: ResultFiltersInput) => void;
  change: (some: ResultFiltersInput) => void;
  errors: Partial<Record<keyof ResultFiltersInput, string>>;
  valid: boolean;
  /** How many homes the draft lets through, once known. */
  total: number | undefined;
}

/** Filters as they are being chosen, with a live count. */
export function useFilterDraft(searchId: string, applied: ResultFiltersInput, counted: boolean): FilterDraft {
  const [draft, setDraft] = useState(applied);
  const errors = fieldErrors(resultFiltersSchema.safeParse(draft).error);
  if ((draft.rentMin ?? 0) > (draft.rentMax ?? Infinity)) errors.rentMin = RENTS_OUT_OF_ORDER;
  const valid = Object.keys(errors).length === 0;

  const settled = useSettled(valid && counted ? draft : null);
  const count = useFirstResults(searchId, 1, settled);
  const current = JSON.stringify(settled) === JSON.stringify(draft) && !count.isPlaceholderData;

  return {
    draft,
    setDraft,
    change: (some) => setDraft((last) => ({ ...last, ...some })),
    errors,
    valid,
    total: current ? count.data?.total : undefined,
  };
}
