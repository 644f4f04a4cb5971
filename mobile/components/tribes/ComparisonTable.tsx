import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import type { ComparedHome } from '#domain/tribes/shortlist';
import { isGone } from '#domain/tribes/verdict';
import { useStack } from '@/app/navigation/actions';
import { spokenHome } from '@/components/homes/HomeCard';
import { HomePhoto } from '@/components/homes/HomePhoto';
import { AppText } from '@/components/ui/AppText';
import { Panel, Section } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { compareWords } from '@/constants/shortlistWords';
import { space } from '@/constants/space';
import type { ComparisonCell, ComparisonRow } from '@/utils/comparisonRows';

/** The columns' heads. Row labels sit above their cells, so four homes fit a phone without scrolling sideways. */
export function ComparisonHeads({ homes }: { homes: ComparedHome[] }): ReactElement {
  const stack = useStack();
  return (
    <Row gap="xs" align="flex-start" style={styles.heads}>
      {homes.map((home) => (
        <Tappable
          key={home.id}
          aria-label={spokenHome(home.property)}
          onPress={() => stack.navigate('ShortlistItem', { searchId: home.searchId, itemId: home.id })}
          style={styles.head}
        >
          <HomePhoto url={home.property.photos[0]?.thumbUrl} style={styles.photo} />
          <AppText variant="caption" centred numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {home.property.area}
          </AppText>
          <AppText variant="caption" tone="quiet" centred maxFontSizeMultiplier={1.3}>
            {formatPounds(home.property.rentPcm)}
          </AppText>
          {isGone(home) && (
            <AppText variant="caption" tone="error" centred maxFontSizeMultiplier={1.3}>
              {compareWords.gone}
            </AppText>
          )}
        </Tappable>
      ))}
    </Row>
  );
}

function Cell({ cell, home }: { cell: ComparisonCell; home: ComparedHome }): ReactElement {
  const { text, note, spoken, warning, best } = cell;
  const said = [spoken ?? text, !spoken && note, best && compareWords.best].filter(Boolean).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${homeLabel(home.property)}: ${said}`}
      style={[styles.cell, best && styles.best, warning && styles.warning]}
    >
      <AppText
        variant="label"
        centred
        tone={warning ? 'warning' : best ? 'good' : 'ink'}
        style={styles.words}
      >
        {text}
      </AppText>
      {!!note && (
        <AppText variant="caption" centred tone={warning ? 'warning' : 'quiet'} style={styles.words}>
          {note}
        </AppText>
      )}
    </View>
  );
}

interface Props {
  title: string;
  homes: ComparedHome[];
  rows: ComparisonRow[];
  children?: ReactNode;
}

export function ComparisonTable({ title, homes, rows, children }: Props): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Panel style={styles.panel}>
        {rows.map(({ label, cells }, rowIndex) => (
          <Column key={rowIndex} gap="xs">
            <AppText variant="caption" tone="quiet" style={styles.label}>
              {label}
            </AppText>
            <Row gap="xs" align="stretch">
              {cells.map((cell, index) => (
                <Cell key={homes[index].id} cell={cell} home={homes[index]} />
              ))}
            </Row>
          </Column>
        ))}
        {!!children && <View style={styles.label}>{children}</View>}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  heads: { paddingHorizontal: space.sm },
  head: { flex: 1 },
  photo: { height: 56, marginBottom: space.xs, borderRadius: corners.field },
  panel: { paddingHorizontal: space.sm, paddingVertical: space.md },
  label: { paddingHorizontal: space.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: corners.field,
    backgroundColor: palette.page,
  },
  words: { maxWidth: '100%' },
  best: { backgroundColor: palette.goodWash },
  warning: { backgroundColor: palette.warningWash },
});
