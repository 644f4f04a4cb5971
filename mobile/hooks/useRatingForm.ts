import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { photoSchema } from '#domain/listings/photos';
import { ratingInputSchema, type Rating, type RatingStage } from '#domain/tribes/rating';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import { ratingBy } from '#domain/tribes/verdict';
import { askToConfirm, askToDiscard } from '@/components/ui/confirm';
import { announce } from '@/components/ui/toasts';
import { ratingWords } from '@/constants/shortlistWords';
import { showFailure } from '@/services/api';
import { onConnectionChange } from '@/services/offline/connection';
import { useDeleteRating, useSaveRating } from '@/services/shortlist';
import { useAccount } from '@/stores/session';

const formSchema = ratingInputSchema
  .pick({ stage: true, stars: true, comment: true })
  .extend({ photos: z.array(photoSchema) });
type Values = z.input<typeof formSchema>;

interface RatingForm {
  form: UseFormReturn<Values>;
  stage: RatingStage;
  /** The person's saved rating at this stage. */
  saved: Rating | undefined;
  busy: boolean;
  changeStage: (stage: RatingStage) => Promise<void>;
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

export function useRatingForm(item: ShortlistItem, firstStage: RatingStage, onDone: () => void): RatingForm {
  const me = useAccount().id;
  const savedAt = (stage: RatingStage): Rating | undefined => ratingBy(item.ratings, me, stage);
  const valuesAt = (stage: RatingStage): Values => {
    const { stars = 0, comment = '', photos = [] } = savedAt(stage) ?? {};
    return { stage, stars, comment, photos };
  };
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: valuesAt(firstStage) });
  const stage = useWatch({ control: form.control, name: 'stage' });
  const { isDirty, isSubmitting } = form.formState;
  const saved = savedAt(stage);
  const saving = useSaveRating({ inlineErrors: true });
  const deleting = useDeleteRating({ inlineErrors: true });

  // "You're offline" must not outlast being offline.
  useEffect(() => onConnectionChange((online) => online && form.clearErrors('root')), [form]);

  const finish = (write: Promise<unknown>, message: string): Promise<void> =>
    write.then(
      () => {
        announce(message);
        onDone();
      },
      (error: unknown) => showFailure(form, error),
    );

  return {
    form,
    stage,
    saved,
    busy: isSubmitting || deleting.isPending,
    async changeStage(next) {
      if (next === stage) return;
      // A first draft follows to the other stage. A saved rating is never overwritten by one.
      if (isDirty && !saved && !savedAt(next)) form.setValue('stage', next);
      else if (!isDirty || (await askToDiscard())) form.reset(valuesAt(next));
    },
    save: form.handleSubmit(({ photos, ...rating }) => {
      const body = { ...rating, shortlistItemId: item.id, photoIds: photos.map(({ id }) => id) };
      return finish(saving.mutateAsync({ body }), ratingWords.saved);
    }),
    async remove() {
      if (saved && (await askToConfirm(ratingWords.removePrompt)))
        await finish(deleting.mutateAsync({ params: { id: saved.id } }), ratingWords.removed);
    },
  };
}
