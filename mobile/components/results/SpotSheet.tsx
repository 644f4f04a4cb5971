import type { ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import type { Bbox } from '#domain/places/geo';
import type { Search } from '#domain/searches/search';
import { HomeRow } from '@/components/homes/HomeRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Loaded, LoadingCards } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { homeWords } from '@/constants/homeWords';
import { resultWords } from '@/constants/resultWords';
import type { HomeChoices } from '@/hooks/useHomeChoices';
import { type ResultsAsk, useRanking } from '@/services/results';
import { canDecideIn } from '@/services/searches';
import { CommuteTags } from './CommuteTags';
import { HeartButton } from './HeartButton';

interface Props {
  search: Search;
  ask: ResultsAsk;
  spot: { count: number; bbox: Bbox };
  choices: HomeChoices;
  onOpen: (propertyId: string) => void;
  onClose: () => void;
}

/** The homes behind one pin, so that every flat in a block can be reached. */
export function SpotSheet({ search, ask, spot, choices, onOpen, onClose }: Props): ReactElement {
  const homes = useRanking(search, { ...ask, filters: { ...ask.filters, bbox: spot.bbox.join() } }, 0);
  const open = (propertyId: string): void => {
    onClose();
    onOpen(propertyId);
  };

  return (
    <Sheet title={resultWords.cluster(spot.count)} onClose={onClose}>
      <Loaded query={homes} loading={<LoadingCards count={1} />}>
        {({ pages }) =>
          pages
            .flatMap(({ items }) => items)
            .map(({ property: home, score, commuteMinutes, shortlistItemId }) => (
              <Column key={home.id} gap="sm">
                <HomeRow
                  home={home}
                  onPress={() => open(home.id)}
                  trailing={
                    canDecideIn(search) && (
                      <HeartButton
                        variant="soft"
                        home={homeLabel(home)}
                        shortlisted={!!shortlistItemId}
                        onPress={() => choices.toggleShortlist(home.id, shortlistItemId)}
                      />
                    )
                  }
                >
                  <Tag tone="solid" label={`${score} ${homeWords.match}`} />
                </HomeRow>
                <CommuteTags commuters={search.commuters} minutes={commuteMinutes} />
              </Column>
            ))
        }
      </Loaded>
      {homes.hasNextPage && (
        <ActionButton
          variant="secondary"
          label={resultWords.showMore}
          busy={homes.isFetchingNextPage}
          onPress={homes.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
