import type { ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import type { ScreenProps } from '@/app/navigation/routes';
import { HomeRow } from '@/components/homes/HomeRow';
import { AppText } from '@/components/ui/AppText';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { hiddenWords } from '@/constants/resultWords';
import { useHomeChoices } from '@/hooks/useHomeChoices';
import { useHiddenHomes } from '@/services/results';
import { canDecideIn, useSearch } from '@/services/searches';
import { useAccount } from '@/stores/session';

export function HiddenHomesScreen({ route, navigation }: ScreenProps<'HiddenHomes'>): ReactElement {
  const { searchId } = route.params;
  const search = useSearch(searchId).data;
  const hidden = useHiddenHomes(searchId);
  const { restore } = useHomeChoices(searchId);
  const me = useAccount().id;

  return (
    <Screen title={hiddenWords.title} subtitle={hiddenWords.subtitle} body="fill">
      <PagedList
        query={hidden}
        keyOf={({ property }) => property.id}
        extraData={search}
        empty={<EmptyState icon="eye-off" title={hiddenWords.empty} message={hiddenWords.emptyAdvice} />}
        renderItem={({ property: home, hiddenBy }) => (
          <Panel>
            <HomeRow
              home={home}
              onPress={() => navigation.navigate('HomeDetail', { propertyId: home.id, searchId })}
            />
            <Row>
              <AppText variant="small" tone="quiet" grow>
                {hiddenWords.by(hiddenBy.id === me ? hiddenWords.you : hiddenBy.displayName)}
              </AppText>
              {search && canDecideIn(search) && (
                <TextLink
                  icon="rotate-ccw"
                  label={hiddenWords.restore}
                  aria-label={hiddenWords.restoreHome(homeLabel(home))}
                  onPress={() => restore(home.id)}
                />
              )}
            </Row>
          </Panel>
        )}
      />
    </Screen>
  );
}
