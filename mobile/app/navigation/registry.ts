import type { Role } from '#domain/accounts/user';
import { accountTopic } from '@/app/account/screens';
import { conciergeTopic } from '@/app/concierge/screens';
import { entryTopic } from '@/app/entry/screens';
import { listingsTopic } from '@/app/listings/screens';
import { notificationsTopic } from '@/app/notifications/screens';
import { placesTopic } from '@/app/places/screens';
import { seekerTopic } from '@/app/seeker/screens';
import { tribesTopic } from '@/app/tribes/screens';
import { viewingsTopic } from '@/app/viewings/screens';
import type { ScreenEntry, TabEntry, Topic, Visitor } from './topic';

/** Tabs appear in the order of their topics. */
export const topics: Topic[] = [
  entryTopic,
  seekerTopic,
  tribesTopic,
  listingsTopic,
  conciergeTopic,
  viewingsTopic,
  placesTopic,
  notificationsTopic,
  accountTopic,
];

export const tabsFor = (role: Role): TabEntry[] =>
  topics.flatMap(({ tabs = [] }) => tabs).filter(({ roles }) => roles.includes(role));

export const screensFor = (visitor: Visitor): ScreenEntry[] =>
  topics.flatMap(({ screens = [] }) => screens).filter(({ roles }) => roles.includes(visitor));
