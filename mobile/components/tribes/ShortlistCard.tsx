import type { ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import { powersIn, type Tribe } from '#domain/tribes/tribe';
import { ratingBy } from '#domain/tribes/verdict';
import { useStack } from '@/app/navigation/actions';
import { HomeCard } from '@/components/homes/HomeCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { commentWords, ratingWords, shortlistWords } from '@/constants/shortlistWords';
import type { ShortlistMoves } from '@/hooks/useShortlistMoves';
import { useAccount } from '@/stores/session';
import { ProposalNote, StandingTag } from './ItemTags';
import { RateButton } from './RateButton';
import { VerdictSummary } from './VerdictSummary';

interface Props {
  item: ShortlistItem;
  tribe: Tribe;
  moves: ShortlistMoves;
  onRate: (item: ShortlistItem) => void;
}

export function ShortlistCard({ item, tribe, moves, onRate }: Props): ReactElement {
  const stack = useStack();
  const me = useAccount().id;
  const { decide } = powersIn(tribe);
  const open = (): void => stack.navigate('ShortlistItem', { searchId: item.searchId, itemId: item.id });
  const named = (action: string): string => shortlistWords.about(action, homeLabel(item.property));
  const before = ratingBy(item.ratings, me, 'before')?.stars;
  const after = ratingBy(item.ratings, me, 'after')?.stars;
  const comments = commentWords.count(item.commentCount);
  return (
    <HomeCard
      home={item.property}
      onPress={open}
      tags={<StandingTag item={item} />}
      controls={
        decide &&
        !item.ruledOutAt && (
          <IconButton
            icon="x"
            variant="onPhoto"
            label={named(shortlistWords.ruleOut)}
            onPress={() => moves.ruleOut(item)}
          />
        )
      }
    >
      <ProposalNote item={item} />
      <VerdictSummary item={item} members={tribe.members} />
      {!!(before ?? after) && (
        <AppText variant="small" tone="quiet">
          {ratingWords.yourStages(before, after)}
        </AppText>
      )}
      {!!item.ruledOutAt && (
        <AppText variant="small" tone="quiet">
          {shortlistWords.ruledOutBy(item.ruledOutByName)}
        </AppText>
      )}
      <Row wrap>
        {decide &&
          (item.ruledOutAt ? (
            <ActionButton
              compact
              grow
              variant="navy"
              icon="rotate-ccw"
              label={shortlistWords.bringBack}
              aria-label={named(shortlistWords.bringBack)}
              onPress={() => moves.bringBack(item)}
            />
          ) : (
            <RateButton item={item} onPress={() => onRate(item)} />
          ))}
        <ActionButton
          compact
          grow
          variant="secondary"
          icon="message-circle"
          label={comments}
          aria-label={named(comments)}
          onPress={open}
        />
      </Row>
    </HomeCard>
  );
}
