import { listingsApi } from '#domain/listings/api';
import { questionsApi } from '#domain/listings/questions';
import type { Topic } from '@/app/navigation/topic';
import { refresh, useRead } from '@/services/api';

declare module '@/app/navigation/routes' {
  interface StackParams {
    ImportListings: undefined;
  }
}

export const listingsTopic: Topic = {
  tabs: [
    {
      name: 'Listings',
      path: 'agent/listings',
      title: 'Listings',
      icon: 'home',
      roles: ['agent'],
      load: () => import('./StockScreen').then((file) => file.StockScreen),
    },
    {
      name: 'Questions',
      path: 'agent/questions',
      title: 'Questions',
      icon: 'message-circle',
      roles: ['agent'],
      useBadge: function useUnansweredCount(): number | undefined {
        return useRead(questionsApi.unanswered).data?.count;
      },
      load: () => import('./QuestionsScreen').then((file) => file.QuestionsScreen),
    },
  ],
  screens: [
    {
      name: 'ListingEditor',
      path: 'listing-editor',
      title: 'Listing',
      roles: ['agent', 'concierge'],
      load: () => import('./ListingEditorScreen').then((file) => file.ListingEditorScreen),
    },
    {
      name: 'ImportListings',
      path: 'agent/import',
      title: 'Import listings',
      roles: ['agent'],
      load: () => import('./ImportScreen').then((file) => file.ImportScreen),
    },
  ],
  onLive({ type, propertyId: id }) {
    if (type !== 'question.updated') return;
    for (const read of [questionsApi.inbox, questionsApi.unanswered]) void refresh(read);
    for (const read of [questionsApi.ofHome, listingsApi.detail]) void refresh(read, { id });
  },
};
