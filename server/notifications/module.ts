import type { Topic } from '../context';
import { serveActivity } from './activityList';
import { serveLiveSocket } from './liveSocket';
import { watchForMatches } from './matchAlerts';
import { servePush } from './push';
import { announceRentChanges, announceWithdrawals } from './shortlistAlerts';

export const notificationsTopic: Topic = (context, route, app) => {
  serveLiveSocket(context, app);
  serveActivity(context, route);
  servePush(context, route);
  watchForMatches(context);
  context.on('homes.repriced', announceRentChanges);
  context.on('homes.withdrawn', announceWithdrawals);
};
