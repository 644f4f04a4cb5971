import type { ReactElement } from 'react';
import type { ClientHome } from '#domain/viewings/deskApi';
import { HomeRow } from '@/components/homes/HomeRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { ViewingStatusTag } from '@/components/viewings/ViewingStatusTag';
import { offerStatusWords, offerWords } from '@/constants/offerWords';
import { useClientHomes } from '@/services/viewings';

interface Props {
  requestId: string;
  suits: (home: ClientHome) => boolean;
  onPick: (home: ClientHome) => void;
  onClose: () => void;
}

const progressOf = ({ yours, viewingStatus }: ClientHome): number =>
  yours ? 2 : Number(viewingStatus === 'done');

/** Picks one of the client's shortlisted homes. Those that they have won or seen come first. */
export function ClientHomeSheet({ requestId, suits, onPick, onClose }: Props): ReactElement {
  const homes = useClientHomes(requestId);
  return (
    <Sheet title={offerWords.chooseHome} onClose={onClose}>
      <Loaded query={homes}>
        {({ items }) => {
          const suitable = items.filter(suits).sort((a, b) => progressOf(b) - progressOf(a));
          if (suitable.length === 0) return <Notice message={offerWords.noHomes} />;
          return suitable.map((home) => (
            <HomeRow key={home.searchId + home.property.id} home={home.property} onPress={() => onPick(home)}>
              {home.yours ? (
                <Tag tone="good" label={offerStatusWords.accepted} />
              ) : (
                home.viewingStatus && <ViewingStatusTag status={home.viewingStatus} />
              )}
            </HomeRow>
          ));
        }}
      </Loaded>
    </Sheet>
  );
}
