import type { Topic } from '@/app/navigation/topic';
import { followTribe } from '@/services/tribeEvents';

declare module '@/app/navigation/routes' {
  interface StackParams {
    /** `items` is shortlist item ids, split by commas. */
    Compare: { searchId: string; items: string };
  }
}

const readers = ['seeker', 'concierge'] as const;

export const tribesTopic: Topic = {
  tabs: [
    {
      name: 'Shortlist',
      path: 'shortlist',
      title: 'Shortlist',
      icon: 'heart',
      roles: ['seeker'],
      load: () => import('./ShortlistScreen').then((file) => file.ShortlistTab),
    },
  ],
  screens: [
    {
      name: 'SearchShortlist',
      path: 'searches/:searchId/shortlist',
      title: 'Shortlist',
      roles: readers,
      load: () => import('./ShortlistScreen').then((file) => file.SearchShortlistScreen),
    },
    {
      name: 'ShortlistItem',
      path: 'searches/:searchId/shortlist/:itemId',
      title: 'Ratings and comments',
      roles: readers,
      load: () => import('./ShortlistItemScreen').then((file) => file.ShortlistItemScreen),
    },
    {
      name: 'Compare',
      path: 'searches/:searchId/compare',
      title: 'Compare',
      roles: readers,
      load: () => import('./CompareScreen').then((file) => file.CompareScreen),
    },
    {
      name: 'Tribe',
      path: 'searches/:searchId/tribe',
      title: 'Tribe',
      roles: readers,
      load: () => import('./TribeScreen').then((file) => file.TribeScreen),
    },
    {
      name: 'Join',
      path: 'join/:code?',
      title: 'Join a tribe',
      roles: ['seeker'],
      load: () => import('./JoinScreen').then((file) => file.JoinScreen),
    },
  ],
  onLive: followTribe,
};
