import type { ComponentType } from 'react';
import type { Account, Role } from '#domain/accounts/user';
import type { LiveEvent } from '#domain/live';
import type { IconName } from '@/components/ui/Icon';
import type { ScreenProps, StackRoutes, TabRoutes } from './routes';

interface Destination<Name, Props> {
  name: Name;
  /** Its link, such as `searches/:searchId/tribe`. Params that are not named in it go in the query string. */
  path: string;
  /** The browser's title for the page, and a tab's label. */
  title: string;
  /** An `import()`, so that the browser downloads the screen only when it is opened. */
  load: () => Promise<ComponentType<Props>>;
}

export interface TabEntry extends Destination<keyof TabRoutes, object> {
  icon: IconName;
  roles: readonly Role[];
  /** A hook that counts what is waiting behind the tab. */
  useBadge?: () => number | undefined;
}

export type Visitor = Role | 'signedOut';

export type ScreenEntry = {
  [Name in keyof StackRoutes]: Destination<Name, ScreenProps<Name>> & { roles: readonly Visitor[] };
}[keyof StackRoutes];

/** All that one topic adds to the app. It is in the first download, so it should import little. */
export interface Topic {
  tabs?: TabEntry[];
  screens?: ScreenEntry[];
  /** Hears every live event while someone is signed in, whatever screen they are on. */
  onLive?: (event: LiveEvent, account: Account) => void;
  /** A hook that runs for as long as someone is signed in. */
  useWhileSignedIn?: () => void;
}
