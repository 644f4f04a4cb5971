import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { privatePhotoSource } from '../api';

/** Fetches a file that needs the session and hands it to the system, which previews, saves or opens it. */
export async function openPrivateFile(path: string, name: string): Promise<void> {
  const { uri, headers } = privatePhotoSource(path);
  const file = await File.downloadFileAsync(uri, new File(Paths.cache, name), { headers, idempotent: true });
  await shareAsync(file.uri);
}
