import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { entryWords } from '@/constants/accountWording';
import { corners } from '@/constants/corners';
import { sizes } from '@/constants/space';
import { useAppleEntry } from '@/hooks/account/useAppleEntry';
import { useSignInMethods } from '@/services/accounts';
import { NameField, RoleField } from './AccountFields';

export function AppleSignIn(): ReactNode {
  const offered = useSignInMethods().data?.apple;
  const { start, failure, questions, cancel } = useAppleEntry();
  if (!offered) return null;
  return (
    <>
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={corners.button}
        style={styles.button}
        onPress={() => void start()}
      />
      <Notice tone="error" message={failure} />
      {questions && (
        <Sheet
          title={entryWords.appleWelcome}
          onClose={cancel}
          footer={<ActionButton label={entryWords.signUp} busy={questions.busy} onPress={questions.submit} />}
        >
          <RoleField control={questions.control} name="role" />
          <NameField control={questions.control} name="displayName" />
          <Notice tone="error" message={questions.failure} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { height: sizes.control } });
