import type { Topic } from '../context';

export const matchingTopic: Topic = () => undefined;
