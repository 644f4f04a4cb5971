import type { ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import { ratingBy, stageToRate } from '#domain/tribes/verdict';
import { ActionButton } from '@/components/ui/ActionButton';
import { ratingWords, shortlistWords } from '@/constants/shortlistWords';
import { requireOnline } from '@/services/api';
import { useAccount } from '@/stores/session';

/** Stands out while the person still has to rate. */
export function RateButton({ item, onPress }: { item: ShortlistItem; onPress: () => void }): ReactElement {
  const me = useAccount().id;
  const stage = stageToRate(item, me);
  const rated = ratingBy(item.ratings, me, stage);
  const label = rated ? ratingWords.edit : stage === 'after' ? ratingWords.rateAfter : ratingWords.rate;
  return (
    <ActionButton
      compact
      grow
      icon="star"
      variant={rated ? 'secondary' : 'gold'}
      label={label}
      aria-label={shortlistWords.about(label, homeLabel(item.property))}
      onPress={() => requireOnline() && onPress()}
    />
  );
}
