import { privatePhotoSource } from '../api';

const KEEP_MS = 60_000;

/** A plain link can't carry the session, so the file is fetched and then saved as a download. */
export async function openPrivateFile(path: string, name: string): Promise<void> {
  const { uri, headers } = privatePhotoSource(path);
  const answer = await fetch(uri, { headers });
  if (!answer.ok) throw new Error(`The download was refused with ${answer.status}`);
  const href = URL.createObjectURL(await answer.blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
