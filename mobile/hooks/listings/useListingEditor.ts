import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { deskApi } from '#domain/concierge/desk';
import { listingsApi, type HomeDetail } from '#domain/listings/api';
import { listingFactsSchema, PHOTO_NEEDED, tidyPostcode, type Listing } from '#domain/listings/listing';
import { photoSchema } from '#domain/listings/photos';
import type { PostcodeLookup } from '#domain/places/api';
import { ukDay } from '#domain/time';
import { useStack } from '@/app/navigation/actions';
import { announce } from '@/components/ui/toasts';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { listingEditorWords as words, stockWords } from '@/constants/listingWords';
import { CallError, showFailure } from '@/services/api';
import { useAddFoundHome, useListingWrite } from '@/services/listings/stock';
import { usePostcodeLookup } from '@/services/places';

const formSchema = listingFactsSchema.extend({
  photos: z.array(photoSchema),
  reason: deskApi.addFoundHome.body.shape.reason,
});
export type ListingValues = z.output<typeof formSchema>;

const STEP_FIELDS = {
  where: ['address', 'postcode', 'lat', 'lon'],
  home: ['type', 'bedrooms', 'bathrooms', 'furnished', 'councilTaxBand', 'energyRating'],
  terms: ['rentPcm', 'deposit', 'availableFrom'],
  photos: ['photos', 'description', 'features'],
  review: ['reason'],
} satisfies Record<string, (keyof ListingValues)[]>;
export type ListingStep = keyof typeof STEP_FIELDS;
export const LISTING_STEPS = Object.keys(STEP_FIELDS) as ListingStep[];

const blankListing = (): ListingValues => ({
  ...{ address: '', postcode: '', lat: null, lon: null, rentPcm: NaN, deposit: NaN, availableFrom: ukDay() },
  ...{ type: 'flat', bedrooms: 1, bathrooms: 1, furnished: false, councilTaxBand: null, energyRating: null },
  ...{ description: '', features: [], photos: [], reason: '' },
});

export interface ListingEditor {
  form: UseFormReturn<ListingValues>;
  values: ListingValues;
  /** Only one tribe will see the home. */
  isPrivate: boolean;
  /** Where the typed postcode is, once it is whole and the server has said. */
  located: PostcodeLookup | undefined;
  step: ListingStep;
  goTo: (step: ListingStep) => void;
  /** Once the review has been reached, each step leads straight back to it. */
  reviewed: boolean;
  next: () => Promise<void>;
  /** Without a status, a saved listing keeps the one that it has. */
  save: (status?: 'draft' | 'live') => Promise<void>;
  setUploading: (uploading: boolean) => void;
}

export function useListingEditor(
  saved: HomeDetail | undefined,
  privateSearchId: string | undefined,
): ListingEditor {
  const stack = useStack();
  const form = useForm<ListingValues>({
    resolver: zodResolver(formSchema),
    defaultValues: saved ? formSchema.parse(saved) : blankListing(),
  });
  const values = useWatch({ control: form.control }) as ListingValues;
  const [step, setStep] = useState<ListingStep>(saved ? 'review' : 'where');
  const [reviewed, setReviewed] = useState(!!saved);
  const [uploading, setUploading] = useState(false);
  const release = useLeaveGuard(form.formState.isDirty);
  const lookup = usePostcodeLookup(tidyPostcode(values.postcode));
  const create = useListingWrite(listingsApi.create, { inlineErrors: true });
  const update = useListingWrite(listingsApi.update, { inlineErrors: true });
  const addFound = useAddFoundHome();
  const isPrivate = !!(saved?.privateSearchId ?? privateSearchId);

  function photosAreIn(): boolean {
    if (uploading) form.setError('photos', { message: words.uploading });
    return !uploading;
  }

  const goTo = (target: ListingStep): unknown => photosAreIn() && setStep(target);

  function showStepOf(paths: string[]): void {
    const fields = paths.map((path) => path.split('.')[0]);
    setStep(LISTING_STEPS.find((each) => STEP_FIELDS[each].some((field) => fields.includes(field))) ?? step);
  }

  async function isPlaced(): Promise<boolean> {
    if (values.lat != null || (lookup.data ?? (await lookup.refetch()).data)?.exact) return true;
    form.setError('lat', { message: words.pinMissing });
    return false;
  }

  async function next(): Promise<void> {
    if (!(await form.trigger(STEP_FIELDS[step], { shouldFocus: true })) || !photosAreIn()) return;
    if (step === 'where' && !(await isPlaced())) return;
    const following = reviewed ? 'review' : LISTING_STEPS[LISTING_STEPS.indexOf(step) + 1];
    setReviewed(following === 'review');
    setStep(following);
  }

  function send({ photos, reason, ...facts }: ListingValues, status?: 'draft' | 'live'): Promise<Listing> {
    const body = { ...facts, photoIds: photos.map(({ id }) => id) };
    if (saved) return update.mutateAsync({ params: { id: saved.id }, body: { ...body, status } });
    if (privateSearchId)
      return addFound.mutateAsync({ params: { id: privateSearchId }, body: { ...body, reason } });
    return create.mutateAsync({ body: { ...body, status: status ?? 'draft' } });
  }

  function confirm({ id }: Listing, status?: 'draft' | 'live'): void {
    const action = { label: words.addSlots, onPress: () => stack.navigate('SlotEditor', { propertyId: id }) };
    if (status === 'live') announce(stockWords.moves.live.done, { action });
    else announce(saved ? words.saved : privateSearchId ? words.proposed : words.draftSaved);
  }

  async function submit(checked: ListingValues, status?: 'draft' | 'live'): Promise<void> {
    if (!photosAreIn()) return;
    if ((status ?? saved?.status) === 'live' && !isPrivate && checked.photos.length === 0) {
      form.setError('photos', { message: PHOTO_NEEDED });
      return setStep('photos');
    }
    try {
      confirm(await send(checked, status), status);
      release();
      stack.goBack();
    } catch (error) {
      showFailure(form, error);
      showStepOf(Object.keys(error instanceof CallError ? error.fields : {}));
    }
  }

  return {
    ...{ form, values, isPrivate, step, goTo, reviewed, next, setUploading },
    located: lookup.data,
    save: (status) =>
      form.handleSubmit(
        (checked) => submit(checked, status),
        (errors) => showStepOf(Object.keys(errors)),
      )(),
  };
}
