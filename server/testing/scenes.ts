import { randomUUID } from 'node:crypto';
import type { Account, Role } from '#domain/accounts/user';
import type { Home } from '#domain/listings/home';
import type { Photo } from '#domain/listings/photos';
import type { Search } from '#domain/searches/search';
import { createApiClient, succeeded, type ApiClient, type Outcome } from '../platform/apiClient';
import { httpTransport } from '../platform/httpTransport';

export interface TestPerson extends ApiClient {
  id: string;
  token: string;
  email: string;
  password: string;
  user: Account;
}

/** Common set-ups, made through the public API alone, so that server, Jest and browser tests share them. */
export interface Scenes {
  anonymous: ApiClient;
  admin: ApiClient;
  signUp(role?: Role, displayName?: string): Promise<TestPerson>;
  uploadPhoto(person: ApiClient): Promise<Photo>;
  /** A live two-bed flat in Camden at £1,800, unless `changes` says otherwise. */
  publishHome(agent: ApiClient, changes?: object): Promise<Home>;
  /** A London search for £500 to £2,000 with no commuters, unless `changes` says otherwise. */
  createSearch(owner: ApiClient, changes?: object): Promise<Search>;
  joinTribe(inviter: ApiClient, joiner: ApiClient, searchId: string): Promise<void>;
  shortlist(member: ApiClient, searchId: string, propertyId: string): Promise<{ id: string }>;
  /** A paid request, claimed by `concierge`, with the search shared. */
  hireConcierge(
    client: ApiClient,
    concierge: ApiClient,
    searchId: string,
    changes?: object,
  ): Promise<{ id: string }>;
}

export const CAMDEN = { lat: 51.53974, lon: -0.14304 };

/** A few blue pixels. */
export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWPQSJ8HRww4OQAN0A4dFXbArAAAAABJRU5ErkJggg==',
  'base64',
);

const post = async (person: ApiClient, url: string, body?: object): Promise<Outcome['body']> =>
  succeeded(await person.send('POST', url, body));

export function scenesAt(url: string, adminToken: string): Scenes {
  const transport = httpTransport(url);
  const anonymous = createApiClient(transport);
  const admin = createApiClient(transport, adminToken);
  const uploadPhoto: Scenes['uploadPhoto'] = async (person) =>
    succeeded(await person.upload('/photos', TINY_PNG));
  return {
    anonymous,
    admin,
    uploadPhoto,
    async signUp(role = 'seeker', displayName = `Test ${role}`) {
      const credentials = { email: `${randomUUID()}@test.example`, password: 'a test password' };
      const signUp = { displayName, role: role === 'concierge' ? 'seeker' : role };
      let session = await post(anonymous, '/auth/email', { ...credentials, signUp });
      if (role === 'concierge') {
        await post(admin, '/admin/concierges', { email: credentials.email });
        session = await post(anonymous, '/auth/email', credentials);
      }
      return {
        ...createApiClient(transport, session.token),
        ...credentials,
        ...session,
        id: session.user.id,
      };
    },
    publishHome: async (agent, changes = {}) =>
      post(agent, '/properties', {
        ...{ address: '12 Test Street', postcode: 'NW1 8QP', ...CAMDEN, rentPcm: 1800, deposit: 2076 },
        ...{ bedrooms: 2, bathrooms: 1, type: 'flat', furnished: true, availableFrom: '2027-01-01' },
        ...{ description: 'A bright flat near the canal.', features: [], status: 'live' },
        photoIds: 'photoIds' in changes ? [] : [(await uploadPhoto(agent)).id],
        ...changes,
      }),
    createSearch: (owner, changes) =>
      post(owner, '/searches', {
        ...{ city: 'London', rentMin: 500, rentMax: 2000, bedroomsMin: 0, propertyType: 'any' },
        ...{ commuters: [], facilityPrefs: [] },
        ...changes,
      }),
    async joinTribe(inviter, joiner, searchId) {
      const { code } = await post(inviter, '/invites', { searchId });
      await post(joiner, `/invites/${code}/join`);
    },
    shortlist: (member, searchId, propertyId) => post(member, '/shortlist', { searchId, propertyId }),
    async hireConcierge(client, concierge, searchId, changes) {
      const { id } = await post(client, '/concierge/requests', {
        city: 'London',
        package: 'full',
        searchId,
        ...changes,
      });
      await post(client, `/concierge/requests/${id}/payment`, { paymentMethod: '4242424242424242' });
      return post(concierge, `/concierge/requests/${id}/claim`);
    },
  };
}
