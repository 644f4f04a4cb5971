export interface LocalFile {
  uri: string;
  name?: string;
  type?: string;
}

/** Adds a file to a multipart body. React Native streams it from its `uri`. */
export async function appendFile(form: FormData, field: string, file: Required<LocalFile>): Promise<void> {
  form.append(field, file as unknown as Blob);
}
