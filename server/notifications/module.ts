import type { Topic } from '../context';
import { serveActivity } from './activityList';
import { serveLiveSocket } from './liveSocket';
import { servePush } from './push';

export const notificationsTopic: Topic = (context, route, app) => {
  serveLiveSocket(context, app);
  serveActivity(context, route);
  servePush(context, route);
};
