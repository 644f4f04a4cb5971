import type { AnswerOf, Endpoint } from '#domain/endpoint';
import { currentToken } from '@/stores/session';
import { exchange } from './call';
import { appendFile, type LocalFile } from './filePart';
import { serverUrl } from './serverUrl';

/** Sends a file on the device as the multipart field `file`. */
export async function uploadFile<E extends Endpoint>(
  endpoint: E,
  { uri, name = 'photo.jpg', type = 'image/jpeg' }: LocalFile,
): Promise<AnswerOf<E>> {
  const body = new FormData();
  await appendFile(body, 'file', { uri, name, type });
  return exchange(endpoint, { body });
}

/** The server's answers may give addresses relative to it. */
export const absoluteUrl = (url: string): string => (url.startsWith('/') ? serverUrl() + url : url);

interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** An expo-image source for a photo that needs the session. The token only ever goes to our own server. */
export function privatePhotoSource(url: string): PhotoSource {
  const uri = absoluteUrl(url);
  const token = currentToken();
  return token && uri.startsWith(`${serverUrl()}/`)
    ? { uri, headers: { Authorization: `Bearer ${token}` } }
    : { uri };
}
