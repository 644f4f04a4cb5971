import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { currentToken, useSession } from '@/stores/session';
import { privatePhotoSource } from '../api';

/** The app that opens a file may read it later, so it stays in the cache until the session ends. */
function deleteOnSignOut(file: File): void {
  const token = currentToken();
  const stop = useSession.subscribe(() => {
    if (currentToken() === token) return;
    stop();
    if (file.exists) file.delete();
  });
}

/** Fetches a file that needs the session and hands it to the system, which previews, saves or opens it. */
export async function openPrivateFile(path: string, name: string): Promise<void> {
  const { uri, headers } = privatePhotoSource(path);
  const file = await File.downloadFileAsync(uri, new File(Paths.cache, name), { headers, idempotent: true });
  deleteOnSignOut(file);
  await shareAsync(file.uri);
}
