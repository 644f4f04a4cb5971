import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmailField, NameField, PasswordField, RoleField } from '@/components/account/AccountFields';
import { EntryFrame } from '@/components/account/EntryFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { entryWords } from '@/constants/accountWording';
import { useNewAccount } from '@/hooks/account/useEntryForms';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { control, submit, busy, failure } = useNewAccount();
  return (
    <EntryFrame title={entryWords.signUpTitle} onBack={navigation.goBack}>
      <RoleField control={control} name="role" />
      <NameField control={control} name="displayName" />
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" isNew onSubmitEditing={submit} />
      <Notice tone="error" message={failure} />
      <ActionButton label={entryWords.signUp} busy={busy} onPress={submit} />
    </EntryFrame>
  );
}
