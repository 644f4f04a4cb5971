import { hiringApi } from '#domain/concierge/api';
import type { ConciergeRequest } from '#domain/concierge/request';
import { threadApi } from '#domain/concierge/thread';
import { succeeded } from '../../platform/apiClient';
import type { Scenes, TestPerson } from '../../testing/scenes';

interface Hired extends Record<'ana' | 'ben' | 'imogen', TestPerson> {
  id: string;
  searchId: string;
  params: { id: string };
  share: { params: { id: string; searchId: string } };
  read(person?: TestPerson): Promise<ConciergeRequest>;
  say(person: TestPerson, text: string): Promise<unknown>;
  propose(): Promise<unknown>;
  readsSearch(person?: TestPerson): Promise<boolean>;
}

/** Ana owns a search with Ben in it. One of them has hired Imogen, who can propose `home`. */
export async function hireImogen(
  server: Scenes,
  home: { id: string },
  { by = 'ana', ...changes }: Record<string, unknown>,
): Promise<Hired> {
  const [ana, ben, imogen] = await Promise.all([
    server.signUp('seeker', 'Ana'),
    server.signUp('seeker', 'Ben'),
    server.signUp('concierge', 'Imogen'),
  ]);
  const { id: searchId } = await server.createSearch(ana);
  await server.joinTribe(ana, ben, searchId);
  const client = by === 'ana' ? ana : ben;
  const { id } = await server.hireConcierge(client, imogen, searchId, changes);
  const params = { id };
  return {
    ...{ ana, ben, imogen, id, searchId, params, share: { params: { id, searchId } } },
    read: (person = client) => person.call(hiringApi.read, { params }),
    say: (person: TestPerson, text: string) => person.call(threadApi.send, { params, body: { text } }),
    propose: async () =>
      succeeded(
        await imogen.send('POST', '/shortlist', { searchId, propertyId: home.id, reason: 'Near the canal' }),
      ),
    readsSearch: async (person = imogen) =>
      (await person.send('GET', `/searches/${searchId}/shortlist`)).status === 200,
  };
}
