import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { notificationsApi } from '#domain/notifications/api';
import { http } from '@/services/api/http';
import { openApp, serverForThisFile, tap } from '@/testing';

const server = serverForThisFile();

async function seekerWithRentNews() {
  const [ana, agent] = [await server.signUp('seeker', 'Ana'), await server.signUp('agent')];
  const home = await server.publishHome(agent);
  await server.shortlist(ana, (await server.createSearch(ana)).id, home.id);
  const reprice = () => agent.send('PATCH', `/properties/${home.id}`, { rentPcm: 1750 });
  const unread = async () => (await ana.call(notificationsApi.activity)).unread;
  return { ana, reprice, unread };
}

test('news arrives on the bell, and its entry opens the shortlist', async () => {
  const { ana, reprice, unread } = await seekerWithRentNews();
  await reprice();
  await openApp(ana);
  await tap('Activity, 1 unread');
  await tap(/the rent went down from £1,800 to £1,750/);
  await screen.findByText(/^Shortlisted \(1\)/);
  await waitFor(async () => expect(await unread()).toBe(0));
});

test('a phone that allows push is registered, and a tapped message opens its screen', async () => {
  const { ana, reprice, unread } = await seekerWithRentNews();
  const sent = jest.spyOn(http, 'request');
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true } as any);
  await openApp(ana);
  const registration = expect.objectContaining({
    url: '/me/push-token',
    data: { token: 'ExponentPushToken[test]' },
  });
  await waitFor(() => expect(sent).toHaveBeenCalledWith(registration));

  await reprice();
  const [{ id, link }] = (await ana.call(notificationsApi.activity)).items;
  const [onTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
  act(() => onTap({ notification: { request: { content: { data: { id, link } } } } } as any));
  await screen.findByText(/^Shortlisted \(1\)/);
  await waitFor(async () => expect(await unread()).toBe(0));
});
