import type { Topic } from '@/app/navigation/topic';
import {
  refreshConcierge,
  useConciergeRequests,
  useDeskClients,
  useDeskQueue,
} from '@/services/conciergeEvents';

declare module '@/app/navigation/routes' {
  interface StackParams {
    HireConcierge: { package: string; city: string; placeId?: string };
    ConciergePayment: { requestId: string };
    MoveIn: { requestId: string };
  }
}

export const conciergeTopic: Topic = {
  tabs: [
    {
      name: 'Concierge',
      path: 'concierge',
      title: 'Concierge',
      icon: 'key',
      roles: ['seeker'],
      useBadge: () => useConciergeRequests().items.reduce((sum, { unread }) => sum + unread, 0),
      load: () => import('./ConciergeTab').then((file) => file.ConciergeTab),
    },
    {
      name: 'Clients',
      path: 'desk/clients',
      title: 'Clients',
      icon: 'users',
      roles: ['concierge'],
      useBadge: () => useDeskClients().data?.pages[0].waiting,
      load: () => import('./ClientsTab').then((file) => file.ClientsTab),
    },
    {
      name: 'Queue',
      path: 'desk/queue',
      title: 'Queue',
      icon: 'inbox',
      roles: ['concierge'],
      useBadge: () => useDeskQueue().data?.pages[0].total,
      load: () => import('./QueueTab').then((file) => file.QueueTab),
    },
  ],
  screens: [
    {
      name: 'HireConcierge',
      path: 'hire',
      title: 'Your brief',
      roles: ['seeker'],
      load: () => import('./HireScreen').then((file) => file.HireScreen),
    },
    {
      name: 'ConciergePayment',
      path: 'concierge/:requestId/payment',
      title: 'Payment',
      roles: ['seeker'],
      load: () => import('./FeeScreen').then((file) => file.FeeScreen),
    },
    {
      name: 'ConciergeRequest',
      path: 'concierge/:requestId',
      title: 'Concierge',
      roles: ['seeker'],
      load: () => import('./RequestScreen').then((file) => file.RequestScreen),
    },
    {
      name: 'RequestCity',
      path: 'request-city',
      title: 'Request your city',
      roles: ['seeker'],
      load: () => import('./RequestCityScreen').then((file) => file.RequestCityScreen),
    },
    {
      name: 'Thread',
      path: 'concierge/:requestId/messages',
      title: 'Messages',
      roles: ['seeker', 'concierge'],
      load: () => import('./ThreadScreen').then((file) => file.ThreadScreen),
    },
    {
      name: 'MoveIn',
      path: 'concierge/:requestId/move-in',
      title: 'Move-in list',
      roles: ['seeker', 'concierge'],
      load: () => import('./MoveInScreen').then((file) => file.MoveInScreen),
    },
    {
      name: 'DeskClient',
      path: 'desk/clients/:requestId',
      title: 'Client',
      roles: ['concierge'],
      load: () => import('./DeskClientScreen').then((file) => file.DeskClientScreen),
    },
  ],
  onLive: refreshConcierge,
};
