import type { Topic } from '@/app/navigation/topic';

export const notificationsTopic: Topic = { tabs: [], screens: [] };
