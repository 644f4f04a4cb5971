export const readPicked = async (uri: string): Promise<ArrayBuffer> => (await fetch(uri)).arrayBuffer();
