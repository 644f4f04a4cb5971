import type { Topic } from '@/app/navigation/topic';
import { followViewings, useWaitingForAgent } from '@/services/viewingEvents';

declare module '@/app/navigation/routes' {
  interface StackParams {
    AgentOffers: undefined;
    LeaseEditor: { requestId: string };
  }
}

const TRIBE_SIDE = ['seeker', 'concierge'] as const;

export const viewingsTopic: Topic = {
  tabs: [
    {
      name: 'AgentViewings',
      path: 'agent/viewings',
      title: 'Viewings',
      icon: 'calendar',
      roles: ['agent'],
      useBadge: function useAnswersOwed(): number | undefined {
        const { requests, offers } = useWaitingForAgent();
        return requests + offers || undefined;
      },
      load: () => import('./AgentInboxScreen').then((file) => file.AgentInboxScreen),
    },
    {
      name: 'Diary',
      path: 'desk/diary',
      title: 'Diary',
      icon: 'calendar',
      roles: ['concierge'],
      load: () => import('./DiaryScreen').then((file) => file.DiaryScreen),
    },
  ],
  screens: [
    {
      name: 'BookViewing',
      path: 'searches/:searchId/book/:propertyId',
      title: 'Book viewing',
      roles: TRIBE_SIDE,
      load: () => import('./BookViewingScreen').then((file) => file.BookViewingScreen),
    },
    {
      name: 'Viewings',
      path: 'searches/:searchId/viewings',
      title: 'Viewings',
      roles: TRIBE_SIDE,
      load: () => import('./ViewingsScreen').then((file) => file.ViewingsScreen),
    },
    {
      name: 'SlotEditor',
      path: 'homes/:propertyId/slots',
      title: 'Viewing slots',
      roles: ['agent', 'concierge'],
      load: () => import('./SlotEditorScreen').then((file) => file.SlotEditorScreen),
    },
    {
      name: 'AgentOffers',
      path: 'agent/offers',
      title: 'Offers',
      roles: ['agent'],
      load: () => import('./AgentInboxScreen').then((file) => file.AgentOffersScreen),
    },
    {
      name: 'ViewingDay',
      path: 'desk/clients/:requestId/viewing-day',
      title: 'Viewing day',
      roles: ['concierge'],
      load: () => import('./ViewingDayScreen').then((file) => file.ViewingDayScreen),
    },
    {
      name: 'Offers',
      path: 'concierge/:requestId/offers',
      title: 'Offers',
      roles: TRIBE_SIDE,
      load: () => import('./OffersScreen').then((file) => file.OffersScreen),
    },
    {
      name: 'LeaseReview',
      path: 'concierge/:requestId/lease',
      title: 'Lease review',
      roles: TRIBE_SIDE,
      load: () => import('./LeaseReviewScreen').then((file) => file.LeaseReviewScreen),
    },
    {
      name: 'LeaseEditor',
      path: 'desk/clients/:requestId/lease',
      title: 'Review the lease',
      roles: ['concierge'],
      load: () => import('./LeaseEditorScreen').then((file) => file.LeaseEditorScreen),
    },
  ],
  onLive: followViewings,
};
