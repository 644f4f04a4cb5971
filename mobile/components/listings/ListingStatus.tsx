import type { ReactElement } from 'react';
import type { HomeStatus } from '#domain/listings/home';
import { Tag, type TagTone } from '@/components/ui/Tag';
import { listingStatusWords, stockWords } from '@/constants/listingWords';

const TONES: Record<HomeStatus, TagTone> = { live: 'good', draft: 'neutral', let: 'gold', removed: 'error' };

export const ListingStatus = ({
  status,
  takenDown,
}: {
  status: HomeStatus;
  takenDown?: boolean;
}): ReactElement => (
  <Tag tone={TONES[status]} label={takenDown ? stockWords.takenDown : listingStatusWords[status]} />
);
