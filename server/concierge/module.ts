import type { Topic } from '../context';

export const conciergeTopic: Topic = () => undefined;
