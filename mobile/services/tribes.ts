import type { UseQueryResult } from '@tanstack/react-query';
import { matchingApi } from '#domain/matching/api';
import { searchesApi } from '#domain/searches/api';
import { invitesApi, tribesApi } from '#domain/tribes/api';
import type { Invite, InvitePreview } from '#domain/tribes/invite';
import type { Tribe } from '#domain/tribes/tribe';
import { usePagedRead, useRead, writesThatChange, type PagedRead } from './api';

export const useTribe = (searchId: string): UseQueryResult<Tribe> =>
  useRead(tribesApi.read, { params: { id: searchId } }, { offline: true });

export const useOpenInvites = (searchId: string): PagedRead<typeof invitesApi.list> =>
  usePagedRead(invitesApi.list, { params: { id: searchId } });

/** True once an invite that is on screen has been used or cancelled. */
export function useInviteSpent({ searchId, code }: Invite): boolean {
  const { items, isSuccess, isFetchedAfterMount, hasNextPage } = useOpenInvites(searchId);
  return isSuccess && isFetchedAfterMount && !hasNextPage && !items.some((open) => open.code === code);
}

/** Asked once for each code, since a wrong one counts as a guess. */
export const useInvitePreview = (code: string | null): UseQueryResult<InvitePreview> =>
  useRead(invitesApi.preview, code ? { params: { code } } : null, { staleTime: 60_000 });

const SEARCH_READS = [
  tribesApi.read,
  invitesApi.list,
  searchesApi.list,
  searchesApi.read,
  matchingApi.results,
];

/** A change to who is in a search or to their commutes, after which its results differ too. */
export const useTribeChange = writesThatChange(SEARCH_READS);

export const useInviteWrite = writesThatChange([invitesApi.list]);
