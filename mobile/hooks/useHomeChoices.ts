import { useMemo } from 'react';
import { listingsApi } from '#domain/listings/api';
import { matchingApi } from '#domain/matching/api';
import { shortlistApi } from '#domain/tribes/api';
import { announce, announceFailure } from '@/components/ui/toasts';
import { hiddenWords, resultWords } from '@/constants/resultWords';
import { call, refresh, requireOnline } from '@/services/api';
import { markResult } from '@/services/resultMarks';

/** Stands in for a shortlist item's id until the server has answered. */
const PENDING = 'pending';

export interface HomeChoices {
  /** Adds the home, or rules it out if it has a shortlist item. */
  toggleShortlist: (propertyId: string, shortlistItemId: string | null) => Promise<void>;
  hide: (propertyId: string) => Promise<void>;
  restore: (propertyId: string) => Promise<void>;
}

type Marks = Parameters<typeof markResult>[2];

/** Shortlisting and hiding. Each shows at once, is put back if it fails, and can be undone from its toast. */
export function useHomeChoices(searchId: string, onChanged?: () => void): HomeChoices {
  return useMemo(() => {
    async function change(
      propertyId: string,
      marks: Marks,
      before: Marks,
      send: () => Promise<unknown>,
    ): Promise<boolean> {
      if (!requireOnline()) return false;
      markResult(searchId, propertyId, marks);
      try {
        await send();
      } catch (error) {
        markResult(searchId, propertyId, before);
        announceFailure(error);
        return false;
      }
      for (const read of [
        shortlistApi.list,
        matchingApi.hidden,
        matchingApi.clusters,
        matchingApi.suggestions,
      ])
        void refresh(read, { id: searchId });
      onChanged?.();
      await refresh(listingsApi.detail, { id: propertyId });
      return true;
    }

    const report = (message: string, undo?: () => unknown): void =>
      announce(message, { id: 'home-choice', action: undo && { label: resultWords.undo, onPress: undo } });

    async function add(propertyId: string): Promise<string | undefined> {
      let itemId: string | undefined;
      await change(propertyId, { shortlistItemId: PENDING }, { shortlistItemId: null }, async () => {
        ({ id: itemId } = await call(shortlistApi.add, { body: { searchId, propertyId } }));
        markResult(searchId, propertyId, { shortlistItemId: itemId });
      });
      return itemId;
    }

    const ruleOut = (propertyId: string, id: string): Promise<boolean> =>
      change(propertyId, { shortlistItemId: null }, { shortlistItemId: id }, () =>
        call(shortlistApi.ruleOut, { params: { id } }),
      );

    const setHidden = (propertyId: string, hidden: boolean): Promise<boolean> =>
      change(propertyId, { hidden }, { hidden: !hidden }, () =>
        call(hidden ? matchingApi.hide : matchingApi.restore, { params: { id: searchId, propertyId } }),
      );

    return {
      async toggleShortlist(propertyId, shortlistItemId) {
        if (shortlistItemId === PENDING) return;
        if (shortlistItemId) {
          if (await ruleOut(propertyId, shortlistItemId)) report(resultWords.ruledOut, () => add(propertyId));
          return;
        }
        const itemId = await add(propertyId);
        if (itemId) report(resultWords.added, () => ruleOut(propertyId, itemId));
      },
      async hide(propertyId) {
        if (await setHidden(propertyId, true)) report(resultWords.hidden, () => setHidden(propertyId, false));
      },
      async restore(propertyId) {
        if (await setHidden(propertyId, false)) report(hiddenWords.restored);
      },
    };
  }, [searchId, onChanged]);
}
