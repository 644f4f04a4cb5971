import type { Topic } from '@/app/navigation/topic';

export const conciergeTopic: Topic = { tabs: [], screens: [] };
