import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { cityRequestInputSchema, hiringApi } from '#domain/concierge/api';
import { showFailure } from '@/services/api';
import { useCityChange, type NamedCity } from '@/services/concierge';

type CityRequestValues = z.input<typeof cityRequestInputSchema>;

interface CityRequestForm {
  form: UseFormReturn<CityRequestValues>;
  submit: () => Promise<void>;
  busy: boolean;
  /** The city that has just been asked for. */
  savedCity: string | undefined;
}

export function useCityRequestForm(place: Partial<NamedCity>): CityRequestForm {
  const form = useForm<CityRequestValues>({
    resolver: zodResolver(cityRequestInputSchema),
    defaultValues: { city: place.city ?? '', placeId: place.placeId, note: '' },
  });
  const send = useCityChange(hiringApi.requestCity, { inlineErrors: true });
  return {
    form,
    busy: send.isPending,
    savedCity: send.data?.city,
    submit: form.handleSubmit((body) =>
      send.mutate({ body }, { onError: (error) => showFailure(form, error) }),
    ),
  };
}
