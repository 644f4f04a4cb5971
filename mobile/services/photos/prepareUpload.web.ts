import type { PickedPhoto } from './prepareUpload';

/** Safari converts HEIC as it is picked, and the server resizes. */
export const prepareUpload = async ({ uri }: PickedPhoto): Promise<string> => uri;
