import { offersApi } from '#domain/offers/api';
import { usePagedRead, writesThatChange, type PagedRead } from './api';
import { OFFER_READS } from './viewingEvents';

export const useOffers = (requestId: string): PagedRead<typeof offersApi.ofRequest> =>
  usePagedRead(offersApi.ofRequest, { params: { id: requestId } });

export const useOfferWrite = writesThatChange(OFFER_READS);
