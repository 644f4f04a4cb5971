import type { Topic } from '@/app/navigation/topic';

export const viewingsTopic: Topic = { tabs: [], screens: [] };
