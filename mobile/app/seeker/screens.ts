import { ROLES } from '#domain/accounts/user';
import type { Topic } from '@/app/navigation/topic';
import { followSearches } from '@/services/searchEvents';

declare module '@/app/navigation/routes' {
  interface StackParams {
    /** Results that open on one area, or in one order. */
    SomeResults: { searchId: string; area?: string; sort?: string };
    HiddenHomes: { searchId: string };
  }
}

const seekers = ['seeker'] as const;
const readers = ['seeker', 'concierge'] as const;
const results = () => import('./ResultsScreens');

export const seekerTopic: Topic = {
  tabs: [
    {
      name: 'Home',
      path: 'home',
      title: 'Home',
      icon: 'home',
      roles: seekers,
      load: () => import('./HomeScreen').then((file) => file.HomeScreen),
    },
    {
      name: 'Results',
      path: 'results',
      title: 'Results',
      icon: 'search',
      roles: seekers,
      load: () => results().then((file) => file.ResultsTab),
    },
  ],
  screens: [
    {
      name: 'SearchSetup',
      path: 'search-setup',
      title: 'Search set-up',
      roles: seekers,
      load: () => import('./SearchSetupScreen').then((file) => file.SearchSetupScreen),
    },
    {
      name: 'SearchResults',
      path: 'searches/:searchId/results',
      title: 'Results',
      roles: readers,
      load: () => results().then((file) => file.SearchResultsScreen),
    },
    {
      name: 'SomeResults',
      path: 'searches/:searchId/homes',
      title: 'Results',
      roles: readers,
      load: () => results().then((file) => file.SomeResultsScreen),
    },
    {
      name: 'Areas',
      path: 'searches/:searchId/areas',
      title: 'Areas',
      roles: readers,
      load: () => import('./AreasScreen').then((file) => file.AreasScreen),
    },
    {
      name: 'HiddenHomes',
      path: 'searches/:searchId/hidden',
      title: 'Hidden homes',
      roles: readers,
      load: () => import('./HiddenHomesScreen').then((file) => file.HiddenHomesScreen),
    },
    {
      name: 'HomeDetail',
      path: 'homes/:propertyId',
      title: 'Home details',
      roles: ROLES,
      load: () => import('./HomeDetailScreen').then((file) => file.HomeDetailScreen),
    },
    {
      name: 'Taste',
      path: 'taste',
      title: 'Your taste',
      roles: seekers,
      load: () => import('./TasteScreen').then((file) => file.TasteScreen),
    },
  ],
  onLive: followSearches,
};
