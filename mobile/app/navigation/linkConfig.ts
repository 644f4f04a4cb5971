import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { screensFor, tabsFor } from './registry';
import type { StackRoutes } from './routes';
import type { Visitor } from './topic';

type LinkConfig = NonNullable<LinkingOptions<StackRoutes>['config']>;

const pathsOf = (entries: { name: string; path: string }[]): Record<string, string> =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

/** The links that a visitor can open. Each opens above their first screen, so Back always leads somewhere. */
export function linkConfigFor(visitor: Visitor): LinkConfig {
  const screens = pathsOf(screensFor(visitor));
  return visitor === 'signedOut'
    ? { initialRouteName: 'SignIn', screens }
    : { initialRouteName: 'Tabs', screens: { ...screens, Tabs: { screens: pathsOf(tabsFor(visitor)) } } };
}

/** Undefined when the path is malformed, or is not one of this visitor's screens. */
export function stateForLink(visitor: Visitor, path: string): ReturnType<typeof getStateFromPath> {
  try {
    return getStateFromPath(path, linkConfigFor(visitor));
  } catch {
    return undefined;
  }
}
