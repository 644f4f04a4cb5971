import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchSummary } from '#domain/searches/api';
import { listOf } from '#domain/words';
import { goToTab, useStack } from '@/app/navigation/actions';
import { HomePhoto } from '@/components/homes/HomePhoto';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Initials } from '@/components/ui/Initials';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { TextLink } from '@/components/ui/TextLink';
import { palette } from '@/constants/palette';
import { searchWords, startWords } from '@/constants/searchWords';
import { sizes, space } from '@/constants/space';
import { useFirstResults } from '@/services/results';
import { setCurrentSearchId } from '@/stores/currentSearch';

/** The photos of its three best homes. */
function Mosaic({ searchId }: { searchId: string }): ReactNode {
  const [first, ...others] =
    useFirstResults(searchId, 3).data?.items.map(({ property }) => property.photos[0]?.thumbUrl) ?? [];
  return (
    <View style={styles.mosaic}>
      <HomePhoto url={first} style={styles.large} />
      {others.length > 0 && (
        <View style={styles.side}>
          {others.map((url, index) => (
            <HomePhoto key={index} url={url} style={styles.small} />
          ))}
        </View>
      )}
    </View>
  );
}

interface Props {
  search: SearchSummary;
  /** Marks it as the one that the other tabs show. */
  current: boolean;
  pictured: boolean;
}

export function SearchCard({ search, current, pictured }: Props): ReactElement {
  const stack = useStack();
  const { id: searchId, city, commuters, total, newMatches } = search;
  const summary = searchWords.summary(search);
  const pickAnd = (go: () => void) => (): void => {
    setCurrentSearchId(searchId);
    go();
  };

  return (
    <Panel variant="flush">
      <Tappable
        aria-label={startWords.open(city, `${summary}, ${searchWords.homes(total)}`)}
        onPress={pickAnd(() => goToTab('Results'))}
      >
        {pictured && total > 0 && <Mosaic searchId={searchId} />}
        <Column gap="sm" style={styles.body}>
          <Row>
            <Column gap="none" grow>
              <Row wrap>
                <AppText variant="title" style={styles.city}>
                  {city}
                </AppText>
                {current && <Tag tone="gold" label={startWords.current} />}
                {search.access === 'member' && <Tag label={startWords.joined} />}
              </Row>
              <AppText variant="small" tone="quiet">
                {summary}
              </AppText>
            </Column>
            <Icon name="chevron-right" colour={palette.control} />
          </Row>
          <Row>
            {commuters.length > 0 && (
              <Row gap="xs">
                {commuters.slice(0, 3).map(({ id, label }) => (
                  <Initials key={id} name={label} size={24} />
                ))}
              </Row>
            )}
            <AppText variant="label" grow>
              {searchWords.homes(total) +
                (commuters.length > 0 ? ` for ${listOf(commuters.map(({ label }) => label))}` : '')}
            </AppText>
          </Row>
        </Column>
      </Tappable>
      {newMatches > 0 && (
        <Tappable
          onPress={pickAnd(() => stack.navigate('SomeResults', { searchId, sort: 'newest' }))}
          style={styles.fresh}
        >
          <Icon name="zap" size={16} colour={palette.goldInk} />
          <AppText variant="label" grow>
            {startWords.newMatches(newMatches)}
          </AppText>
          <Icon name="chevron-right" colour={palette.goldInk} />
        </Tappable>
      )}
      <Row spread wrap style={styles.links}>
        <TextLink
          icon="compass"
          label={startWords.areas}
          aria-label={`${startWords.areas}, ${city}`}
          onPress={pickAnd(() => stack.navigate('Areas', { searchId }))}
        />
        <TextLink
          icon="heart"
          label={startWords.shortlist}
          aria-label={`${startWords.shortlist}, ${city}`}
          onPress={pickAnd(() => goToTab('Shortlist'))}
        />
        <TextLink
          icon="users"
          label={startWords.tribe(search.memberCount)}
          aria-label={`${startWords.tribe(search.memberCount)}, ${city}`}
          onPress={pickAnd(() => stack.navigate('Tribe', { searchId }))}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: 2, height: 168 },
  large: { flex: 2 },
  side: { flex: 1, gap: 2 },
  small: { flex: 1 },
  body: { padding: space.lg },
  city: { flexShrink: 1 },
  fresh: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    backgroundColor: palette.goldWash,
  },
  links: {
    rowGap: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
