import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient, refreshEverything } from '@/services/api/cache';
import { onConnectionChange, watchConnection } from '@/services/offline/connection';
import { GestureRoot } from './GestureRoot';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  useEffect(watchConnection, []);
  useEffect(() => onConnectionChange((online) => online && void refreshEverything()), []);
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => appState.remove();
  }, []);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
