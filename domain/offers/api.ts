import { endpoint } from '../endpoint';
import { pageOf, pageQuery } from '../fields';
import { newOfferSchema, offerMoveSchema, offerSchema } from './offer';

export const offersApi = {
  draft: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/offers',
    summary: 'Draft an offer. The agent sees nothing until the client approves it',
    audience: ['concierge'],
    body: newOfferSchema,
    response: offerSchema,
  }),
  ofRequest: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/offers',
    summary: "A client's offers with their history, newest first",
    audience: ['seeker', 'concierge'],
    query: pageQuery,
    response: pageOf(offerSchema),
  }),
  move: endpoint({
    method: 'POST',
    path: '/offers/:id/moves',
    summary: "Make one of the offer's `moves`",
    audience: 'user',
    body: offerMoveSchema,
    response: offerSchema,
  }),
  inbox: endpoint({
    method: 'GET',
    path: '/agent/offers',
    summary: "Offers for the agent's homes, latest change first",
    audience: ['agent'],
    query: pageQuery,
    response: pageOf(offerSchema),
  }),
};
