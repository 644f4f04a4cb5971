import { notificationsApi } from '#domain/notifications/api';
import { call, refresh, usePagedRead, useRead, useWrite, type PagedRead, type Write } from '@/services/api';

const { activity, markRead } = notificationsApi;

export const useActivity = (): PagedRead<typeof activity> => usePagedRead(activity);

export const useUnreadActivity = (): number => useRead(activity, { query: { limit: 1 } }).data?.unread ?? 0;

export const useMarkActivityRead = (): Write<typeof markRead> =>
  useWrite(markRead, { refreshes: [activity] });

export const refreshActivity = (): void => void refresh(activity);

/** An entry that can't be marked just now stays unread, which is no reason to stop someone opening it. */
export function markOpened(id: string): void {
  call(markRead, { body: { ids: [id] } }).then(refreshActivity, () => undefined);
}
