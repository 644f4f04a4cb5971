import { useState, type ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import { viewingsApi } from '#domain/viewings/api';
import { VIEWING_LIMITS, type Viewing } from '#domain/viewings/viewing';
import { PhotoPicker } from '@/components/photos/PhotoPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { announce } from '@/components/ui/toasts';
import { reportWords } from '@/constants/viewingWords';
import { useViewingWrite } from '@/services/viewings';

export function ReportSheet({ viewing, onClose }: { viewing: Viewing; onClose: () => void }): ReactElement {
  const [saved] = useState(viewing.report ?? { text: '', photos: [] });
  const [text, setText] = useState(saved.text);
  const [photos, setPhotos] = useState(saved.photos);
  const [uploading, setUploading] = useState(false);
  const { mutate, isPending, error } = useViewingWrite(viewingsApi.report, {
    inlineErrors: true,
    onSuccess() {
      announce(reportWords.posted);
      onClose();
    },
  });
  const post = (): void =>
    mutate({ params: { id: viewing.id }, body: { text, photoIds: photos.map(({ id }) => id) } });

  return (
    <Sheet
      title={reportWords.title}
      subtitle={homeLabel(viewing.property)}
      unsaved={text !== saved.text || photos !== saved.photos}
      onClose={onClose}
      footer={
        <>
          <Notice tone="error" message={error?.fields.text ? null : error?.message} />
          <ActionButton label={reportWords.post} busy={isPending} disabled={uploading} onPress={post} />
        </>
      }
    >
      <TextField
        multiline
        label={reportWords.text}
        hint={reportWords.hint}
        error={error?.fields.text}
        value={text}
        onChangeText={setText}
      />
      <PhotoPicker
        label={reportWords.photos}
        max={VIEWING_LIMITS.reportPhotos}
        value={photos}
        onChange={setPhotos}
        onBusyChange={setUploading}
      />
      <PrivacyNotice message={reportWords.privacy} />
    </Sheet>
  );
}
