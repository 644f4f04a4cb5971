import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { homeLabel } from '#domain/listings/home';
import { MAX_COMMENT_LENGTH, MAX_RATING_PHOTOS, RATING_STAGES } from '#domain/tribes/rating';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import type { Tribe } from '#domain/tribes/tribe';
import { stageToRate } from '#domain/tribes/verdict';
import { PhotoPicker } from '@/components/photos/PhotoPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { StarsInput } from '@/components/ui/Stars';
import { TextLink } from '@/components/ui/TextLink';
import { ratingWords, stageWords } from '@/constants/shortlistWords';
import { useRatingForm } from '@/hooks/useRatingForm';
import { useAccount } from '@/stores/session';
import { WhoSees } from './WhoSees';

const STAGES = RATING_STAGES.map((value) => ({ value, label: stageWords[value] }));

interface Props {
  item: ShortlistItem;
  tribe: Tribe;
  onClose: () => void;
}

export function RateSheet({ item, tribe, onClose }: Props): ReactElement {
  const rating = useRatingForm(item, stageToRate(item, useAccount().id), onClose);
  const { control, formState } = rating.form;
  const [uploading, setUploading] = useState(false);
  return (
    <Sheet
      title={ratingWords.sheet}
      subtitle={homeLabel(item.property)}
      unsaved={formState.isDirty || uploading}
      onClose={onClose}
      footer={
        <>
          <Notice tone="error" message={formState.errors.root?.message} />
          <ActionButton
            label={uploading ? ratingWords.uploading : ratingWords.save}
            busy={rating.busy || uploading}
            onPress={rating.save}
          />
        </>
      }
    >
      <Segments
        hideLabel
        label={ratingWords.stage}
        options={STAGES}
        value={rating.stage}
        onChange={(stage) => !uploading && rating.changeStage(stage)}
      />
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarsInput
            label={ratingWords.stars}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText
        control={control}
        name="comment"
        multiline
        label={ratingWords.comment}
        placeholder={ratingWords.commentHint}
        countTo={MAX_COMMENT_LENGTH}
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoPicker
            label={ratingWords.photos}
            max={MAX_RATING_PHOTOS}
            value={field.value}
            onChange={field.onChange}
            onBusyChange={setUploading}
          />
        )}
      />
      <WhoSees tribe={tribe} />
      {rating.saved && (
        <TextLink centred tone="error" icon="trash-2" label={ratingWords.remove} onPress={rating.remove} />
      )}
    </Sheet>
  );
}
