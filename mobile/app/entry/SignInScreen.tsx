import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmailField, PasswordField } from '@/components/account/AccountFields';
import { AppleSignIn } from '@/components/account/AppleSignIn';
import { EntryFrame } from '@/components/account/EntryFrame';
import { SampleAccounts } from '@/components/account/SampleAccounts';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { entryWords } from '@/constants/accountWording';
import { useCredentials } from '@/hooks/account/useEntryForms';
import { useSession } from '@/stores/session';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { control, submit, busy, failure, toPassword } = useCredentials();
  const ended = useSession((state) => state.ended);
  return (
    <EntryFrame title={entryWords.signIn}>
      <Notice message={ended && entryWords.ended[ended]} />
      <EmailField control={control} name="email" onSubmitEditing={toPassword} />
      <Column gap="none">
        <PasswordField control={control} name="password" onSubmitEditing={submit} />
        <Row>
          <TextLink label={entryWords.forgot} onPress={() => navigation.navigate('ResetPassword')} />
        </Row>
        <Column>
          <Notice tone="error" message={failure} />
          <ActionButton label={entryWords.signIn} busy={busy} onPress={submit} />
          <AppleSignIn />
          <ActionButton
            variant="secondary"
            label={entryWords.toSignUp}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Column>
      </Column>
      <SampleAccounts />
    </EntryFrame>
  );
}
