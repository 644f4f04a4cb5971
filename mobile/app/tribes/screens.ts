import type { Topic } from '@/app/navigation/topic';

export const tribesTopic: Topic = { tabs: [], screens: [] };
