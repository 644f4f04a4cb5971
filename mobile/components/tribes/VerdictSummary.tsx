import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Rating } from '#domain/tribes/rating';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import type { Member } from '#domain/tribes/tribe';
import { agreementOf, countedRatings, yetToRate } from '#domain/tribes/verdict';
import { AppText } from '@/components/ui/AppText';
import { Initials } from '@/components/ui/Initials';
import { Column, Row } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';
import { Tag } from '@/components/ui/Tag';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { ratingWords } from '@/constants/shortlistWords';
import { space } from '@/constants/space';
import { useAccount } from '@/stores/session';
import { StarCount } from './StarCount';

const AGREEMENT_LOOKS = {
  agreed: { tone: 'good', icon: 'check' },
  mixed: { tone: 'neutral', icon: 'more-horizontal' },
  split: { tone: 'warning', icon: 'alert-triangle' },
} as const;

function AgreementTag({ ratings }: { ratings: Rating[] }): ReactNode {
  const agreement = agreementOf(ratings);
  return agreement && <Tag label={ratingWords.agreement[agreement]} {...AGREEMENT_LOOKS[agreement]} />;
}

export function AverageLine({ item: { averageStars, ratings } }: { item: ShortlistItem }): ReactElement {
  if (averageStars === null) return <AppText tone="quiet">{ratingWords.unrated}</AppText>;
  return (
    <Row wrap spread>
      <Row>
        <AppText variant="heading" aria-hidden>
          {ratingWords.average(averageStars)}
        </AppText>
        <Stars value={averageStars} size={18} />
      </Row>
      <AgreementTag ratings={ratings} />
    </Row>
  );
}

/** The average beside each person's stars, so that 5, 5, 1 does not pass for 4, 4, 3. */
export function VerdictSummary({ item, members }: { item: ShortlistItem; members: Member[] }): ReactElement {
  const me = useAccount().id;
  const seatOf = ({ userId }: Rating): number => members.findIndex(({ id }) => id === userId);
  const votes = countedRatings(item.ratings).sort((a, b) => seatOf(a) - seatOf(b));
  const waiting = yetToRate(members, item.ratings).map(({ id, displayName }) =>
    id === me ? ratingWords.you : displayName,
  );
  return (
    <Column gap="sm">
      <AverageLine item={item} />
      {votes.length > 0 && (
        <Row wrap gap="xs">
          {votes.map(({ id, userId, displayName, stars }) => {
            const name = userId === me ? ratingWords.you : displayName;
            return (
              <Row
                key={id}
                gap="xs"
                accessible
                role="img"
                aria-label={ratingWords.vote(name, stars)}
                style={styles.vote}
              >
                <Initials name={displayName} size={22} />
                <AppText variant="small" numberOfLines={1} style={styles.name}>
                  {name}
                </AppText>
                <StarCount stars={stars} />
              </Row>
            );
          })}
        </Row>
      )}
      {votes.length > 0 && waiting.length > 0 && (
        <AppText variant="small" tone="gold">
          {ratingWords.waitingFor(waiting)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  vote: {
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.sm,
    borderRadius: corners.pill,
    backgroundColor: palette.sunken,
  },
  name: { flexShrink: 1 },
});
