export const activityWords = {
  title: 'Activity',
  open: (unread: number): string => (unread > 0 ? `Activity, ${unread} unread` : 'Activity'),
  unread: (count: number): string => (count > 0 ? `${count} unread` : 'All read'),
  new: 'New',
  markAll: 'Mark all as read',
  emptyTitle: 'Nothing new yet',
  emptyAdvice: {
    seeker: 'Strong new matches, rent changes, viewings and news from your tribe will appear here.',
    agent: 'Questions, viewing requests and offers on your listings will appear here.',
    concierge: 'Messages from your clients and news of their viewings and offers will appear here.',
  },
  pushChannel: 'Tribe, viewing and concierge updates',
};
