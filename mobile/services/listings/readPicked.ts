import { File } from 'expo-file-system';

/** The bytes of a picked document. The server works out their encoding. */
export const readPicked = (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer();
