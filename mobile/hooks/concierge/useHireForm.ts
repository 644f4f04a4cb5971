import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { hiringApi } from '#domain/concierge/api';
import { briefSchema, EMPTY_BRIEF, type ConciergePackage } from '#domain/concierge/request';
import { SEARCH_LIMITS, searchFieldsSchema, type Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { showFailure } from '@/services/api';
import { keepRequest, useRequestChange, type NamedCity } from '@/services/concierge';
import { useCreateSearch } from '@/services/searches';

export const NEW_SEARCH = 'new';

const newSearchSchema = searchFieldsSchema.pick({ rentMax: true, bedroomsMin: true });

const hireSchema = z
  .object({
    brief: briefSchema,
    searchId: z.string(),
    rentMax: z.custom<number | null>(),
    bedroomsMin: z.number(),
  })
  .superRefine((values, check) => {
    if (values.searchId !== NEW_SEARCH) return;
    for (const { path, message } of newSearchSchema.safeParse(values).error?.issues ?? [])
      check.addIssue({ code: 'custom', path, message });
  });
export type HireValues = z.output<typeof hireSchema>;

interface HireForm {
  form: UseFormReturn<HireValues>;
  submit: () => Promise<void>;
}

/** Writes the brief, makes the search if there is none to pick, and opens the payment. */
export function useHireForm(
  place: NamedCity,
  chosen: ConciergePackage,
  suggested: Search | undefined,
): HireForm {
  const stack = useStack();
  const form = useForm<HireValues>({
    resolver: zodResolver(hireSchema),
    defaultValues: {
      brief: { ...EMPTY_BRIEF, moveBy: suggested?.moveIn ?? null },
      searchId: suggested?.id ?? NEW_SEARCH,
      rentMax: null,
      bedroomsMin: 1,
    },
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const createSearch = useCreateSearch();
  const hire = useRequestChange(hiringApi.create, { inlineErrors: true, onSuccess: keepRequest });

  async function searchFor(values: HireValues): Promise<string> {
    if (values.searchId !== NEW_SEARCH) return values.searchId;
    const { id } = await createSearch.mutateAsync({
      body: {
        ...place,
        ...newSearchSchema.parse(values),
        rentMin: SEARCH_LIMITS.rent.min,
        propertyType: 'any',
        moveIn: values.brief.moveBy,
        commuters: [],
        facilityPrefs: [],
      },
    });
    // If the next call fails, trying again must not make a second search.
    form.setValue('searchId', id);
    return id;
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      const body = { ...place, package: chosen, brief: values.brief, searchId: await searchFor(values) };
      const { id } = await hire.mutateAsync({ body });
      release();
      stack.replace('ConciergePayment', { requestId: id });
    } catch (error) {
      showFailure(form, error);
    }
  });
  return { form, submit };
}
