import type { UseQueryResult } from '@tanstack/react-query';
import { type HomeDetail, listingsApi } from '#domain/listings/api';
import { useRead } from '@/services/api';

export const useHomeDetail = (propertyId: string, searchId: string | undefined): UseQueryResult<HomeDetail> =>
  useRead(listingsApi.detail, { params: { id: propertyId }, query: { searchId } }, { offline: true });
