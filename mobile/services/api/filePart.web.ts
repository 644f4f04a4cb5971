import type { LocalFile } from './filePart';

export async function appendFile(form: FormData, field: string, file: Required<LocalFile>): Promise<void> {
  const content = await fetch(file.uri);
  form.append(field, await content.blob(), file.name);
}
