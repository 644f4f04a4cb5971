import type { Topic } from '../context';

export const placesTopic: Topic = () => undefined;
