import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { z } from 'zod';
import { accountsApi } from '#domain/accounts/api';
import { endpoint } from '#domain/endpoint';
import { pageOf, pageQuery } from '#domain/fields';
import { photosApi } from '#domain/listings/photos';
import { invitesApi } from '#domain/tribes/api';
import { startLive } from '@/services/live';
import { isOnline, reportUnreachable, watchConnection } from '@/services/offline/connection';
import { closeSession, openSession } from '@/services/session/lifecycle';
import { useSession } from '@/stores/session';
import { device, goOffline, goOnline, serverForThisFile } from '@/testing';
import { TINY_PNG, type TestPerson } from '../../../server/testing/scenes';
import { call, privatePhotoSource, queryClient, uploadFile, usePagedRead, useRead, useWrite } from '.';

const server = serverForThisFile();

const record = z.object({ id: z.string(), city: z.string() });
const read = { method: 'GET', summary: '', audience: 'user' } as const;
const oneSearch = endpoint({ ...read, path: '/searches/:id', response: record });
const searches = endpoint({ ...read, path: '/searches', query: pageQuery, response: pageOf(record) });

const wrapper = ({ children }: PropsWithChildren) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const watchSearch = (id: string) =>
  renderHook(() => ({ ...useRead(oneSearch, { params: { id } }, { offline: true }) }), { wrapper });
const stored = () => [...device.storage].join();

let ana: TestPerson;
let stopWatching: () => void;

beforeEach(async () => {
  ana = await server.signUp();
  openSession({ token: ana.token, user: ana.user });
  stopWatching = watchConnection();
});

afterEach(() => {
  stopWatching();
  closeSession('signedOut');
});

test('a refusal keeps its code and fields, and an answer of the wrong shape is an error', async () => {
  await expect(call(accountsApi.updateMe, { body: { displayName: '' } })).rejects.toMatchObject({
    status: 400,
    fields: { displayName: 'Enter your name' },
  });
  await expect(call({ ...accountsApi.me, response: record })).rejects.toMatchObject({ code: 'bad_answer' });
});

test('a 401 ends the session, but not one that began after the call', async () => {
  await ana.call(accountsApi.signOut);
  const ben = await server.signUp();
  const late = call(accountsApi.me);
  openSession({ token: ben.token, user: ben.user });
  await expect(late).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().session?.user.id).toBe(ben.id);

  await ben.call(accountsApi.signOut);
  await expect(call(accountsApi.me)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toEqual({ session: null, ended: 'expired' });
});

test('a write is blocked offline and is not sent later', async () => {
  goOffline();
  await expect(call(accountsApi.updateMe, { body: { displayName: 'Queued' } })).rejects.toThrow(/offline/);
  goOnline();
  expect((await call(accountsApi.me)).displayName).toBe(ana.user.displayName);
});

test('a write asked for twice at once is sent once, and can be sent again afterwards', async () => {
  const [one, other] = [await server.createSearch(ana), await server.createSearch(ana)];
  const { result } = renderHook(() => useWrite(invitesApi.create), { wrapper });
  const invite = async (searchId: string) => (await result.current.mutateAsync({ body: { searchId } })).code;

  const [first, repeat, elsewhere] = await Promise.all([one.id, one.id, other.id].map(invite));
  expect(repeat).toBe(first);
  expect(elsewhere).not.toBe(first);
  expect(await invite(other.id)).not.toBe(elsewhere);
});

test('a server that answers again ends the offline state by itself', async () => {
  reportUnreachable();
  await waitFor(() => expect(isOnline()).toBe(true));
});

test('every loaded page comes back offline after a restart, for that account alone', async () => {
  for (const city of ['London', 'Cardiff']) await server.createSearch(ana, { city });
  async function loadBothPages() {
    const { result, unmount } = renderHook(
      () => usePagedRead(searches, { query: { limit: 1 } }, { offline: true }),
      {
        wrapper,
      },
    );
    await waitFor(() => expect(result.current.isPending).toBe(false));
    act(() => result.current.loadMore());
    await waitFor(() => expect(result.current.hasNextPage).toBe(false));
    unmount();
    queryClient.clear();
    return result.current.items.map(({ city }) => city).sort();
  }
  expect(await loadBothPages()).toEqual(['Cardiff', 'London']);
  goOffline();
  expect(await loadBothPages()).toEqual(['Cardiff', 'London']);

  const ben = await server.signUp();
  openSession({ token: ben.token, user: ben.user });
  expect(await loadBothPages()).toEqual([]);
});

test.each(['a 403', 'the live channel'])(
  'a removal, learnt from %s, wipes that search and no other',
  async (how) => {
    const owner = await server.signUp();
    const [lost, own] = [await server.createSearch(owner), await server.createSearch(ana)];
    await server.joinTribe(owner, ana, lost.id);
    const [lostRead, ownRead] = [watchSearch(lost.id).result, watchSearch(own.id).result];
    await waitFor(() => expect(lostRead.current.data && ownRead.current.data).toBeDefined());

    const { dataUpdatedAt } = lostRead.current;
    const stopLive = how === 'a 403' ? undefined : startLive(ana.token);
    if (stopLive) await waitFor(() => expect(lostRead.current.dataUpdatedAt).toBeGreaterThan(dataUpdatedAt));
    await owner.send('DELETE', `/searches/${lost.id}/members/${ana.id}`);
    if (!stopLive) await call(oneSearch, { params: { id: lost.id } }).catch(() => undefined);

    await waitFor(() => expect(lostRead.current.error?.code).toBe('outside_tribe'));
    expect(lostRead.current.data).toBeUndefined();
    expect(stored()).not.toContain(lost.id);
    expect(stored()).toContain(own.id);
    stopLive?.();
  },
);

test('uploads a photo, and sends the token for photos to our server alone', async () => {
  const { url } = await uploadFile(photosApi.upload, {
    uri: `data:image/png;base64,${TINY_PNG.toString('base64')}`,
  });
  expect(privatePhotoSource(url)).toEqual({
    uri: server.url + url,
    headers: { Authorization: `Bearer ${ana.token}` },
  });
  for (const other of ['https://photos.example/1.jpg', `${server.url}.example/1.jpg`]) {
    expect(privatePhotoSource(other)).toEqual({ uri: other });
  }
});
