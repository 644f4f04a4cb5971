import { memo, type ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import type { MatchResult } from '#domain/matching/match';
import type { Search } from '#domain/searches/search';
import { ProposeHomeButton } from '@/components/concierge/ProposeHomeButton';
import { HomeCard } from '@/components/homes/HomeCard';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { announce } from '@/components/ui/toasts';
import { resultWords } from '@/constants/resultWords';
import type { HomeChoices } from '@/hooks/useHomeChoices';
import { canDecideIn } from '@/services/searches';
import { CommuteTags } from './CommuteTags';
import { HeartButton } from './HeartButton';
import { Reasons } from './Reasons';
import { SwipeRow } from './SwipeRow';

const NEW_FOR_MS = 48 * 3_600_000;

interface Props {
  result: MatchResult;
  search: Search;
  choices: HomeChoices;
  onOpen: (propertyId: string) => void;
}

export const ResultCard = memo(function ResultCard({ result, search, choices, onOpen }: Props): ReactElement {
  const { property: home, shortlistItemId } = result;
  const decides = canDecideIn(search);
  const proposes = search.access === 'concierge';
  const name = homeLabel(home);
  const toggle = (): void => void choices.toggleShortlist(home.id, shortlistItemId);
  const hide = (): void => void choices.hide(home.id);

  const card = (
    <HomeCard
      home={home}
      score={result.score}
      onPress={() => onOpen(home.id)}
      controls={
        decides && (
          <>
            <HeartButton home={name} shortlisted={!!shortlistItemId} onPress={toggle} />
            <IconButton icon="eye-off" variant="onPhoto" label={resultWords.hideHome(name)} onPress={hide} />
          </>
        )
      }
      tags={
        <>
          {!decides && !!shortlistItemId && <Tag tone="solid" icon="heart" label={resultWords.shortlisted} />}
          {!!home.publishedAt && Date.now() - Date.parse(home.publishedAt) < NEW_FOR_MS && (
            <Tag tone="good" label={resultWords.fresh} />
          )}
        </>
      }
    >
      {(result.tonedReasons.length > 0 || proposes) && (
        <>
          <CommuteTags commuters={search.commuters} minutes={result.commuteMinutes} />
          <Reasons reasons={result.tonedReasons} />
          {proposes && <ProposeHomeButton key={home.id} compact searchId={search.id} propertyId={home.id} />}
        </>
      )}
    </HomeCard>
  );

  if (!decides) return card;
  return (
    <SwipeRow
      id={home.id}
      onSwipeRight={shortlistItemId ? () => announce(resultWords.alreadyAdded) : toggle}
      onSwipeLeft={hide}
    >
      {card}
    </SwipeRow>
  );
});
