import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS, ukDay } from '#domain/time';
import { succeeded, type ApiClient, type Outcome } from '../platform/apiClient';
import { CAMDEN, type Scenes, type TestPerson } from './scenes';

/** Words planted in private text, by who may read them: the search's readers, the request's people, the concierge. */
export const MARKERS = { tribe: 'tribe-secret', request: 'request-secret', notes: 'notes-secret' };

export const SMALL_PDF = Buffer.from(`%PDF-1.4\n% ${MARKERS.request}\n%%EOF\n`);
export const HOME_FIELDS = {
  ...{
    address: '7 Sample Street',
    postcode: 'NW1 8QP',
    ...CAMDEN,
    rentPcm: 1500,
    deposit: 1500,
    bedrooms: 2,
    bathrooms: 1,
  },
  ...{
    type: 'flat',
    furnished: true,
    availableFrom: '2027-01-01',
    description: 'A flat.',
    features: ['Garden'],
  },
};
export const COMMUTE = {
  label: 'Work',
  destAddress: MARKERS.tribe,
  destLat: 51.52,
  destLon: -0.13,
  mode: 'transit',
  maxMinutes: 45,
};

export const hoursAhead = (hours: number): string =>
  new Date((Math.floor(Date.now() / HOUR_MS) + hours) * HOUR_MS).toISOString();
export const offerTerms = (rentPcm: number): object => ({ rentPcm, startDate: ukDay(hoursAhead(24 * 40)) });

const act = async (person: ApiClient, call: string, body?: object): Promise<Outcome['body']> => {
  const [method, url] = call.split(' ');
  return succeeded(await person.send(method as 'GET', url, body));
};

async function castOf({ signUp }: Scenes) {
  const names = {
    seeker: ['owner', 'member', 'leaver', 'joiner', 'stranger', 'neighbour', 'removed', 'waiting', 'spare'],
    agent: ['agent', 'otherAgent'],
    concierge: ['concierge', 'unassigned', 'refunded', 'completed', 'unshared', 'replaced'],
  } as const;
  const people = Object.entries(names).flatMap(([role, list]) =>
    list.map(async (name) => [name, await signUp(role as 'seeker', name)]),
  );
  return Object.fromEntries(await Promise.all(people)) as Record<
    (typeof names)[keyof typeof names][number],
    TestPerson
  >;
}
type Cast = Awaited<ReturnType<typeof castOf>>;

/** Four concierges who once could read the search, and the one who now can. */
async function hireInTurn(scenes: Scenes, cast: Cast, searchId: string): Promise<string> {
  const { owner, member } = cast;
  const refunded = await scenes.hireConcierge(owner, cast.refunded, searchId);
  await act(scenes.admin, `POST /admin/concierge-requests/${refunded.id}/refund`);
  const completed = await scenes.hireConcierge(owner, cast.completed, searchId);
  await act(cast.completed, `POST /searches/${searchId}/found-homes`, HOME_FIELDS);
  await act(cast.completed, `POST /concierge/requests/${completed.id}/complete`);
  const unshared = await scenes.hireConcierge(member, cast.unshared, searchId);
  for (const method of ['PUT', 'DELETE'])
    await act(owner, `${method} /concierge/requests/${unshared.id}/shares/${searchId}`);
  const brief = {
    moveFrom: null,
    moveBy: null,
    household: MARKERS.request,
    pets: '',
    mustHaves: MARKERS.request,
    ready: [],
  };
  const { id } = await scenes.hireConcierge(owner, cast.replaced, searchId, { brief });
  await act(scenes.admin, `POST /admin/concierge-requests/${id}/assign`, { email: cast.concierge.email });
  return id;
}

/** One tribe with one of everything, and around it everyone who must be kept out. It is made through the API alone. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the record of ids is its own best description
export async function buildWorld(scenes: Scenes) {
  const cast = await castOf(scenes);
  const { owner, member, agent, concierge, removed, neighbour } = cast;
  const homes: string[] = [];
  for (let n = 0; n < 6; n++) homes.push((await scenes.publishHome(agent, { rentPcm: 1800 - n })).id);
  const search = await scenes.createSearch(owner, {
    commuters: [COMMUTE],
    facilityPrefs: [{ category: 'station', importance: 2 }],
  });
  const searchId = search.id;
  for (const person of [member, removed, cast.leaver]) await scenes.joinTribe(owner, person, searchId);
  const items: string[] = [];
  for (const home of homes.slice(0, 5)) items.push((await scenes.shortlist(owner, searchId, home)).id);
  const book = (home: string, slot: string): Promise<{ id: string }> =>
    act(owner, 'POST /viewings', { propertyId: home, searchId, slots: [slot] });
  // A report needs a viewing that has begun, so one is booked for a moment from now.
  const soon = new Date(Date.now() + 4000).toISOString();
  const begun = await book(homes[0], soon);
  await act(agent, `POST /viewings/${begun.id}/confirm`, { slot: soon });
  const otherSearchId = (await scenes.createSearch(neighbour)).id;
  const otherItemId = (await scenes.shortlist(neighbour, otherSearchId, homes[0])).id;
  const requestId = await hireInTurn(scenes, cast, searchId);
  const request = `/concierge/requests/${requestId}`;

  const rate = async (person: TestPerson, stars: number): Promise<Outcome['body']> => {
    const photoIds = [(await scenes.uploadPhoto(person)).id];
    return act(person, 'POST /ratings', {
      shortlistItemId: items[0],
      stage: 'before',
      stars,
      comment: MARKERS.tribe,
      photoIds,
    });
  };
  const rating = await rate(owner, 5);
  const formerRating = await rate(removed, 1);
  const formerComment = await act(removed, 'POST /comments', {
    shortlistItemId: items[0],
    text: 'Before I left',
  });
  await act(owner, `DELETE /searches/${searchId}/members/${removed.id}`);
  const comment = await act(member, 'POST /comments', { shortlistItemId: items[0], text: MARKERS.tribe });

  const slot = hoursAhead(48);
  const pending = [await book(homes[1], slot), await book(homes[2], hoursAhead(50))];
  await act(agent, `POST /properties/${homes[3]}/slots`, { slots: [hoursAhead(72)] });

  const foundPhoto = await scenes.uploadPhoto(concierge);
  const found = await act(concierge, `POST /searches/${searchId}/found-homes`, {
    ...HOME_FIELDS,
    description: MARKERS.tribe,
    reason: MARKERS.tribe,
    photoIds: [foundPhoto.id],
  });
  const draftOffer = (home: string): Promise<{ id: string }> =>
    act(concierge, `POST ${request}/offers`, {
      searchId,
      propertyId: home,
      terms: offerTerms(1700),
      note: MARKERS.request,
    });
  const [sentOffer, unsentOffer] = [await draftOffer(homes[0]), await draftOffer(homes[1])];
  await act(owner, `POST /offers/${sentOffer.id}/moves`, { move: 'approve' });
  const lease = succeeded(await concierge.upload(`${request}/lease-documents`, SMALL_PDF));
  const review = {
    propertyId: homes[0],
    documentId: lease.id,
    terms: { rentPcmPence: 170_000 },
    summary: MARKERS.request,
  };
  await act(concierge, `POST ${request}/lease-reviews`, review);
  await act(owner, `POST ${request}/messages`, { text: MARKERS.request });
  const moveIn = await act(concierge, `POST ${request}/move-in/tasks`, {
    title: MARKERS.request,
    doer: 'client',
    dueOn: ukDay(slot),
  });
  const unpaid = await act(cast.waiting, 'POST /concierge/requests', {
    city: 'London',
    package: 'search_only',
  });
  await act(cast.stranger, `POST /properties/${homes[5]}/reports`, { reason: 'scam' });

  await delay(Date.parse(soon) - Date.now() + 50);
  const reportPhoto = await scenes.uploadPhoto(concierge);
  await act(concierge, `PUT /viewings/${begun.id}/report`, {
    text: MARKERS.tribe,
    photoIds: [reportPhoto.id],
  });

  const invite = async (): Promise<string> => (await act(owner, 'POST /invites', { searchId })).code;
  return {
    ...{ cast, homes, items, searchId, otherSearchId, otherItemId, requestId, slot, review },
    ...{
      rating,
      formerRating,
      formerComment,
      comment,
      begun,
      pending,
      sentOffer,
      unsentOffer,
      lease,
      unpaid,
    },
    commuterId: search.commuters[0].id,
    foundHomeId: found.id as string,
    privatePhotos: [rating.photos[0].url, foundPhoto.url, reportPhoto.url] as string[],
    sparePhotoId: (await scenes.uploadPhoto(agent)).id,
    codes: [await invite(), await invite()],
    slotId: (await act(agent, `GET /properties/${homes[3]}/slots`)).items[0].id as string,
    noteId: (await act(concierge, `POST ${request}/notes`, { text: MARKERS.notes })).id as string,
    taskId: moveIn.items[0].id as string,
    questionId: (
      await act(owner, 'POST /questions', {
        propertyId: homes[0],
        text: MARKERS.tribe.replace('secret', 'question'),
      })
    ).id as string,
    reportId: (await act(scenes.admin, 'GET /admin/reports')).items[0].id as string,
  };
}
export type World = Awaited<ReturnType<typeof buildWorld>>;
