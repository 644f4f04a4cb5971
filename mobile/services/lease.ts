import type { UseQueryResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { fillPath, type Endpoint } from '#domain/endpoint';
import type { Page } from '#domain/fields';
import { leaseApi } from '#domain/lease/api';
import { MAX_LEASE_BYTES, type LeaseDocument, type LeaseReview } from '#domain/lease/review';
import { leaseEditorWords } from '@/constants/leaseWords';
import { CallError, call, useRead, useWrite, type Write, type WriteOptions } from './api';
import { appendFile } from './api/filePart';
import { openPrivateFile } from './documents/openPrivateFile';

const PDF = 'application/pdf';

export const useLeaseReviews = (requestId: string): UseQueryResult<Page<LeaseReview>> =>
  useRead(leaseApi.reviews, { params: { id: requestId } });

export const useLeaseWrite = <E extends Endpoint>(endpoint: E, options?: WriteOptions<E>): Write<E> =>
  useWrite(endpoint, { ...options, inlineErrors: true, refreshes: [leaseApi.reviews] });

/** Has the person pick a PDF, and uploads it. Null if they pick none. */
export async function attachLease(requestId: string, onPicked: () => void): Promise<LeaseDocument | null> {
  const file = (await getDocumentAsync({ type: PDF, base64: false })).assets?.[0];
  if (!file) return null;
  if ((file.size ?? 0) > MAX_LEASE_BYTES)
    throw new CallError({ code: 'too_large', message: leaseEditorWords.tooLarge(MAX_LEASE_BYTES) });
  onPicked();
  const body = new FormData();
  await appendFile(body, 'file', { uri: file.uri, name: 'lease.pdf', type: PDF });
  return call(leaseApi.upload, { params: { id: requestId }, query: { name: file.name }, body });
}

export const openLease = (requestId: string, { id }: LeaseDocument): Promise<void> =>
  openPrivateFile(fillPath(leaseApi.download.path, { id: requestId, documentId: id }), 'lease.pdf');
