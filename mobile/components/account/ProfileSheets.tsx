import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { fieldWords, profileWords } from '@/constants/accountWording';
import { useNameForm, usePasswordForm } from '@/hooks/account/useProfileForms';
import { NameField, PasswordField } from './AccountFields';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { control, submit, busy, failure, unsaved } = useNameForm(onClose);
  return (
    <Sheet
      title={profileWords.changeName}
      onClose={onClose}
      unsaved={unsaved}
      footer={<ActionButton label={profileWords.saveName} busy={busy} onPress={submit} />}
    >
      <NameField control={control} name="displayName" onSubmitEditing={submit} />
      <Notice tone="error" message={failure} />
    </Sheet>
  );
}

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { control, submit, busy, failure, unsaved } = usePasswordForm(onClose);
  return (
    <Sheet
      title={profileWords.changePassword}
      subtitle={profileWords.changePasswordDetail}
      onClose={onClose}
      unsaved={unsaved}
      footer={<ActionButton label={profileWords.savePassword} busy={busy} onPress={submit} />}
    >
      <PasswordField control={control} name="currentPassword" label={fieldWords.currentPassword} />
      <PasswordField
        control={control}
        name="newPassword"
        label={fieldWords.newPassword}
        isNew
        onSubmitEditing={submit}
      />
      <Notice tone="error" message={failure} />
    </Sheet>
  );
}
