import type { Topic } from '@/app/navigation/topic';

export const listingsTopic: Topic = { tabs: [], screens: [] };
