import type { ReactElement } from 'react';
import type { Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { adviceWords, hiddenWords, resultWords, tasteWords } from '@/constants/resultWords';
import { searchWords } from '@/constants/searchWords';

export function SearchMenu({
  search,
  onAdvice,
  onClose,
}: {
  search: Search;
  onAdvice: () => void;
  onClose: () => void;
}): ReactElement {
  const stack = useStack();
  const params = { searchId: search.id };
  const link = (icon: IconName, title: string, go: () => void): ReactElement => (
    <ListRow
      divided
      icon={icon}
      title={title}
      onPress={() => {
        onClose();
        go();
      }}
    />
  );

  return (
    <Sheet title={resultWords.menuTitle} subtitle={searchWords.summary(search)} onClose={onClose}>
      <Column gap="none">
        <ListRow icon="trending-up" title={adviceWords.title} onPress={onAdvice} />
        {link('eye-off', hiddenWords.title, () => stack.navigate('HiddenHomes', params))}
        {link('heart', resultWords.shortlistScreen, () => stack.navigate('SearchShortlist', params))}
        {link('users', resultWords.tribe, () => stack.navigate('Tribe', params))}
        {link('calendar', resultWords.viewings, () => stack.navigate('Viewings', params))}
        {search.access !== 'concierge' && link('compass', tasteWords.title, () => stack.navigate('Taste'))}
      </Column>
    </Sheet>
  );
}
