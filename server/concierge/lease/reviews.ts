import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { checkLease } from '#domain/lease/checkLease';
import { tallyFindings } from '#domain/lease/finding';
import { MAX_LEASE_VERSIONS, type LeaseDraft, type LeaseReview } from '#domain/lease/review';
import { screenLinks } from '#domain/links';
import { homeLabel } from '#domain/listings/home';
import { users } from '../../accounts/tables';
import { requireHome } from '../../listings/visibility';
import { recordActivity } from '../../notifications/record';
import { NOW } from '../../platform/database/columns';
import type { Db } from '../../platform/database/types';
import { conflict, invalid, notFound } from '../../platform/refusal';
import type { Caller } from '../../platform/route';
import type { Work } from '../../platform/work';
import { postCard } from '../cards';
import { tellFollowers } from '../changes';
import { followersOf, lockRequest, sharedSearchIds } from '../standing';
import type { RequestRow } from '../tables';
import { leaseDocuments, leaseReviews } from './tables';

export const isPublished: SQL = isNotNull(leaseReviews.version);

/** The draft, which has no date, comes first. */
export async function reviewsOf(db: Db, requestId: string, which?: SQL): Promise<LeaseReview[]> {
  const { id, name, bytes } = leaseDocuments;
  const rows = await db
    .select({ review: leaseReviews, authorName: users.displayName, document: { id, name, bytes } })
    .from(leaseReviews)
    .innerJoin(users, eq(users.id, leaseReviews.authorId))
    .leftJoin(leaseDocuments, eq(id, leaseReviews.documentId))
    .where(and(eq(leaseReviews.requestId, requestId), which))
    .orderBy(desc(leaseReviews.publishedAt), desc(leaseReviews.version));
  return rows.map(({ review, ...rest }) => ({ ...review, ...rest }));
}

type Content = Omit<typeof leaseReviews.$inferSelect, 'id' | 'version' | 'publishedAt'>;

/** Checks a draft and clears the way for it. The request's lock keeps versions in order. */
async function prepare(
  work: Work,
  caller: Caller,
  requestId: string,
  draft: LeaseDraft,
): Promise<[RequestRow, Content]> {
  const { tx } = work;
  const request = await lockRequest(tx, requestId, caller.id, { as: ['concierge'], full: true });
  const home = await requireHome(tx, draft.propertyId, caller.id);
  if (home.privateSearchId && !(await sharedSearchIds(tx, requestId)).includes(home.privateSearchId))
    throw notFound('that home');
  const documentId = draft.documentId?.toLowerCase() ?? null;
  const ours = eq(leaseDocuments.requestId, requestId);
  if (documentId && (await tx.$count(leaseDocuments, and(ours, eq(leaseDocuments.id, documentId)))) === 0)
    throw invalid('documentId', "That PDF can't be used here. Attach it again");
  await tx
    .delete(leaseReviews)
    .where(and(eq(leaseReviews.requestId, requestId), isNull(leaseReviews.version)));
  const { nation } = home;
  const findings = checkLease({ ...draft.terms, nation });
  return [
    request,
    { ...draft, requestId, documentId, nation, findings, homeLabel: homeLabel(home), authorId: caller.id },
  ];
}

export async function saveDraft(
  work: Work,
  caller: Caller,
  requestId: string,
  draft: LeaseDraft,
): Promise<LeaseReview> {
  const [, content] = await prepare(work, caller, requestId, draft);
  await work.tx.insert(leaseReviews).values(content);
  return (await reviewsOf(work.tx, requestId, isNull(leaseReviews.version)))[0];
}

const saysTheSame = (review: LeaseReview, { terms, summary, notes, documentId }: Content): boolean =>
  isDeepStrictEqual(
    [review.terms, review.summary, review.notes, review.document?.id ?? null],
    [terms, summary, notes, documentId],
  );

export async function publishReview(
  work: Work,
  caller: Caller,
  requestId: string,
  draft: LeaseDraft,
): Promise<LeaseReview> {
  const [request, content] = await prepare(work, caller, requestId, draft);
  const earlier = await reviewsOf(work.tx, requestId);
  const previous = earlier.find(({ propertyId }) => propertyId === draft.propertyId);
  if (previous && saysTheSame(previous, content)) return previous;
  if (earlier.length >= MAX_LEASE_VERSIONS)
    throw conflict('too_many_versions', `A request takes up to ${MAX_LEASE_VERSIONS} lease reviews`);
  const version = (previous?.version ?? 0) + 1;
  const [{ id }] = await work.tx
    .insert(leaseReviews)
    .values({ ...content, version, publishedAt: NOW })
    .returning({ id: leaseReviews.id });

  const link = screenLinks.leaseReview(requestId);
  const title = version === 1 ? 'Lease review' : `Lease review, version ${version}`;
  const detail = tallyFindings(content.findings);
  const actorId = caller.id;
  await postCard(work, requestId, {
    kind: 'review',
    refId: id,
    link,
    title,
    detail,
    propertyId: draft.propertyId,
    actorId,
  });
  await tellFollowers(work, request);
  const userIds = await followersOf(work.tx, request);
  await recordActivity(work, {
    kind: 'concierge',
    text: `${title}: ${content.homeLabel}`,
    link,
    userIds,
    actorId,
  });
  return (await reviewsOf(work.tx, requestId, eq(leaseReviews.id, id)))[0];
}
