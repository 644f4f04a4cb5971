import type { Topic } from '../context';
import { serveActivity } from './activityList';
import { serveLiveSocket } from './liveSocket';

export const notificationsTopic: Topic = (context, route, app) => {
  serveLiveSocket(context, app);
  serveActivity(context, route);
};
