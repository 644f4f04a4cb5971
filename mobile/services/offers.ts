import type { Endpoint } from '#domain/endpoint';
import { offersApi } from '#domain/offers/api';
import { usePagedRead, useWrite, type PagedRead, type Write, type WriteOptions } from './api';
import { OFFER_READS } from './viewingEvents';

export const useOffers = (requestId: string): PagedRead<typeof offersApi.ofRequest> =>
  usePagedRead(offersApi.ofRequest, { params: { id: requestId } });

export const useOfferWrite = <E extends Endpoint>(endpoint: E, options?: WriteOptions<E>): Write<E> =>
  useWrite(endpoint, { ...options, refreshes: OFFER_READS });
