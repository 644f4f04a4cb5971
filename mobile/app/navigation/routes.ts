import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export interface TabParams {
  Home: undefined;
  Results: undefined;
  Shortlist: undefined;
  Concierge: undefined;
  Listings: undefined;
  Questions: undefined;
  AgentViewings: undefined;
  Clients: undefined;
  Queue: undefined;
  Diary: undefined;
  Profile: undefined;
}

/**
 * The screens that one topic opens in another. A topic adds those that only it opens in its own screens file,
 * with `declare module '@/app/navigation/routes'`. Params are strings, since they travel in links.
 */
export interface StackParams {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  SearchSetup: { searchId?: string } | undefined;
  SearchResults: { searchId: string };
  Areas: { searchId: string };
  HomeDetail: { propertyId: string; searchId?: string };
  Taste: undefined;

  SearchShortlist: { searchId: string };
  ShortlistItem: { searchId: string; itemId: string };
  Tribe: { searchId: string };
  Join: { code?: string } | undefined;

  ListingEditor: { propertyId?: string; privateSearchId?: string } | undefined;

  BookViewing: { propertyId: string; searchId: string };
  Viewings: { searchId: string };
  SlotEditor: { propertyId: string };
  ViewingDay: { requestId: string };
  Offers: { requestId: string };
  LeaseReview: { requestId: string };

  ConciergeRequest: { requestId: string };
  Thread: { requestId: string };
  DeskClient: { requestId: string };
  RequestCity: { city?: string; placeId?: string } | undefined;

  Credits: undefined;
  Activity: undefined;
}

// React Navigation wants type aliases, and only interfaces can be added to.
export type TabRoutes = { [Name in keyof TabParams]: TabParams[Name] };
export type StackRoutes = { [Name in keyof StackParams]: StackParams[Name] };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
