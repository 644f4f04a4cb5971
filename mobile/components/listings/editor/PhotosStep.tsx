import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { LISTING_LIMITS, MAX_FEATURE_LENGTH } from '#domain/listings/listing';
import { COMMON_FEATURES, featureKey, featureLabel } from '#domain/matching/features';
import { PhotoPicker } from '@/components/photos/PhotoPicker';
import { MultiChips } from '@/components/ui/Chips';
import { FormText } from '@/components/ui/FormFields';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { listingEditorWords as words } from '@/constants/listingWords';
import type { ListingEditor } from '@/hooks/listings/useListingEditor';

export function PhotosStep({ editor: { form, setUploading } }: { editor: ListingEditor }): ReactElement {
  const { control } = form;
  const photos = useController({ control, name: 'photos' });
  return (
    <>
      <Panel>
        <PhotoPicker
          label={words.photos}
          hint={words.photosHint}
          max={LISTING_LIMITS.photos}
          value={photos.field.value}
          error={photos.fieldState.error?.message}
          onChange={(changed) => {
            form.clearErrors('photos');
            photos.field.onChange(changed);
          }}
          onBusyChange={setUploading}
        />
        <FormText
          control={control}
          name="description"
          label={words.description}
          multiline
          countTo={LISTING_LIMITS.description}
        />
      </Panel>
      <Features form={form} />
    </>
  );
}

function Features({ form: { control } }: Pick<ListingEditor, 'form'>): ReactElement {
  const { field, fieldState } = useController({ control, name: 'features' });
  const [other, setOther] = useState('');
  const chosen = field.value;
  // The agent's own wording, such as "Private garden", takes the place of the common chip that it means.
  const common = COMMON_FEATURES.map(
    (key) => chosen.find((own) => featureKey(own) === key) ?? featureLabel(key),
  );
  const options = [...new Set([...common, ...chosen])].map((value) => ({ value, label: value }));

  function addOther(): void {
    if (other.trim()) field.onChange([...new Set([...chosen, other.trim()])]);
    setOther('');
  }

  return (
    <Panel>
      <MultiChips
        label={words.features}
        options={options}
        value={chosen}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <TextField
        label={words.otherFeature}
        value={other}
        maxLength={MAX_FEATURE_LENGTH}
        onChangeText={setOther}
        onSubmitEditing={addOther}
        onBlur={addOther}
        trailing={<IconButton icon="plus" label={words.addFeature} onPress={addOther} />}
      />
    </Panel>
  );
}
