import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { homeLabel } from '#domain/listings/home';
import { commentsApi } from '#domain/tribes/api';
import { MAX_COMMENT_LENGTH } from '#domain/tribes/rating';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import { powersIn, type Tribe } from '#domain/tribes/tribe';
import { isOpenViewing } from '#domain/viewings/viewing';
import { useStack } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { HomeRow } from '@/components/homes/HomeRow';
import { CommentThread } from '@/components/tribes/CommentThread';
import { ProposalNote, StandingTag } from '@/components/tribes/ItemTags';
import { RateButton } from '@/components/tribes/RateButton';
import { RateSheet } from '@/components/tribes/RateSheet';
import { RatingsPanel } from '@/components/tribes/RatingsPanel';
import { ArchivedNotice, WhoSees } from '@/components/tribes/WhoSees';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';

import { HomeViewings } from '@/components/viewings/HomeViewings';
import { commentWords, ratingWords, shortlistWords } from '@/constants/shortlistWords';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useShortlistMoves } from '@/hooks/useShortlistMoves';
import { refresh } from '@/services/api';
import { useAddComment, useShortlistItem } from '@/services/shortlist';
import { useTribe } from '@/services/tribes';

/** Keyed, so that a draft never follows a link to another home. */
export const ShortlistItemScreen = ({ route: { params } }: ScreenProps<'ShortlistItem'>): ReactElement => (
  <Discussion key={params.itemId} {...params} />
);

function Discussion({ searchId, itemId }: { searchId: string; itemId: string }): ReactElement {
  const itemRead = useShortlistItem(searchId, itemId);
  const tribeRead = useTribe(searchId);
  const scroller = useRef<ScrollView>(null);
  const addComment = useAddComment({ inlineErrors: true, onSuccess: () => scroller.current?.scrollToEnd() });
  const draft = useMessageDraft((message) =>
    addComment.mutateAsync({ body: { ...message, shortlistItemId: itemId } }),
  );
  const item = itemRead.data;
  const tribe = tribeRead.data;
  const refetch = (): Promise<unknown> =>
    Promise.all([itemRead.refetch(), tribeRead.refetch(), refresh(commentsApi.list, { itemId })]);
  const both = { data: item && tribe && { item, tribe }, error: itemRead.error ?? tribeRead.error, refetch };

  return (
    <Screen
      title={item ? homeLabel(item.property) : shortlistWords.title}
      subtitle={ratingWords.open}
      onRefresh={refetch}
      scrollRef={scroller}
      footer={
        both.data &&
        powersIn(both.data.tribe).comment && (
          <TextField
            hideLabel
            label={commentWords.field}
            placeholder={commentWords.field}
            value={draft.text}
            onChangeText={draft.setText}
            onSubmitEditing={draft.send}
            returnKeyType="send"
            countTo={draft.text.length > MAX_COMMENT_LENGTH * 0.8 ? MAX_COMMENT_LENGTH : undefined}
            error={draft.failure}
            trailing={
              <IconButton
                icon="send"
                label={commentWords.send}
                disabled={draft.busy || !draft.text.trim()}
                onPress={draft.send}
              />
            }
          />
        )
      }
    >
      <Loaded query={both}>{(loaded) => <Sections {...loaded} />}</Loaded>
    </Screen>
  );
}

function Sections({ item, tribe }: { item: ShortlistItem; tribe: Tribe }): ReactElement {
  const stack = useStack();
  const moves = useShortlistMoves();
  const [rating, setRating] = useState(false);
  const { searchId, propertyId } = item;
  const powers = powersIn(tribe);
  const booked = item.viewingStatus !== null && isOpenViewing({ status: item.viewingStatus });
  const bookable =
    tribe.status === 'active' && item.property.status === 'live' && !item.ruledOutAt && !booked;
  return (
    <>
      <ArchivedNotice tribe={tribe} />
      <Panel>
        <HomeRow
          home={item.property}
          trailing={<Icon name="chevron-right" />}
          onPress={() => stack.navigate('HomeDetail', { propertyId, searchId }, { pop: true })}
        >
          <StandingTag item={item} />
        </HomeRow>
        <ProposalNote item={item} />
        <AppText variant="caption" tone="quiet">
          {item.ruledOutAt
            ? shortlistWords.ruledOutBy(item.ruledOutByName)
            : shortlistWords.addedBy(item.addedByName, item.addedAt)}
        </AppText>
        {bookable && (
          <ActionButton
            compact
            variant="secondary"
            icon="calendar"
            label={shortlistWords.bookViewing}
            onPress={() => stack.navigate('BookViewing', { propertyId, searchId })}
          />
        )}
      </Panel>
      <RatingsPanel item={item} tribe={tribe}>
        {powers.decide && (
          <Row wrap>
            <RateButton item={item} onPress={() => setRating(true)} />
            {item.ruledOutAt ? (
              <ActionButton
                compact
                grow
                variant="secondary"
                icon="rotate-ccw"
                label={shortlistWords.bringBack}
                onPress={() => moves.bringBack(item)}
              />
            ) : (
              <ActionButton
                compact
                grow
                variant="secondary"
                icon="x"
                label={shortlistWords.ruleOut}
                onPress={() => moves.ruleOut(item)}
              />
            )}
          </Row>
        )}
      </RatingsPanel>

      <HomeViewings searchId={searchId} propertyId={propertyId} onRate={() => setRating(true)} />
      <CommentThread item={item} editable={powers.comment} />
      <WhoSees tribe={tribe} />
      {rating && <RateSheet item={item} tribe={tribe} onClose={() => setRating(false)} />}
    </>
  );
}
