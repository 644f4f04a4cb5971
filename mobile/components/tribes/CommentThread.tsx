import { useState, type ReactElement, type ReactNode } from 'react';
import type { Rating, TribeComment } from '#domain/tribes/rating';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Initials } from '@/components/ui/Initials';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { kitWords } from '@/constants/kitWords';
import { commentWords, ratingWords, stageWords } from '@/constants/shortlistWords';
import { useComments } from '@/services/shortlist';
import { useAccount } from '@/stores/session';
import { EditCommentSheet } from './EditCommentSheet';

type Post = Rating | TribeComment;

/** Ratings that say or show something, and free remarks, oldest first. */
export function CommentThread({ item, editable }: { item: ShortlistItem; editable: boolean }): ReactElement {
  const me = useAccount().id;
  const remarks = useComments(item.searchId, item.id);
  const [editing, setEditing] = useState<TribeComment>();
  const posts = [
    ...item.ratings.filter(({ comment, photos }) => comment || photos.length > 0),
    ...remarks.items,
  ].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return (
    <Panel title={commentWords.heading}>
      {remarks.hasNextPage && <TextLink label={commentWords.earlier} onPress={remarks.loadMore} />}
      {posts.map((post) =>
        'stars' in post ? (
          <PostRow key={post.id} post={post}>
            <Row wrap>
              <Stars value={post.stars} size={14} />
              <AppText variant="caption" tone="quiet">
                {stageWords[post.stage]}
              </AppText>
            </Row>
            {!!post.comment && <AppText>{post.comment}</AppText>}
            <PhotoStrip photos={post.photos} label={ratingWords.photosOf(post.displayName)} />
          </PostRow>
        ) : (
          <PostRow
            key={post.id}
            post={post}
            action={
              editable &&
              post.userId === me && (
                <IconButton
                  icon="more-horizontal"
                  label={commentWords.edit}
                  onPress={() => setEditing(post)}
                />
              )
            }
          >
            <AppText>{post.text}</AppText>
          </PostRow>
        ),
      )}
      {item.commentCount === 0 && posts.length === 0 && <AppText tone="quiet">{commentWords.none}</AppText>}
      {remarks.isError && !remarks.data && item.commentCount > posts.length && (
        <Notice
          tone="neutral"
          message={commentWords.savedOnly}
          action={{ label: kitWords.retry, onPress: remarks.refetch }}
        />
      )}
      {editing && <EditCommentSheet comment={editing} onClose={() => setEditing(undefined)} />}
    </Panel>
  );
}

function PostRow({
  post,
  action,
  children,
}: {
  post: Post;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Row align="flex-start" gap="md">
      <Initials name={post.displayName} size={32} />
      <Column gap="xs" grow>
        <Row wrap>
          <AppText variant="label">{post.displayName}</AppText>
          {'byConcierge' in post && post.byConcierge && <Tag tone="gold" label={commentWords.concierge} />}
          <AppText variant="caption" tone="quiet">
            {commentWords.when(post.createdAt, post.editedAt !== null)}
          </AppText>
        </Row>
        {children}
      </Column>
      {action}
    </Row>
  );
}
