import { openPrivateFile } from '../documents/openPrivateFile';

/** Through the share sheet where the browser has one that takes files, and otherwise as a download. */
export async function sharePhoto(url: string, name: string): Promise<void> {
  // The page may show a photo that is kept elsewhere, but may not read it.
  if (!url.startsWith('/')) return void window.open(url, '_blank', 'noopener');
  const asFile = (bytes: BlobPart): ShareData => ({
    files: [new File([bytes], name, { type: 'image/jpeg' })],
  });
  if (!navigator.canShare?.(asFile(''))) return openPrivateFile(url, name);
  const answer = await fetch(url);
  if (!answer.ok) throw new Error(`The photo was refused with ${answer.status}`);
  await navigator.share(asFile(await answer.blob()));
}
