import type { Topic } from '../context';

export const tribesTopic: Topic = () => undefined;
