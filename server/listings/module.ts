import type { Topic } from '../context';

export const listingsTopic: Topic = () => undefined;
