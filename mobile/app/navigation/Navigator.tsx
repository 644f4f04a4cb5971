import {
  DefaultTheme,
  getActionFromState,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { withdrawQuestion } from '@/components/ui/confirm';
import { announceFailure } from '@/components/ui/toasts';
import { palette } from '@/constants/palette';
import { shellWording } from '@/constants/shellWording';
import { WEB_BASE } from '@/constants/web';
import { usePendingLink } from '@/stores/pendingLink';
import { navigationRef } from './actions';
import { lazyScreen } from './lazyScreen';
import { linkConfigFor, stateForLink } from './linkConfig';
import { screensFor } from './registry';
import { RoleTabs } from './RoleTabs';
import type { StackRoutes } from './routes';
import type { Visitor } from './topic';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? `${options.title} · ${shellWording.appName}` : shellWording.appName,
};

/** The screens of one visitor. It is mounted afresh at each sign-in and sign-out. */
export function Navigator({ visitor }: { visitor: Visitor }): ReactElement {
  const [link] = useState(() => firstLink(visitor));
  const [ready, setReady] = useState(false);
  const linking = useMemo(() => addressBarFor(visitor), [visitor]);
  useOpenPendingLink(visitor, ready);

  function onReady(): void {
    if (link?.path === usePendingLink.getState().path) usePendingLink.setState({ path: null });
    setReady(true);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={link?.state}
      documentTitle={documentTitle}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenListeners={{ blur: withdrawQuestion }}>
        {visitor !== 'signedOut' && <Stack.Screen name="Tabs" component={RoleTabs} />}
        {screensFor(visitor).map((entry) => (
          <Stack.Screen
            key={entry.name}
            name={entry.name}
            component={lazyScreen(entry)}
            options={{ title: entry.title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** React Navigation keeps the browser's address and history. Links from outside go through `usePendingLink`. */
const addressBarFor = (visitor: Visitor): LinkingOptions<StackRoutes> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { ...linkConfigFor(visitor), path: WEB_BASE },
});

/** The link that is waiting, if this visitor can open it. */
function firstLink(visitor: Visitor) {
  const { path } = usePendingLink.getState();
  const state = path ? stateForLink(visitor, path) : undefined;
  return state && { path, state };
}

function useOpenPendingLink(visitor: Visitor, ready: boolean): void {
  const path = usePendingLink((state) => state.path);
  useEffect(() => {
    if (!ready || !path) return;
    const state = stateForLink(visitor, path);
    if (!state && visitor === 'signedOut') return;
    usePendingLink.setState({ path: null });

    const action = state && getActionFromState(state, linkConfigFor(visitor));
    if (action) navigationRef.dispatch(action);
    else if (!stateForLink('signedOut', path)) announceFailure(shellWording.wrongRole);
  }, [visitor, ready, path]);
}
