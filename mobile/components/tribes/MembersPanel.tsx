import { useState, type ReactElement } from 'react';
import { tribesApi } from '#domain/tribes/api';
import { powersIn, type Member, type Tribe } from '#domain/tribes/tribe';
import { askToConfirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Initials } from '@/components/ui/Initials';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel, Section } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { searchWords } from '@/constants/searchWords';
import { commuteWords, tribeWords } from '@/constants/tribeWords';
import { useTribeChange } from '@/services/tribes';
import { useAccount } from '@/stores/session';

export function MembersPanel({ tribe }: { tribe: Tribe }): ReactElement {
  const me = useAccount().id;
  const [managed, setManaged] = useState<Member>();
  return (
    <Section title={tribeWords.members} action={<Tag label={tribeWords.places(tribe.members.length)} />}>
      <Panel variant="rows">
        {tribe.members.map((member, index) => {
          const { id, displayName, role } = member;
          const commute = tribe.commuters.find(({ userId }) => userId === id);
          return (
            <ListRow
              key={id}
              divided={index > 0}
              leading={<Initials name={displayName} />}
              title={id === me ? tribeWords.you(displayName) : displayName}
              subtitle={commute ? searchWords.journey(commute) : commuteWords.none}
              trailing={
                role === 'owner' ? (
                  <Tag tone="gold" label={tribeWords.owner} />
                ) : (
                  powersIn(tribe).manage && (
                    <IconButton
                      icon="more-horizontal"
                      label={tribeWords.manage(displayName)}
                      onPress={() => setManaged(member)}
                    />
                  )
                )
              }
            />
          );
        })}
      </Panel>
      {managed && (
        <MemberSheet searchId={tribe.searchId} member={managed} onClose={() => setManaged(undefined)} />
      )}
    </Section>
  );
}

interface SheetProps {
  searchId: string;
  member: Member;
  onClose: () => void;
}

function MemberSheet({
  searchId: id,
  member: { id: userId, displayName },
  onClose,
}: SheetProps): ReactElement {
  const options = { inlineErrors: true, onSuccess: onClose };
  const handOver = useTribeChange(tribesApi.handOver, options);
  const remove = useTribeChange(tribesApi.removeMember, options);
  return (
    <Sheet title={displayName} onClose={onClose}>
      <Notice tone="error" message={(handOver.error ?? remove.error)?.message} />
      <ListRow
        icon="award"
        title={tribeWords.handOver}
        subtitle={tribeWords.handOverAdvice}
        aria-label={tribeWords.handOver}
        onPress={async () => {
          if (await askToConfirm(tribeWords.handOverPrompt(displayName)))
            handOver.mutate({ params: { id }, body: { userId } });
        }}
      />
      <ListRow
        danger
        icon="user-x"
        title={tribeWords.remove}
        subtitle={tribeWords.removeAdvice}
        aria-label={tribeWords.remove}
        onPress={async () => {
          if (await askToConfirm(tribeWords.removePrompt(displayName)))
            remove.mutate({ params: { id, userId } });
        }}
      />
    </Sheet>
  );
}
