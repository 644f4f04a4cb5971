import type { Topic } from '../context';

export const notificationsTopic: Topic = () => undefined;
