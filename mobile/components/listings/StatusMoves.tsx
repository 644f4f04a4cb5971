import type { ReactElement } from 'react';
import { listingsApi } from '#domain/listings/api';
import type { Home, HomeStatus } from '#domain/listings/home';
import { askToConfirm } from '@/components/ui/confirm';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { announce } from '@/components/ui/toasts';
import { stockWords } from '@/constants/listingWords';
import { useListingWrite } from '@/services/listings/stock';

const ICONS: Record<HomeStatus, IconName> = {
  live: 'upload-cloud',
  draft: 'eye-off',
  let: 'key',
  removed: 'trash-2',
};

interface Props {
  home: Pick<Home, 'id'>;
  /** The statuses to offer. */
  to: HomeStatus[];
  onMoved: () => void;
}

/** What can be done with a listing in each status. */
export const MOVES_FROM: Record<HomeStatus, HomeStatus[]> = {
  live: ['draft', 'let', 'removed'],
  draft: ['live', 'removed'],
  let: ['live', 'removed'],
  removed: ['live'],
};

/** A row each for publishing, unpublishing, marking let and deleting. */
export function StatusMoves({ home: { id }, to, onMoved }: Props): ReactElement {
  const update = useListingWrite(listingsApi.update, {
    inlineErrors: true,
    onSuccess({ status }) {
      onMoved();
      announce(stockWords.moves[status].done);
    },
  });

  async function move(status: HomeStatus): Promise<void> {
    const { ask, label } = stockWords.moves[status];
    if (update.isPending) return;
    if (ask && !(await askToConfirm({ ...ask, confirmLabel: label, danger: status === 'removed' }))) return;
    update.mutate({ params: { id }, body: { status } });
  }

  return (
    <>
      {to.map((status) => (
        <ListRow
          key={status}
          divided
          icon={ICONS[status]}
          title={stockWords.moves[status].label}
          danger={status === 'removed'}
          onPress={() => void move(status)}
        />
      ))}
      <Notice tone="error" message={update.error?.message} />
    </>
  );
}
