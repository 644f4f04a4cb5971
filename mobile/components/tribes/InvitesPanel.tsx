import { useState, type ReactElement } from 'react';
import { formatInviteCode, type Invite } from '#domain/tribes/invite';
import { ListRow } from '@/components/ui/ListRow';
import { Panel, Section } from '@/components/ui/Panel';
import { TextLink } from '@/components/ui/TextLink';
import { inviteWords } from '@/constants/tribeWords';
import { useOpenInvites } from '@/services/tribes';
import { InviteSheet } from './InviteSheet';

export function InvitesPanel({ searchId }: { searchId: string }): ReactElement {
  const invites = useOpenInvites(searchId);
  const [opened, setOpened] = useState<Invite>();
  return (
    <>
      {invites.items.length > 0 && (
        <Section title={inviteWords.unused}>
          <Panel variant="rows">
            {invites.items.map((invite, index) => (
              <ListRow
                key={invite.code}
                divided={index > 0}
                icon="mail"
                title={formatInviteCode(invite.code)}
                subtitle={inviteWords.expires(invite)}
                onPress={() => setOpened(invite)}
              />
            ))}
            {invites.hasNextPage && <TextLink centred label={inviteWords.more} onPress={invites.loadMore} />}
          </Panel>
        </Section>
      )}
      {opened && <InviteSheet invite={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
