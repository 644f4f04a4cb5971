import { useState, type ReactElement } from 'react';
import { COMPARED } from '#domain/tribes/shortlist';
import { useStack } from '@/app/navigation/actions';
import { spokenHome } from '@/components/homes/HomeCard';
import { HomeRow } from '@/components/homes/HomeRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Stars } from '@/components/ui/Stars';
import { Tappable } from '@/components/ui/Tappable';
import { TextLink } from '@/components/ui/TextLink';
import { palette } from '@/constants/palette';
import { compareWords } from '@/constants/shortlistWords';
import type { useShortlist } from '@/services/shortlist';
import { StandingTag } from './ItemTags';

interface Props {
  searchId: string;
  list: ReturnType<typeof useShortlist>;
  onClose: () => void;
}

/** Chooses the homes to set side by side. */
export function CompareSheet({ searchId, list, onClose }: Props): ReactElement {
  const stack = useStack();
  const [chosen, setChosen] = useState<string[]>([]);
  const compare = (): void => {
    onClose();
    stack.navigate('Compare', { searchId, items: chosen.join() });
  };
  return (
    <Sheet
      title={compareWords.choose}
      subtitle={compareWords.chooseAdvice}
      onClose={onClose}
      footer={
        <ActionButton
          label={compareWords.go(chosen.length)}
          disabled={chosen.length < COMPARED.min}
          onPress={compare}
        />
      }
    >
      {list.items.map((item) => {
        const ticked = chosen.includes(item.id);
        return (
          <Tappable
            key={item.id}
            role="checkbox"
            aria-checked={ticked}
            aria-label={spokenHome(item.property)}
            disabled={!ticked && chosen.length === COMPARED.max}
            onPress={() => setChosen(ticked ? chosen.filter((id) => id !== item.id) : [...chosen, item.id])}
          >
            <HomeRow
              home={item.property}
              trailing={
                <Icon
                  name={ticked ? 'check-circle' : 'circle'}
                  size={26}
                  colour={ticked ? palette.goldInk : palette.control}
                />
              }
            >
              {item.averageStars !== null && <Stars value={item.averageStars} />}
              <StandingTag item={item} />
            </HomeRow>
          </Tappable>
        );
      })}
      {list.hasNextPage && <TextLink centred label={compareWords.more} onPress={list.loadMore} />}
    </Sheet>
  );
}
