import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ThreadMessage } from '#domain/concierge/thread';
import { homeLabel } from '#domain/listings/home';
import { formatDay, ukDay } from '#domain/time';
import { openLink } from '@/app/navigation/actions';
import { HomeRow } from '@/components/homes/HomeRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { threadWords } from '@/constants/conciergeJourneyWords';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { timeWords } from '@/constants/viewingWords';

const CARD_ICONS = { proposal: 'home', viewing: 'calendar', offer: 'tag', review: 'file-text' } as const;

function ThreadCard({
  text,
  card,
}: {
  text: string;
  card: NonNullable<ThreadMessage['card']>;
}): ReactElement {
  const { kind, home, detail, link } = card;
  const showsHome = home && kind === 'proposal';
  const about = home && !showsHome ? homeLabel(home) : null;
  return (
    <Panel
      style={styles.card}
      aria-label={[`${threadWords.cards[kind]}: ${text}`, about, detail].filter(Boolean).join('. ')}
      onPress={() => openLink(link)}
    >
      <Row>
        <Icon name={CARD_ICONS[kind]} size={16} colour={palette.goldInk} />
        <AppText variant="eyebrow" tone="gold" grow>
          {threadWords.cards[kind]}
        </AppText>
        <Icon name="chevron-right" size={18} colour={palette.control} />
      </Row>
      {showsHome ? <HomeRow home={home} /> : <AppText variant="strong">{text}</AppText>}
      {!!about && <AppText variant="small">{about}</AppText>}
      {!!detail && <AppText variant="small">{detail}</AppText>}
    </Panel>
  );
}

interface Props {
  message: ThreadMessage;
  mine: boolean;
  /** It is the first of its day. */
  dated: boolean;
}

export function ThreadEntry({ message: { text, card, sender, sentAt }, mine, dated }: Props): ReactElement {
  const day = ukDay(sentAt);
  const who = mine ? threadWords.you : sender?.displayName;
  return (
    <Column gap="xs" style={styles.entry}>
      {dated && (
        <AppText variant="eyebrow" tone="quiet" centred style={styles.day}>
          {day === ukDay() ? threadWords.today : formatDay(day)}
        </AppText>
      )}
      <Column gap="xs" align={mine ? 'flex-end' : 'flex-start'}>
        {card ? (
          <ThreadCard text={text} card={card} />
        ) : (
          <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
            <AppText selectable tone={mine ? 'onNavy' : 'ink'}>
              {text}
            </AppText>
          </View>
        )}
        <AppText variant="caption" tone="quiet">
          {[who, timeWords.clock(sentAt)].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.margin, paddingVertical: space.xs + 2 },
  day: { marginVertical: space.sm },
  card: { width: '88%', gap: space.sm, padding: space.md },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 2,
    borderRadius: corners.card,
  },
  mine: { backgroundColor: palette.navy, borderBottomRightRadius: space.xs },
  theirs: { backgroundColor: palette.surface, borderBottomLeftRadius: space.xs, ...depth.card },
});
