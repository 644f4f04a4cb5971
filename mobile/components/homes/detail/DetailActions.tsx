import type { ReactElement } from 'react';
import type { HomeDetail } from '#domain/listings/api';
import type { Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import { ProposeHomeButton } from '@/components/concierge/ProposeHomeButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { detailWords } from '@/constants/detailWords';
import { resultWords } from '@/constants/resultWords';
import { requireOnline } from '@/services/api';

interface Props {
  home: HomeDetail;
  /** An active search that the person can act in. */
  search: Search | undefined;
  busy: boolean;
  onShortlist: () => void;
  onAsk: () => void;
}

/** The bar at the bottom of a home that is on the market. */
export function DetailActions({ home, search, busy, onShortlist, onAsk }: Props): ReactElement {
  const stack = useStack();
  const ask = (
    <IconButton
      icon="message-circle"
      variant="soft"
      label={detailWords.ask}
      onPress={() => requireOnline() && onAsk()}
    />
  );
  if (!search) {
    return (
      <Row>
        {ask}
        <ActionButton grow label={detailWords.needSearch} onPress={() => stack.navigate('SearchSetup')} />
      </Row>
    );
  }

  const shortlisted = !!home.match?.shortlistItemId;
  const book = (): unknown =>
    requireOnline() && stack.navigate('BookViewing', { propertyId: home.id, searchId: search.id });
  return (
    <Row wrap>
      {ask}
      <ActionButton grow variant="secondary" label={detailWords.book} onPress={book} />
      {search.access === 'concierge' ? (
        <ProposeHomeButton searchId={search.id} propertyId={home.id} />
      ) : (
        <ActionButton
          grow
          variant={shortlisted ? 'navy' : 'gold'}
          icon={shortlisted ? 'check' : 'heart'}
          label={shortlisted ? resultWords.shortlisted : resultWords.shortlist}
          busy={busy}
          onPress={onShortlist}
        />
      )}
    </Row>
  );
}
