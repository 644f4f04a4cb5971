import { Fragment, type ReactElement } from 'react';
import type { Suggestion } from '#domain/matching/insights';
import type { Search, SearchPatch } from '#domain/searches/search';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { Loaded, LoadingCards } from '@/components/ui/States';
import { announce } from '@/components/ui/toasts';
import { adviceWords, variationWords } from '@/constants/resultWords';
import { useAdvice } from '@/services/results';
import { canDecideIn, useUpdateSearch } from '@/services/searches';
import { useAccount } from '@/stores/session';
import { Funnel } from './Funnel';

interface Props {
  search: Search;
  /** For a concierge, who may try a change but not save it. */
  onTry: (patch: SearchPatch) => void;
  onApplied?: () => void;
  onAreas: () => void;
}

/** The way out of too few results: what to change, and what each requirement costs. */
export function AdvicePanels({ search, onTry, onApplied, onAreas }: Props): ReactElement {
  const advice = useAdvice(search.id);
  const update = useUpdateSearch();
  const me = useAccount().id;
  const trying = search.access === 'concierge';

  const mayApply = ({ forUserId }: Suggestion): boolean =>
    canDecideIn(search) && (forUserId ? forUserId === me : search.access === 'owner');

  async function apply({ patch }: Suggestion): Promise<void> {
    if (trying) return onTry(patch);
    const saved = await update.mutateAsync({ params: { id: search.id }, body: patch }).catch(() => undefined);
    if (!saved) return;
    announce(adviceWords.applied);
    onApplied?.();
  }

  return (
    <Loaded query={advice} loading={<LoadingCards count={2} />}>
      {({ items, askOthers, ...found }) => (
        <Column gap="lg">
          <Notice tone="warning" title={adviceWords.conflict} message={found.conflict?.text} />
          {found.homesInBox === 0 && (
            <Notice
              message={adviceWords.noListings(search.city)}
              action={{ label: adviceWords.seeAreas, onPress: onAreas }}
            />
          )}
          {items.length + askOthers.length === 0 && found.homesInBox > 0 && (
            <Notice tone="neutral" message={adviceWords.none} />
          )}
          {items.length + askOthers.length > 0 && (
            <Panel variant="highlight" title={adviceWords.suggestions}>
              {[...items, ...askOthers].map((suggestion, index) => {
                const usable = trying || mayApply(suggestion);
                return (
                  <Fragment key={suggestion.text}>
                    {index > 0 && <Divider />}
                    <Row gap="md">
                      <Column gap="none" grow>
                        <AppText>{suggestion.text}</AppText>
                        {!usable && canDecideIn(search) && (
                          <AppText variant="small" tone="quiet">
                            {suggestion.forUserId ? adviceWords.theirs : adviceWords.ownerOnly}
                          </AppText>
                        )}
                      </Column>
                      {usable && (
                        <ActionButton
                          compact
                          variant={index === 0 ? 'navy' : 'secondary'}
                          label={trying ? variationWords.apply : adviceWords.apply}
                          aria-label={`${trying ? variationWords.apply : adviceWords.apply}: ${suggestion.text}`}
                          // Each count holds only for the search as it is now.
                          disabled={update.isPending || advice.isFetching}
                          onPress={() => apply(suggestion)}
                        />
                      )}
                    </Row>
                  </Fragment>
                );
              })}
            </Panel>
          )}
          {found.homesInBox > 0 && <Funnel advice={found} city={search.city} />}
        </Column>
      )}
    </Loaded>
  );
}
