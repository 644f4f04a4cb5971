import type { Endpoint } from '#domain/endpoint';
import { ukDay } from '#domain/time';
import type { ApiClient, Outcome } from '../platform/apiClient';
import { TINY_PNG, type Scenes } from './scenes';
import { COMMUTE, HOME_FIELDS, hoursAhead, MARKERS, offerTerms, SMALL_PDF, type World } from './world';

/**
 * Who a call on the world's records is for.
 * - `anyone`: it is public, or it acts on the caller's own records.
 * - `tribe`: the search's readers. `tribe+agent` adds the home's agent, and `agent` is that agent alone.
 * - `request`: the concierge request's people. `desk` is its concierge alone.
 * - `ends-session`: as `anyone`, but it signs the caller out.
 * - `code-holder`: whoever has been given an invite code, which no outsider has.
 */
export type Guard =
  | 'anyone'
  | 'tribe'
  | 'tribe+agent'
  | 'agent'
  | 'request'
  | 'desk'
  | 'operator'
  | 'ends-session'
  | 'code-holder';

export interface Stop {
  guard: Guard;
  /** Someone for whom the call works. */
  by: ApiClient;
  method: Endpoint['method'];
  url: string;
  /** JSON, a CSV text, or a file's bytes. */
  body?: object | string | Buffer;
  /** The status that `by` gets, when it is not a success. */
  refused?: number;
}

export function visit({ method, url, body }: Stop, as: ApiClient): Promise<Outcome> {
  if (Buffer.isBuffer(body)) return as.upload(url, body);
  return as.send(method, url, body, typeof body === 'string' ? 'text/csv' : undefined);
}

/** The route, from `routes`, that serves a stop. A fixed part beats a parameter, as in the router. */
export function routeOf({ method, url }: Pick<Stop, 'method' | 'url'>, routes: string[]): string | undefined {
  const matches = (route: string): boolean =>
    new RegExp(`^${route.replace(/:\w+/g, '[^/]+').replace('*', '.*')}$`).test(
      `${method} ${url.split('?')[0]}`,
    );
  return routes.filter(matches).sort((a, b) => a.split(':').length - b.split(':').length)[0];
}

/** A real call to every route, in an order in which each works. The privacy matrix, the fuzzer and the timings all take it. */
export function tourOf(world: World, { anonymous, admin }: Scenes): Stop[] {
  const { cast, homes, items, searchId, pending } = world;
  const { owner, member, agent, concierge, stranger, spare, waiting } = cast;
  const search = `/searches/${searchId}`;
  const request = `/concierge/requests/${world.requestId}`;
  const unpaid = `/concierge/requests/${world.unpaid.id}`;
  const home = `/properties/${homes[0]}`;
  const london = 'bbox=-0.5,51.3,0.3,51.7';
  const wanted = {
    city: 'London',
    rentMin: 500,
    rentMax: 2500,
    bedroomsMin: 0,
    propertyType: 'any',
    commuters: [],
    facilityPrefs: [],
  };
  const csv =
    'reference,address,postcode,lat,lon,rentPcm,deposit,bedrooms,bathrooms,type,furnished,availableFrom,description,photoUrls\n' +
    'A1,1 Road,NW1 8QP,51.54,-0.143,900,900,1,1,flat,yes,2027-01-01,A flat,https://photos.example/1.jpg';
  const stops: Stop[] = [];
  const add =
    (guard: Guard) =>
    (by: ApiClient, call: string, body?: Stop['body'], refused?: number): void => {
      const [method, url] = call.split(' ');
      stops.push({ guard, by, method: method as Stop['method'], url, body, refused });
    };
  const reads = (guard: Guard, by: ApiClient, base: string, paths: string): void =>
    paths.split(/\s+/).forEach((path) => add(guard)(by, `GET ${base}${path}`));
  const [anyone, tribe, shared, agents] = [add('anyone'), add('tribe'), add('tribe+agent'), add('agent')];
  const [client, desk, operator] = [add('request'), add('desk'), add('operator')];

  reads(
    'anyone',
    anonymous,
    '',
    `/health /openapi.json /about /auth/methods /places?q=camden&kind=destination /places/credits
    /places/coverage?${london} /places/outlines?${london} /places/postcode?postcode=NW18QP /places/pin?lat=51.5&lon=-0.1 /homes/${homes[0]}`,
  );
  reads(
    'anyone',
    owner,
    '',
    `/me /me/taste /activity /searches /concierge/requests /concierge/terms?city=London
    ${home} ${home}/questions ${home}/slots`,
  );
  reads(
    'anyone',
    agent,
    '/agent',
    '/listings /questions /questions/unanswered /viewings /viewings?tray=past /offers',
  );
  reads('anyone', agent, '/properties', '/import/template.csv');
  reads('anyone', concierge, '/concierge', '/diary /queue /clients');
  reads(
    'anyone',
    cast.neighbour,
    `/searches/${world.otherSearchId}`,
    `/results /shortlist /shortlist/${world.otherItemId}`,
  );
  reads(
    'tribe',
    owner,
    '',
    `${search} ${home}?searchId=${searchId} ${world.privatePhotos.join(' ')} ${world.privatePhotos[0]}?size=thumb
    /properties/${world.foundHomeId} /properties/${world.foundHomeId}/questions /properties/${world.foundHomeId}/slots`,
  );
  reads(
    'tribe',
    owner,
    search,
    `/results /map /areas /suggestions /hidden /invites /tribe /shortlist /shortlist/${items[0]}
    /shortlist/${items[0]}/comments /comparison?itemIds=${items[0]}&itemIds=${items[1]} /viewings /viewings.ics /attendees /concierges`,
  );
  reads('tribe+agent', owner, '/viewings', `/${world.begun.id}`);
  reads('request', owner, '', request);
  reads(
    'request',
    owner,
    request,
    `/messages /offers /lease-reviews /lease-documents/${world.lease.id} /move-in /guests`,
  );
  reads('desk', concierge, request, '/notes /homes');
  reads('operator', admin, '/admin', '/backup /reports /city-requests /concierge-requests');
  // Another tribe's own search is no way in to this one's records, and a home found elsewhere has no public page.
  tribe(cast.neighbour, `GET /searches/${world.otherSearchId}/shortlist/${items[0]}`, undefined, 404);
  tribe(
    cast.neighbour,
    `GET /searches/${world.otherSearchId}/shortlist/${items[0]}/comments`,
    undefined,
    404,
  );
  tribe(
    cast.neighbour,
    'POST /shortlist',
    { searchId: world.otherSearchId, propertyId: world.foundHomeId },
    404,
  );
  tribe(anonymous, `GET /homes/${world.foundHomeId}`, undefined, 404);
  tribe(
    cast.neighbour,
    'POST /ratings',
    { shortlistItemId: world.otherItemId, stage: 'after', stars: 3, photoIds: [world.rating.photos[0].id] },
    400,
  );
  tribe(cast.removed, `PATCH /comments/${world.formerComment.id}`, { text: 'Edited' }, 403);
  tribe(owner, `GET ${world.formerRating.photos[0].url}`, undefined, 404);

  anyone(anonymous, 'POST /auth/email', { email: spare.email, password: spare.password });
  anyone(
    anonymous,
    'POST /auth/apple',
    { identityToken: 'a.b.c', nonce: 'n'.repeat(32), authorizationCode: 'code' },
    400,
  );
  anyone(anonymous, 'POST /auth/reset-codes', { email: spare.email }, 409);
  anyone(
    anonymous,
    'POST /auth/password-reset',
    { email: spare.email, code: '00000000', password: 'another password' },
    400,
  );
  anyone(spare, 'PATCH /me', { displayName: 'Renamed' });
  anyone(spare, 'PUT /me/push-token', { token: 'ExponentPushToken[tour]' });
  anyone(owner, 'POST /activity/read', {});
  anyone(spare, 'DELETE /me/taste');
  anyone(spare, 'POST /photos', TINY_PNG);
  anyone(spare, 'POST /searches', wanted);
  anyone(spare, 'POST /searches/preview', wanted);
  anyone(spare, 'POST /city-requests', { city: 'Manchester' });
  anyone(spare, 'POST /concierge/requests', { city: 'London', package: 'full' });
  anyone(stranger, 'POST /questions', { propertyId: homes[0], text: 'Is there parking?' });
  anyone(spare, `POST ${home}/reports`, { reason: 'other', note: 'A note' });
  anyone(agent, 'POST /properties', { ...HOME_FIELDS, photoIds: [world.sparePhotoId], status: 'live' });
  anyone(agent, 'POST /properties/import', csv);
  anyone(concierge, 'POST /lease-checks', {
    nation: 'england',
    rentPcmPence: 180_000,
    depositPence: 300_000,
  });

  tribe(owner, `POST /searches/preview?searchId=${searchId}`, wanted);
  tribe(concierge, `POST ${search}/variation`, { rentMax: 3000 });
  tribe(owner, `PATCH ${search}`, { rentMax: 2200 });
  tribe(owner, `POST ${search}/visit`);
  for (const method of ['PUT', 'DELETE']) tribe(member, `${method} ${search}/hidden/${homes[5]}`);
  for (const method of ['PUT', 'DELETE'])
    tribe(member, `${method} ${search}/commuters/${world.commuterId}/claim`);
  tribe(member, `PUT ${search}/my-commute`, COMMUTE);
  tribe(member, `DELETE ${search}/my-commute`);
  tribe(member, 'POST /invites', { searchId });
  tribe(owner, `DELETE ${search}/invites/${world.codes[0]}`);
  add('code-holder')(cast.joiner, `GET /invites/${world.codes[1]}`);
  tribe(cast.joiner, 'POST /invites/AAAAAAAA/join', undefined, 404);
  tribe(concierge, 'POST /shortlist', { searchId, propertyId: homes[5], reason: MARKERS.tribe });
  tribe(member, 'POST /ratings', {
    shortlistItemId: items[0],
    stage: 'after',
    stars: 2,
    comment: MARKERS.tribe,
  });
  tribe(owner, 'POST /comments', { shortlistItemId: items[0], text: MARKERS.tribe });
  tribe(member, `PATCH /comments/${world.comment.id}`, { text: `${MARKERS.tribe}!` });
  tribe(member, `DELETE /comments/${world.comment.id}`);
  tribe(owner, `DELETE /ratings/${world.rating.id}`);
  tribe(concierge, `POST ${search}/found-homes`, { ...HOME_FIELDS, description: MARKERS.tribe });
  tribe(concierge, `PATCH /properties/${world.foundHomeId}`, { rentPcm: 1450 });

  agents(agent, `PATCH ${home}`, { rentPcm: 1790 });
  agents(agent, `POST /questions/${world.questionId}/answer`, { answer: 'Yes' });
  agents(agent, `POST ${home}/slots`, { slots: [hoursAhead(96)] });
  agents(agent, `DELETE /properties/${homes[3]}/slots/${world.slotId}`);
  tribe(member, 'POST /viewings', { propertyId: homes[3], searchId, slots: [hoursAhead(100)] });
  tribe(concierge, 'POST /viewing-days', {
    searchId,
    travelMode: 'transit',
    stops: [{ propertyId: homes[4], slot: hoursAhead(120) }],
  });
  agents(agent, `POST /viewings/${pending[0].id}/confirm`, { slot: world.slot });
  agents(agent, `POST /viewings/${pending[1].id}/decline`, { reason: 'Away' });
  tribe(owner, `PUT /viewings/${pending[0].id}/attendees`, { attendeeIds: [member.id] });
  shared(owner, `POST /viewings/${pending[0].id}/cancel`);
  shared(owner, `POST /viewings/${world.begun.id}/done`);
  desk(concierge, `PUT /viewings/${world.begun.id}/report`, { text: MARKERS.tribe });

  client(owner, `PATCH ${request}`, {
    brief: { moveFrom: null, moveBy: null, household: MARKERS.request, pets: '', mustHaves: '', ready: [] },
  });
  client(concierge, `POST ${request}/messages`, { text: MARKERS.request });
  client(owner, `POST ${request}/messages/read`, { position: 1 });
  for (const method of ['PUT', 'DELETE']) client(owner, `${method} ${request}/guests/${cast.leaver.id}`);
  client(owner, `PUT ${request}/move-in`, { startDate: ukDay(hoursAhead(1000)) });
  client(owner, `POST ${request}/move-in/tasks`, { title: MARKERS.request, doer: 'client', dueOn: null });
  client(owner, `PATCH ${request}/move-in/tasks/${world.taskId}`, { done: true });
  client(concierge, `DELETE ${request}/move-in/tasks/${world.taskId}`);
  client(owner, `POST /offers/${world.unsentOffer.id}/moves`, { move: 'return', note: MARKERS.request });
  agents(agent, `POST /offers/${world.sentOffer.id}/moves`, { move: 'counter', terms: offerTerms(1750) });
  desk(concierge, `POST ${request}/offers`, { searchId, propertyId: homes[2], terms: offerTerms(1600) });
  desk(concierge, `POST ${request}/lease-documents`, SMALL_PDF);
  desk(concierge, `PUT ${request}/lease-reviews/draft`, { ...world.review, summary: MARKERS.notes });
  desk(concierge, `POST ${request}/lease-reviews`, world.review);
  desk(concierge, `POST ${request}/notes`, { text: MARKERS.notes });
  desk(concierge, `DELETE ${request}/notes/${world.noteId}`);
  client(waiting, `POST ${unpaid}/payment`, { paymentMethod: '4242424242424242' });
  client(concierge, `POST ${unpaid}/claim`);
  operator(admin, `POST /admin/concierge-requests/${world.unpaid.id}/assign`, {
    email: cast.unassigned.email,
  });
  client(waiting, `POST ${unpaid}/cancel`);
  operator(admin, `POST /admin/concierge-requests/${world.unpaid.id}/refund`);

  add('code-holder')(cast.joiner, `POST /invites/${world.codes[1]}/join`);
  tribe(owner, `DELETE /shortlist/${items[4]}`);
  tribe(owner, `DELETE ${search}/members/${cast.leaver.id}`);
  for (const method of ['DELETE', 'PUT']) client(owner, `${method} ${request}/shares/${searchId}`);
  agents(agent, `DELETE /properties/${homes[4]}`);
  operator(admin, `POST /admin/reports/${world.reportId}/dismiss`);
  operator(admin, `POST /admin/properties/${homes[5]}/remove`);
  client(concierge, `POST ${request}/complete`);
  tribe(owner, `PUT ${search}/owner`, { userId: member.id });
  tribe(member, `POST ${search}/archive`);
  operator(admin, 'POST /admin/reset-codes', { email: waiting.email });
  for (const verb of ['suspend', 'restore'])
    operator(admin, `POST /admin/accounts/${verb}`, { account: waiting.email });
  operator(admin, 'POST /admin/concierges', { email: waiting.email });
  add('ends-session')(spare, 'POST /me/password', {
    currentPassword: spare.password,
    newPassword: 'a new password',
  });
  add('ends-session')(cast.joiner, 'POST /auth/sign-out');
  add('ends-session')(spare, 'DELETE /me');
  return stops;
}
