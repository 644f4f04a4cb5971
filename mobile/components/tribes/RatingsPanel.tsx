import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RATING_STAGES } from '#domain/tribes/rating';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import type { Tribe } from '#domain/tribes/tribe';
import { ratingBy } from '#domain/tribes/verdict';
import { AppText } from '@/components/ui/AppText';
import { askToConfirm } from '@/components/ui/confirm';
import { Initials } from '@/components/ui/Initials';
import { Panel } from '@/components/ui/Panel';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { compareWords, ratingWords } from '@/constants/shortlistWords';
import { tribeWords } from '@/constants/tribeWords';
import { useDeleteRating } from '@/services/shortlist';
import { useAccount } from '@/stores/session';
import { StarCount } from './StarCount';
import { AverageLine } from './VerdictSummary';

interface Props {
  item: ShortlistItem;
  tribe: Tribe;
  children?: ReactNode;
}

/** Each member's stars, before and after the viewing. */
export function RatingsPanel({ item, tribe, children }: Props): ReactElement {
  const me = useAccount().id;
  const remove = useDeleteRating();
  // The rate sheet, which is where ratings are otherwise deleted, does not open in an archived search.
  const deletable = tribe.status === 'archived' ? item.ratings.filter(({ userId }) => userId === me) : [];
  return (
    <Panel title={ratingWords.heading}>
      <AverageLine item={item} />
      <Divider />
      <Row aria-hidden>
        <Column grow />
        {RATING_STAGES.map((stage) => (
          <AppText key={stage} variant="caption" tone="quiet" centred style={styles.cell}>
            {ratingWords.columns[stage]}
          </AppText>
        ))}
      </Row>
      {tribe.members.map(({ id, displayName }) => (
        <Row key={id}>
          <Initials name={displayName} size={28} />
          <AppText grow>{id === me ? tribeWords.you(displayName) : displayName}</AppText>
          {RATING_STAGES.map((stage) => {
            const stars = ratingBy(item.ratings, id, stage)?.stars;
            return (
              <View
                key={stage}
                accessible
                role="img"
                aria-label={ratingWords.stageVote(displayName, stage, stars)}
                style={styles.cell}
              >
                {stars ? <StarCount stars={stars} /> : <AppText tone="quiet">{compareWords.none}</AppText>}
              </View>
            );
          })}
        </Row>
      ))}
      <AppText variant="caption" tone="quiet">
        {ratingWords.howAveraged}
      </AppText>
      {children}
      {deletable.map(({ id, stage }) => (
        <TextLink
          key={id}
          tone="error"
          icon="trash-2"
          label={ratingWords.removeOf(stage)}
          onPress={async () =>
            (await askToConfirm(ratingWords.removePrompt)) && remove.mutate({ params: { id } })
          }
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ cell: { width: 60, alignItems: 'center' } });
