import type { Home } from '#domain/listings/home';
import { properties } from '../listings/tables';

const { id, agentId, privateSearchId, status, type, bedrooms, area, nation, rentPcm } = properties;

/** What viewings and offers need to know of a home. */
export const homeFacts = { id, agentId, privateSearchId, status, type, bedrooms, area, nation, rentPcm };
export type HomeFacts = Pick<Home, Exclude<keyof typeof homeFacts, 'privateSearchId'>> & {
  privateSearchId: string | null;
};

/** The agent to tell. A home found elsewhere has none here. */
export const agentsOf = (home: HomeFacts): string[] => (home.privateSearchId ? [] : [home.agentId]);

/** Why a viewing or an offer was cancelled. Both sides read these, so they say nothing of the tribe's affairs. */
export const withdrawalReason = (status: 'let' | 'removed'): string =>
  status === 'let' ? 'The home has been let' : 'The home is no longer available';

export const NO_LONGER_LOOKING = 'The seeker is no longer looking';
export const CONCIERGE_GONE = 'The concierge is no longer acting';
