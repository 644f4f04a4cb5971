import type { ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import type { Listing } from '#domain/listings/listing';
import { useStack } from '@/app/navigation/actions';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { stockWords } from '@/constants/listingWords';
import { MOVES_FROM, StatusMoves } from './StatusMoves';

export function ListingSheet({ listing, onClose }: { listing: Listing; onClose: () => void }): ReactElement {
  const stack = useStack();
  const open = (screen: 'ListingEditor' | 'HomeDetail' | 'SlotEditor') => (): void => {
    onClose();
    stack.navigate(screen, { propertyId: listing.id });
  };
  return (
    <Sheet title={listing.address} subtitle={homeLabel(listing)} onClose={onClose}>
      {listing.takenDown ? (
        <Notice tone="warning" title={stockWords.takenDown} message={stockWords.takenDownAdvice} />
      ) : (
        <Column gap="none">
          <ListRow icon="edit-2" title={stockWords.edit} onPress={open('ListingEditor')} />
          <ListRow divided icon="eye" title={stockWords.preview} onPress={open('HomeDetail')} />
          <ListRow divided icon="calendar" title={stockWords.slots} onPress={open('SlotEditor')} />
          <StatusMoves home={listing} to={MOVES_FROM[listing.status]} onMoved={onClose} />
        </Column>
      )}
    </Sheet>
  );
}
