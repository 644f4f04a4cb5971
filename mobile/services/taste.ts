import type { UseQueryResult } from '@tanstack/react-query';
import { matchingApi } from '#domain/matching/api';
import type { TasteSummary } from '#domain/matching/insights';
import { useRead, useWrite, type Write } from '@/services/api';

export const useTaste = (): UseQueryResult<TasteSummary> => useRead(matchingApi.taste);

export const useResetTaste = (onSuccess: () => void): Write<typeof matchingApi.resetTaste> =>
  useWrite(matchingApi.resetTaste, { refreshes: [matchingApi.taste], onSuccess });
