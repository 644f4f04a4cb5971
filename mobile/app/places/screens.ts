import type { Topic } from '@/app/navigation/topic';

export const placesTopic: Topic = { tabs: [], screens: [] };
