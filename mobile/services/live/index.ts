import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { LIVE_PATH, type LiveEvent } from '#domain/live';
import { queryClient, refreshEverything } from '@/services/api/cache';
import { serverUrl } from '@/services/api/serverUrl';
import { doubtConnection, onConnectionChange } from '@/services/offline/connection';
import { forgetSearch } from '@/services/offline/lostAccess';
import { closeSession } from '@/services/session/lifecycle';
import { openChannel } from './channel';

const listeners = new Set<(event: LiveEvent) => void>();

/** Hears every live event for as long as the component is mounted. */
export function useLiveEvents(listener: (event: LiveEvent) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    const subscriber = (event: LiveEvent): void => hear(event);
    listeners.add(subscriber);
    return () => void listeners.delete(subscriber);
  }, []);
}

/** Runs the live channel for one session. */
export function startLive(token: string): () => void {
  const channel = openChannel({
    url: serverUrl().replace(/^http/, 'ws') + LIVE_PATH,
    token,
    onEvent(event) {
      // The server gives `searchId` only to those who may read the search.
      const lost = event.type === 'access.lost' && (event.searchId ?? event.id);
      if (lost) {
        forgetSearch(lost);
        void refreshEverything();
      }
      listeners.forEach((listener) => listener(event));
    },
    onReady(afterGap) {
      // At the first connection only answers that came before it can have missed an event.
      if (afterGap) void refreshEverything();
      else void queryClient.invalidateQueries({ fetchStatus: 'idle' });
    },
    onDrop: () => void doubtConnection(),
    onSessionOver: () => closeSession('expired'),
  });

  const stopWatching = onConnectionChange((online) => online && channel.wake());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && channel.wake());
  return () => {
    stopWatching();
    appState.remove();
    channel.close();
  };
}
