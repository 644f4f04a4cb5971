import type { ShortlistItem } from '#domain/tribes/shortlist';
import { announce } from '@/components/ui/toasts';
import { shortlistWords } from '@/constants/shortlistWords';
import { useAddToShortlist, useRuleOut } from '@/services/shortlist';

export interface ShortlistMoves {
  ruleOut: (item: ShortlistItem) => void;
  bringBack: (item: ShortlistItem) => void;
}

/** Moves a home between the shortlist and Ruled out. */
export function useShortlistMoves(): ShortlistMoves {
  const add = useAddToShortlist({ onSuccess: () => announce(shortlistWords.broughtBack) });
  const bringBack = ({ searchId, propertyId }: ShortlistItem): void =>
    add.mutate({ body: { searchId, propertyId } });
  const remove = useRuleOut({
    onSuccess: (item) =>
      announce(shortlistWords.ruledOut, {
        action: { label: shortlistWords.undo, onPress: () => bringBack(item) },
      }),
  });
  return { bringBack, ruleOut: ({ id }) => remove.mutate({ params: { id } }) };
}
