import * as Notifications from 'expo-notifications';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { notificationsApi } from '#domain/notifications/api';
import { activityWords } from '@/constants/activityWords';
import { markOpened } from '@/services/activity';
import { call } from '@/services/api';
import { useOnline } from '@/services/offline/connection';
import { useAccount } from '@/stores/session';

const pushData = z.object({ id: z.string(), link: z.string() });

async function registerDevice(): Promise<void> {
  // Android 13 asks for permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: activityWords.pushChannel,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const current = await Notifications.getPermissionsAsync();
  const { granted } =
    !current.granted && current.canAskAgain ? await Notifications.requestPermissionsAsync() : current;
  if (!granted) return;
  const { data: token } = await Notifications.getExpoPushTokenAsync();
  await call(notificationsApi.registerDevice, { body: { token } });
}

/** Registers this phone for push while notifications are on, and opens the screen of a message that is tapped. */
export function usePush(openLink: (path: string) => void): void {
  const { id, notificationsOn } = useAccount();
  const online = useOnline();
  useEffect(() => {
    // Simulators, Expo Go and builds with no Expo project have no token. The activity list works without one.
    if (notificationsOn && online) registerDevice().catch(() => undefined);
  }, [id, notificationsOn, online]);

  useEffect(() => {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const { data } = pushData.safeParse(response?.notification.request.content.data);
      if (!data) return;
      Notifications.clearLastNotificationResponse();
      markOpened(data.id);
      openLink(data.link);
    };
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  }, [openLink]);
}
