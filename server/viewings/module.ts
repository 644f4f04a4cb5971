import type { Topic } from '../context';

export const viewingsTopic: Topic = () => undefined;
