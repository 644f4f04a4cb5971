import { zodResolver } from '@hookform/resolvers/zod';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { searchesApi, type SearchPreview } from '#domain/searches/api';
import {
  type CommuterInput,
  type Search,
  type SearchInput,
  searchInputSchema,
} from '#domain/searches/search';
import { goToTab } from '@/app/navigation/actions';
import type { CommuterErrors } from '@/components/searches/CommuterFields';
import { BLANK_SEARCH, inputOf, type SearchForm } from '@/components/searches/searchForm';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { CallError, call, showFailure } from '@/services/api';
import { useCreateSearch, useUpdateSearch } from '@/services/searches';
import { setCurrentSearchId } from '@/stores/currentSearch';
import { useSettled } from './useSettled';

const STEP_FIELDS = {
  city: ['city', 'placeId', 'widenKm'],
  home: ['rentMin', 'rentMax', 'bedroomsMin', 'propertyType', 'moveIn'],
  commutes: ['commuters'],
  nearby: ['facilityPrefs'],
  review: [],
} satisfies Record<string, (keyof SearchInput)[]>;

export type SetupStep = keyof typeof STEP_FIELDS;
export const SETUP_STEPS = Object.keys(STEP_FIELDS) as SetupStep[];

const stepHolding = (paths: string[]): SetupStep | undefined =>
  SETUP_STEPS.find((step) =>
    STEP_FIELDS[step].some((field) => paths.some((path) => path.split('.')[0] === field)),
  );

export interface SearchSetup {
  form: SearchForm;
  values: SearchInput;
  /** The city as the server knows it: "Leeds" for "leeds". */
  cityName: string;
  step: SetupStep;
  goTo: (step: SetupStep) => void;
  /** Once the review has been reached, each step leads straight back to it. */
  reviewed: boolean;
  next: () => Promise<void>;
  save: () => Promise<void>;
  busy: boolean;
  /** The count for what has been entered so far, while that is a valid search. */
  preview: SearchPreview | undefined;
  counting: boolean;
  /** Asks the server whether it can place a commute. */
  checkCommuter: (commuter: CommuterInput) => Promise<CommuterErrors>;
}

export function useSearchSetup(saved: Search | undefined): SearchSetup {
  const form = useForm({
    resolver: zodResolver(searchInputSchema),
    defaultValues: saved ? inputOf(saved) : BLANK_SEARCH,
  });
  const values = useWatch({ control: form.control }) as SearchInput;
  const [step, goTo] = useState<SetupStep>(saved ? 'review' : 'city');
  const [reviewed, setReviewed] = useState(!!saved);
  const [known, setKnown] = useState<{ typed: string; name: string }>();
  const [checking, setChecking] = useState(false);
  const release = useLeaveGuard(form.formState.isDirty);
  const create = useCreateSearch();
  const update = useUpdateSearch({ inlineErrors: true });

  // An error on one end of the budget is often put right at the other end.
  const { rentMin, rentMax } = values;
  useEffect(() => {
    const ends = ['rentMin', 'rentMax'] as const;
    if (ends.some((end) => form.getFieldState(end).invalid)) void form.trigger(ends);
  }, [form, rentMin, rentMax]);

  const count = (body: SearchInput): Promise<SearchPreview> =>
    call(searchesApi.preview, { query: { searchId: saved?.id }, body });
  const valid = searchInputSchema.safeParse(values).data ?? null;
  const settled = useSettled(valid);
  const preview = useQuery({
    queryKey: ['search preview', saved?.id, settled],
    queryFn: () => settled && count(settled),
    enabled: settled !== null,
    placeholderData: keepPreviousData,
  });

  /** What the server objects to. Any other failure is left for the save to report. */
  const objections = (body: SearchInput): Promise<Record<string, string>> =>
    count(body).then(
      ({ city }) => {
        setKnown({ typed: body.city, name: city });
        return {};
      },
      (error) => (error instanceof CallError ? error.fields : {}),
    );

  async function cityIsKnown(): Promise<boolean> {
    const { city, placeId } = form.getValues();
    if (placeId) return true;
    setChecking(true);
    const message = (await objections({ ...BLANK_SEARCH, city })).city;
    setChecking(false);
    if (message) form.setError('city', { message });
    return !message;
  }

  async function next(): Promise<void> {
    if (!(await form.trigger(STEP_FIELDS[step], { shouldFocus: true }))) return;
    if (step === 'city' && !(await cityIsKnown())) return;
    const following = reviewed ? 'review' : SETUP_STEPS[SETUP_STEPS.indexOf(step) + 1];
    setReviewed(following === 'review');
    goTo(following);
  }

  async function submit(body: SearchInput): Promise<void> {
    try {
      const search = await (saved
        ? update.mutateAsync({ params: { id: saved.id }, body })
        : create.mutateAsync({ body }));
      release();
      setCurrentSearchId(search.id);
      goToTab('Results');
    } catch (error) {
      showFailure(form, error);
      goTo(stepHolding(Object.keys(error instanceof CallError ? error.fields : {})) ?? step);
    }
  }

  return {
    form,
    values,
    cityName: known?.typed === values.city ? known.name : values.city,
    step,
    goTo,
    reviewed,
    next,
    save: form.handleSubmit(submit, (errors) => goTo(stepHolding(Object.keys(errors)) ?? step)),
    busy: checking || form.formState.isSubmitting,
    preview: (valid && preview.data) || undefined,
    counting: !!valid && (preview.isFetching || JSON.stringify(valid) !== JSON.stringify(settled)),
    async checkCommuter(commuter) {
      if (commuter.destLat !== undefined) return {};
      const { city, placeId } = form.getValues();
      const fields = await objections({ ...BLANK_SEARCH, city, placeId, commuters: [commuter] });
      const message = fields['commuters.0.destAddress'];
      return message ? { destAddress: message } : {};
    },
  };
}
