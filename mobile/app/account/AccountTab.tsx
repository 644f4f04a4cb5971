import { useState, type ReactElement } from 'react';
import { useStack } from '@/app/navigation/actions';
import { NameSheet, PasswordSheet } from '@/components/account/ProfileSheets';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { askToConfirm } from '@/components/ui/confirm';
import { Initials } from '@/components/ui/Initials';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { SwitchRow } from '@/components/ui/Toggles';
import { profileWords as words, roleNames } from '@/constants/accountWording';
import { signOut, useAccountDeletion, useProfileChange } from '@/services/accounts';
import { requireOnline } from '@/services/api';
import { buildSettings } from '@/services/buildSettings';
import { openOutside } from '@/services/openOutside';
import { useAccount } from '@/stores/session';

export function AccountTab(): ReactElement {
  const account = useAccount();
  const stack = useStack();
  const [editing, setEditing] = useState<'name' | 'password'>();
  const close = (): void => setEditing(undefined);
  const { privacyUrl } = buildSettings();

  return (
    <Screen title={words.title}>
      <Panel>
        <Row gap="lg">
          <Initials name={account.displayName} size={64} />
          <Column gap="xs" grow>
            <AppText variant="heading" level={2}>
              {account.displayName}
            </AppText>
            <AppText variant="small" tone="quiet" numberOfLines={2}>
              {account.email ?? words.withApple}
            </AppText>
            <Row>
              <Tag tone="gold" label={roleNames[account.role]} />
            </Row>
          </Column>
        </Row>
      </Panel>
      <Panel variant="rows">
        <ListRow icon="user" title={words.changeName} onPress={() => setEditing('name')} />
        {account.hasPassword && (
          <ListRow divided icon="lock" title={words.changePassword} onPress={() => setEditing('password')} />
        )}
        {account.role === 'seeker' && (
          <ListRow
            divided
            icon="heart"
            title={words.taste}
            subtitle={words.tasteDetail}
            onPress={() => stack.navigate('Taste')}
          />
        )}
        <ListRow
          divided
          icon="map"
          title={words.credits}
          subtitle={words.creditsDetail}
          onPress={() => stack.navigate('Credits')}
        />
        {!!privacyUrl && (
          <ListRow divided icon="shield" title={words.privacy} onPress={() => openOutside(privacyUrl)} />
        )}
      </Panel>
      <NotificationsToggle on={account.notificationsOn} />
      <ActionButton variant="secondary" icon="log-out" label={words.signOut} onPress={signOut} />
      <DeleteAccountLink detail={words.deleteDetail[account.role]} />
      {editing === 'name' && <NameSheet onClose={close} />}
      {editing === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}

function NotificationsToggle({ on }: { on: boolean }): ReactElement {
  const change = useProfileChange();
  return (
    <Panel>
      <SwitchRow
        label={words.notifications}
        hint={words.notificationsHint}
        value={change.isPending ? !!change.variables.body.notificationsOn : on}
        disabled={change.isPending}
        onChange={(notificationsOn) => change.mutate({ body: { notificationsOn } })}
      />
    </Panel>
  );
}

function DeleteAccountLink({ detail }: { detail: string }): ReactElement {
  const deletion = useAccountDeletion();
  async function ask(): Promise<void> {
    const question = {
      title: words.deleteTitle,
      message: detail,
      confirmLabel: words.deleteConfirm,
      danger: true,
    };
    if (requireOnline() && (await askToConfirm(question))) deletion.mutate({});
  }
  return <TextLink centred tone="error" label={words.delete} disabled={deletion.isPending} onPress={ask} />;
}
