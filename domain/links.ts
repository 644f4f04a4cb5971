/** Paths of the screens that the server links to, under `/app/` on the web and under the app's scheme on phones. */
export const screenLinks = {
  results: (searchId: string): string => `searches/${searchId}/results`,
  newestHomes: (searchId: string): string => `searches/${searchId}/homes?sort=newest`,
  shortlist: (searchId: string): string => `searches/${searchId}/shortlist`,
  shortlistItem: (searchId: string, itemId: string): string => `searches/${searchId}/shortlist/${itemId}`,
  tribe: (searchId: string): string => `searches/${searchId}/tribe`,
  viewings: (searchId: string): string => `searches/${searchId}/viewings`,
  home: (propertyId: string, searchId?: string): string =>
    `homes/${propertyId}${searchId ? `?searchId=${searchId}` : ''}`,
  join: (code: string): string => `join/${code}`,
  conciergeRequest: (requestId: string): string => `concierge/${requestId}`,
  conciergeThread: (requestId: string): string => `concierge/${requestId}/messages`,
  offers: (requestId: string): string => `concierge/${requestId}/offers`,
  leaseReview: (requestId: string): string => `concierge/${requestId}/lease`,
  deskQueue: (): string => 'desk/queue',
  deskClients: (): string => 'desk/clients',
  deskClient: (requestId: string): string => `desk/clients/${requestId}`,
  agentQuestions: (): string => 'agent/questions',
  agentViewings: (): string => 'agent/viewings',
  agentOffers: (): string => 'agent/offers',
};
