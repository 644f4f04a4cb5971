import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Panel';
import { TextLink } from '@/components/ui/TextLink';
import { viewingWords } from '@/constants/viewingWords';
import { useHomeViewings } from '@/services/viewings';
import { RatePrompt } from './RatePrompt';
import { ViewingCard } from './ViewingCard';

interface Props {
  searchId: string;
  propertyId: string;
  /** Opens the rating sheet, on a screen that has one. */
  onRate?: () => void;
}

/** One search's viewings of a home, with the concierge's reports. It draws nothing until there is one. */
export function HomeViewings({ searchId, propertyId, onRate }: Props): ReactNode {
  const { items, hasNextPage, loadMore } = useHomeViewings(searchId, propertyId);
  if (items.length === 0) return null;
  const done = items.find(({ status }) => status === 'done');
  return (
    <Section title={viewingWords.title}>
      {done && <RatePrompt viewing={done} onRate={onRate} />}
      {items.map((viewing) => (
        <ViewingCard key={viewing.id} viewing={viewing} hideHome />
      ))}
      {hasNextPage && <TextLink centred label={viewingWords.showMore} onPress={loadMore} />}
    </Section>
  );
}
