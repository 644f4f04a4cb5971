import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { photosApi, type Photo } from '#domain/listings/photos';
import { uploadFile } from '@/services/api';
import { prepareUpload, type PickedPhoto } from './prepareUpload';

/** Asks for the photo library at first use. A browser may hand back more than `limit`. */
export async function choosePhotos(limit: number): Promise<PickedPhoto[] | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
  });
  return assets ?? [];
}

export const sendPhoto = async (picked: PickedPhoto): Promise<Photo> =>
  uploadFile(photosApi.upload, { uri: await prepareUpload(picked) });
