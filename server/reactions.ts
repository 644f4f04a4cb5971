import type { HomeStatus } from '#domain/listings/home';
import type { Role } from '#domain/accounts/user';

/**
 * What one topic announces (`work.raise`) and others react to (`context.on`), inside one transaction.
 * It lets a topic clean up after another without the two importing each other.
 */
export interface Happenings {
  /** Each topic removes what it holds of the person. Their row stays, emptied, so that references hold. */
  'account.deleted': { userId: string; role: Role };
  'account.suspended': { userId: string; role: Role };
  /** Homes went live for the first time. One import raises it once per batch. */
  'homes.published': { propertyIds: string[] };
  /** Live homes stopped being live. */
  'homes.withdrawn': { propertyIds: string[]; status: Exclude<HomeStatus, 'live'> };
  'homes.repriced': { changes: { propertyId: string; from: number; to: number }[] };
  /** Raised after the membership has gone, whether they left, were removed or deleted their account. */
  'member.left': { searchId: string; userId: string };
  'search.archived': { searchId: string };
  'search.handedOver': { searchId: string; from: string; to: string };
  /** A request was completed, refunded or cancelled. */
  'concierge.ended': { requestId: string };
}
