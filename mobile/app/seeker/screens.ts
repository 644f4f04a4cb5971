import type { Topic } from '@/app/navigation/topic';

export const seekerTopic: Topic = { tabs: [], screens: [] };
