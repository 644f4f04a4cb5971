import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import { usePendingLink } from '@/stores/pendingLink';
import type { StackNavigation, StackRoutes, TabRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** `navigate`, `push`, `replace`, `popTo` and `goBack` for the screens above the tabs. */
export const useStack = (): StackNavigation => useNavigation<StackNavigation>();

/** Closes the screens above the tabs and shows one tab. */
export function goToTab(name: keyof TabRoutes): void {
  navigationRef.navigate('Tabs', { screen: name }, { pop: true });
}

/** Opens a path of `screenLinks`: now, or once the person has signed in. */
export function openLink(path: string): void {
  usePendingLink.setState({ path });
}
