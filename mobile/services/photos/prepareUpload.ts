import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

const LONGEST_SIDE = 2048;

/** The address of a JPEG of modest size: the server can't read an iPhone's HEIC, and mobile data is slow. */
export async function prepareUpload({ uri, width, height }: PickedPhoto): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    edit.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await edit.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
