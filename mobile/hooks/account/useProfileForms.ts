import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { passwordChangeSchema, profileSchema } from '#domain/accounts/api';
import { announce } from '@/components/ui/toasts';
import { profileWords } from '@/constants/accountWording';
import { usePasswordChange, useProfileChange } from '@/services/accounts';
import { useAccount } from '@/stores/session';
import type { FormFor } from './useEntryForms';
import { useSubmit } from '../useSubmit';

const nameSchema = profileSchema.pick({ displayName: true });

export function useNameForm(onSaved: () => void): FormFor<typeof nameSchema> & { unsaved: boolean } {
  const { displayName } = useAccount();
  const change = useProfileChange({ inlineErrors: true });
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { displayName } });
  const submitting = useSubmit(form, async (body) => {
    await change.mutateAsync({ body });
    announce(profileWords.nameSaved);
    onSaved();
  });
  return { ...submitting, control: form.control, unsaved: form.formState.isDirty };
}

export function usePasswordForm(
  onSaved: () => void,
): FormFor<typeof passwordChangeSchema> & { unsaved: boolean } {
  const change = usePasswordChange();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitting = useSubmit(form, async (body) => {
    await change.mutateAsync({ body });
    announce(profileWords.passwordSaved);
    onSaved();
  });
  return { ...submitting, control: form.control, unsaved: form.formState.isDirty };
}
