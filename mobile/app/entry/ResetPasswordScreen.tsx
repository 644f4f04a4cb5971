import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmailField, PasswordField } from '@/components/account/AccountFields';
import { EntryFrame } from '@/components/account/EntryFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { fieldWords, resetWords } from '@/constants/accountWording';
import { useRecovery } from '@/hooks/account/useEntryForms';

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const { control, submit, busy, failure, byEmail, askingForCode, sentTo, sending, sendCode, skipToCode } =
    useRecovery();
  return (
    <EntryFrame title={resetWords.title} onBack={navigation.goBack}>
      {!byEmail && <Notice message={resetWords.byOperator} />}
      {!askingForCode && <AppText tone="quiet">{resetWords.byEmail}</AppText>}
      <Notice tone="good" icon="mail" message={sentTo && resetWords.sent(sentTo)} />
      <EmailField control={control} name="email" onSubmitEditing={askingForCode ? undefined : sendCode} />
      {askingForCode ? (
        <>
          <FormText
            control={control}
            name="code"
            label={resetWords.code}
            hint={resetWords.codeHint}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <PasswordField
            control={control}
            name="password"
            label={fieldWords.newPassword}
            isNew
            onSubmitEditing={submit}
          />
          <Notice tone="error" message={failure} />
          <ActionButton label={resetWords.save} busy={busy} onPress={submit} />
          {byEmail && <TextLink centred label={resetWords.sendAgain} disabled={sending} onPress={sendCode} />}
        </>
      ) : (
        <>
          <Notice tone="error" message={failure} />
          <ActionButton label={resetWords.send} busy={sending} onPress={sendCode} />
          <TextLink centred label={resetWords.haveCode} onPress={skipToCode} />
        </>
      )}
    </EntryFrame>
  );
}
