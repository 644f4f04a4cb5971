import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Home, homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { homeWords } from '@/constants/homeWords';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { HomePhoto } from './HomePhoto';
import { Rent } from './Rent';
import { ScoreBadge } from './ScoreBadge';

/** How a home is named to a screen reader: "2-bed flat in Camden Town, £1,800 a month". */
export const spokenHome = (home: Pick<Home, 'type' | 'bedrooms' | 'area' | 'rentPcm'>): string =>
  `${homeLabel(home)}, ${formatPounds(home.rentPcm)} ${homeWords.perMonth}`;

interface Props {
  home: Home;
  onPress: () => void;
  score?: number;
  /** Buttons at the photo's top left. */
  controls?: ReactNode;
  /** Tags at the photo's bottom left. */
  tags?: ReactNode;
  /** Under a hairline. It may hold buttons. */
  children?: ReactNode;
}

/** The photo card. */
export function HomeCard({ home, onPress, score, controls, tags, children }: Props): ReactElement {
  return (
    <Panel variant="flush" testID="home-card">
      <Tappable aria-label={spokenHome(home)} onPress={onPress}>
        <HomePhoto url={home.photos[0]?.thumbUrl} style={styles.photo} />
        <View style={styles.facts}>
          <Rent pounds={home.rentPcm} />
          <AppText variant="strong">{homeWords.where(home)}</AppText>
          <AppText variant="small" tone="quiet">
            {homeWords.summary(home)}
          </AppText>
        </View>
      </Tappable>
      {!!children && <View style={styles.extra}>{children}</View>}
      <View style={styles.tags}>
        {tags}
        {home.sample && <Tag tone="onPhoto" label={homeWords.sample} />}
      </View>
      {!!controls && <View style={styles.controls}>{controls}</View>}
      {score !== undefined && <ScoreBadge score={score} style={styles.score} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  photo: { height: sizes.cardPhoto },
  facts: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: 2 },
  extra: {
    marginHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  controls: { position: 'absolute', top: space.md, left: space.md, flexDirection: 'row', gap: space.sm },
  score: { position: 'absolute', top: space.md, right: space.md, pointerEvents: 'none' },
  tags: {
    position: 'absolute',
    top: 0,
    left: space.md,
    right: space.md,
    height: sizes.cardPhoto - space.md,
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    pointerEvents: 'none',
  },
});
