import type { ReactElement } from 'react';
import { invitesApi } from '#domain/tribes/api';
import { ActionButton } from '@/components/ui/ActionButton';
import { inviteWords } from '@/constants/tribeWords';
import { useInviteWrite } from '@/services/tribes';
import { InviteSheet } from './InviteSheet';

/** Makes a new invite and shows it. */
export function InviteButton({
  searchId,
  variant,
}: {
  searchId: string;
  variant?: 'gold' | 'secondary';
}): ReactElement {
  const create = useInviteWrite(invitesApi.create);
  return (
    <>
      <ActionButton
        icon="user-plus"
        variant={variant}
        label={inviteWords.invite}
        busy={create.isPending}
        onPress={() => create.mutate({ body: { searchId } })}
      />
      {create.data && <InviteSheet invite={create.data} onClose={create.reset} />}
    </>
  );
}
