import { screen } from '@testing-library/react-native';
import { openApp, openTab, serverForThisFile } from '@/testing';
import { uploadFile } from '@/services/api';
import { photosApi } from '#domain/listings/photos';
import { TINY_PNG } from '../../../server/testing/scenes';

const server = serverForThisFile();

test('opens', async () => {
  await openApp(await server.signUp('seeker', 'Ana'), 'profile');
  await openTab('Profile');
  await screen.findByText('Ana');
  await uploadFile(photosApi.upload, { uri: `data:image/png;base64,${TINY_PNG.toString('base64')}` });
});
