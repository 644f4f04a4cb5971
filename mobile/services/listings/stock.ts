import { deskApi } from '#domain/concierge/desk';
import { listingsApi } from '#domain/listings/api';
import type { HomeStatus } from '#domain/listings/home';
import { importApi } from '#domain/listings/importing';
import {
  refreshEverything,
  usePagedRead,
  useRead,
  useWrite,
  writesThatChange,
  type PagedRead,
  type Write,
} from '../api';

export const useStock = (status: HomeStatus | undefined, q: string): PagedRead<typeof listingsApi.mine> =>
  usePagedRead(listingsApi.mine, { query: { status, q: q || undefined } }, { keepPrevious: true });

export const useHasDeleted = (enabled: boolean): boolean =>
  Boolean(
    useRead(listingsApi.mine, { query: { status: 'removed', limit: 1 } }, { enabled }).data?.items.length,
  );

export const useListingWrite = writesThatChange([listingsApi.mine, listingsApi.detail]);

/** It changes a shortlist, a thread and a client's progress at once. */
export const useAddFoundHome = (): Write<typeof deskApi.addFoundHome> =>
  useWrite(deskApi.addFoundHome, { inlineErrors: true, onSuccess: () => void refreshEverything() });

export const useImportFile = (): Write<typeof importApi.importFile> =>
  useListingWrite(importApi.importFile, { inlineErrors: true });
