import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';
import { invitesApi } from '#domain/tribes/api';
import { formatInviteCode, type Invite } from '#domain/tribes/invite';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { announce } from '@/components/ui/toasts';
import { inviteWords } from '@/constants/tribeWords';
import { useInviteSpent, useInviteWrite } from '@/services/tribes';

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactElement {
  const { code, link, searchId } = invite;
  // Left open, it would offer a dead code to the next friend.
  const spent = useInviteSpent(invite);
  useEffect(() => {
    if (spent) onClose();
  }, [spent, onClose]);
  const [copied, setCopied] = useState<{ what: string; done: boolean }>();
  const revoke = useInviteWrite(invitesApi.revoke, {
    inlineErrors: true,
    onSuccess() {
      announce(inviteWords.revoked);
      onClose();
    },
  });
  const copy = async (what: string, text: string): Promise<void> =>
    setCopied({ what, done: await setStringAsync(text).catch(() => false) });
  // Desktop browsers have no share sheet, and those that do reject when it is dismissed.
  const share = async (): Promise<void> => {
    const message = inviteWords.message(invite);
    try {
      await Share.share({ message });
    } catch (error) {
      if ((error as Error).name !== 'AbortError') await copy(inviteWords.inviteCopied, message);
    }
  };

  return (
    <Sheet
      title={inviteWords.sheet}
      onClose={onClose}
      footer={<ActionButton icon="share" label={inviteWords.share} onPress={share} />}
    >
      <Panel variant="navy">
        <AppText variant="eyebrow" tone="onNavyQuiet" centred>
          {inviteWords.code}
        </AppText>
        <AppText
          variant="display"
          tone="onNavyGold"
          centred
          selectable
          testID="invite-code"
          style={styles.code}
        >
          {formatInviteCode(code)}
        </AppText>
        <AppText variant="small" tone="onNavyQuiet" centred>
          {inviteWords.expires(invite)}
        </AppText>
      </Panel>
      <Row wrap>
        <ActionButton
          compact
          grow
          variant="secondary"
          icon="copy"
          label={inviteWords.copyCode}
          onPress={() => copy(inviteWords.codeCopied, code)}
        />
        <ActionButton
          compact
          grow
          variant="secondary"
          icon="link"
          label={inviteWords.copyLink}
          onPress={() => copy(inviteWords.linkCopied, link)}
        />
      </Row>
      {copied && (
        <Notice
          tone={copied.done ? 'good' : 'error'}
          message={copied.done ? copied.what : inviteWords.copyFailed(link)}
        />
      )}
      <PrivacyNotice message={inviteWords.terms} />
      <Notice tone="error" message={revoke.error?.message} />
      <TextLink
        centred
        tone="error"
        label={inviteWords.revoke}
        disabled={revoke.isPending}
        onPress={() => revoke.mutate({ params: { id: searchId, code } })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
