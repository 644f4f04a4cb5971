import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';

import { UNKNOWN_CITY } from '#domain/places/api';
import { RENTS_OUT_OF_ORDER } from '#domain/searches/search';
import { fill, goOffline, goOnline, openApp, openTab, restartApp, serverForThisFile, tap } from '@/testing';
import { flatsThenHouses, minutesFromBank, publishHomes, toBank } from '../../../server/testing/seekerScenes';

const server = serverForThisFile();

const see = (text: string | RegExp) => screen.findByText(text);
const seeNo = (text: string | RegExp) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
const cards = () => screen.queryAllByTestId('home-card');
type ShownHome = ReturnType<typeof cards>[number];
const rentOf = (card: ShownHome): number =>
  Number(
    /£([\d,]+)/.exec(within(card).getByLabelText(/a month$/).props.accessibilityLabel)![1].replace(',', ''),
  );
/** A recycling list places its rows by `top`, in no particular order. */
const topOf = (part: ShownHome | null): number =>
  part ? (StyleSheet.flatten(part.props.style)?.top ?? topOf(part.parent)) : 0;
const rents = () =>
  cards()
    .sort((a, b) => topOf(a) - topOf(b))
    .map(rentOf);
const expectRents = (expected: number[]) => waitFor(() => expect(rents()).toEqual(expected));
const cardAt = (rent: number) => within(cards().find((card) => rentOf(card) === rent)!);
const pressOn = (rent: number, name: RegExp) => fireEvent.press(cardAt(rent).getByLabelText(name));

async function openResults(changes: object) {
  const seeker = await server.signUp('seeker', 'Ana');
  const search = await server.createSearch(seeker, changes);
  await openApp(seeker, 'results');
  return { seeker, search };
}

async function startSearch(rentMin: string, rentMax: string) {
  await tap('New search');
  await tap('London');
  await tap('Next');
  await fill('Lowest rent', rentMin);
  await fill('Highest rent', rentMax);
  await tap('Next');
}

async function addCommute(name: string, destination: string, minutes: number) {
  await tap('Add a commute');
  await fill('Name', name);
  await fill('Destination', destination);
  fireEvent(screen.getByLabelText('Longest journey'), 'valueChange', minutes);
  await tap('Save commute');
  await screen.findByLabelText(`Edit ${name}'s commute`);
}

test('Acceptance check 4: a lowest rent above the highest blocks the search, with a message', async () => {
  const seeker = await server.signUp();
  await openApp(seeker);
  await see('Create your first search');
  await startSearch('2,000', '£1,500');

  await see(RENTS_OUT_OF_ORDER);
  expect(screen.getByText('Step 2 of 5')).toBeTruthy();
  expect((await seeker.send('GET', '/searches')).body.items).toEqual([]);

  await fill('Highest rent', '2500');
  await seeNo(RENTS_OUT_OF_ORDER);
});

test('a city outside Great Britain is refused, and leaving asks before losing what was typed', async () => {
  await openApp(await server.signUp(), 'search-setup');
  await fill('City or town', 'Belfast');
  await tap('Next');
  expect(await screen.findByRole('alert')).toHaveTextContent(UNKNOWN_CITY);

  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Belfast')).toBeTruthy();
});

test('Acceptance check 3: a home 40 minutes from someone whose limit is 20 is absent', async () => {
  await publishHomes(server, [
    { rentPcm: 3001, ...minutesFromBank(15) },
    { rentPcm: 3002, ...minutesFromBank(25) },
    { rentPcm: 3003, ...minutesFromBank(40) },
  ]);
  await openApp(await server.signUp());
  await startSearch('3000', '3099');
  await see('3 homes match');
  await addCommute('Ana', 'Bank', 20);
  await addCommute('Ben', 'Canary Wharf', 60);
  await see('2 homes match');
  await tap('Next');
  await tap('Gym', 'checkbox');
  await see(/We have no gym data here/);
  await tap('Next');
  await tap('Show homes');

  await expectRents([3001, 3002]);
  expect(cardAt(3002).getByLabelText(/^Ana: 25 minutes, estimate, over the limit of 20/)).toBeTruthy();
});

test('Acceptance check 12: hiding flats and shortlisting houses lifts houses, once the person asks', async () => {
  await publishHomes(server, flatsThenHouses(4000));
  const { seeker, search } = await openResults({ rentMin: 4000, rentMax: 4099 });
  await waitFor(() => expect(cards().length).toBe(12));

  for (const rent of [4000, 4001, 4002]) pressOn(rent, /^Hide/);
  for (const rent of [4005, 4006, 4007, 4008, 4009]) pressOn(rent, /^Shortlist/);
  const served = async () => (await seeker.send('GET', `/searches/${search.id}/results`)).body.items;
  await waitFor(async () =>
    expect((await served()).filter((item: any) => item.shortlistItemId)).toHaveLength(5),
  );
  await see('Show updated ranking');
  expect(rents().slice(0, 3)).toEqual([4003, 4004, 4005]);

  await tap('Show updated ranking');
  await waitFor(() => expect(rents().slice(-2)).toEqual([4003, 4004]));
  expect(cardAt(4011).getByText(/^Like homes you shortlisted: .*house/)).toBeTruthy();
  expect((await served())[0].fit.personal).toBeGreaterThan(0.5);

  await tap('More for this search');
  await tap(/Your taste/);
  await see('You go for');
  await tap('Reset my taste');
  await tap('Reset');
  await see('Still getting to know you');
});

test('a swipe hides a home, Undo puts it back in its place, and a member can restore what another hid', async () => {
  const homes = await publishHomes(server, [{ rentPcm: 5001 }, { rentPcm: 5002 }, { rentPcm: 5003 }]);
  const { seeker, search } = await openResults({ rentMin: 5000, rentMax: 5099 });
  const swipe = (index: number, direction: string) =>
    fireEvent(screen.getByTestId(`swipe-${homes[index].id}`), 'swipeableWillOpen', direction);
  await expectRents([5001, 5002, 5003]);

  swipe(1, 'left');
  await expectRents([5001, 5003]);
  await tap('Undo');
  await expectRents([5001, 5002, 5003]);
  swipe(0, 'right');
  await see('Added to the shortlist');
  pressOn(5003, /^Hide/);
  await see('Hidden from this search');

  const member = await server.signUp('seeker', 'Ben');
  await server.joinTribe(seeker, member, search.id);
  await openApp(member, 'results');
  await expectRents([5001, 5002]);
  expect(cardAt(5001).getByLabelText(/off the shortlist$/)).toBeTruthy();
  expect(screen.queryByLabelText('Edit search')).toBeNull();
  await tap('More for this search');
  await tap(/Hidden homes/);
  await see('Hidden by Ana');
  await tap(/^Restore/);
  await see('Nothing is hidden');
  await tap('Back');
  await expectRents([5001, 5002, 5003]);
});

test('filters narrow the list, and offline it is read from the device and cannot be changed', async () => {
  await publishHomes(server, [{ rentPcm: 6001 }, { rentPcm: 6002, features: ['Private garden'] }]);
  await openResults({ rentMin: 6000, rentMax: 6099 });
  await tap('Filters');
  await tap('Garden', 'checkbox');
  await tap('Show 1 home');
  await expectRents([6002]);
  await tap('Remove filter: Garden');
  await expectRents([6001, 6002]);

  goOffline();
  await restartApp('results');
  await expectRents([6001, 6002]);
  await see('Offline');
  pressOn(6001, /^Hide/);
  await see(/offline/);
  expect(rents()).toEqual([6001, 6002]);
  goOnline();
});

test('an empty search offers a change in one tap, and the home then explains its score', async () => {
  await publishHomes(server, [{ rentPcm: 7100, ...minutesFromBank(25) }]);
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openResults({ rentMin: 7000, rentMax: 7050, commuters: [toBank('Ana', 30)] });
  await see('No homes match yet');
  await see('Where the homes went');
  await tap(/^Apply: Raise the budget/);
  await expectRents([7100]);

  await tap(/£7,100 a month$/);
  await see('Within the 30 min limit');
  await see('50 of 50');
  await see('90 of 100');
  expect(screen.queryByText(/12 Test Street/)).toBeNull();
  await tap('Check journey for Ana in maps', 'link');
  expect(open).toHaveBeenCalledWith(expect.stringContaining('51.5133,-0.0886'));
});

test('editing the budget brings in new homes, and a hidden home stays hidden', async () => {
  await publishHomes(server, [{ rentPcm: 7501 }, { rentPcm: 7502 }, { rentPcm: 7650 }]);
  await openResults({ rentMin: 7500, rentMax: 7599, commuters: [toBank('Ana', 60)] });
  await expectRents([7501, 7502]);
  pressOn(7501, /^Hide/);
  await see('Hidden from this search');

  await tap('Edit search');
  await tap(/Budget and home/);
  await fill('Highest rent', '7700');
  await see('2 homes match');
  await tap('Save changes');
  await expectRents([7502, 7650]);
});

test('Home counts new matches until they are seen', async () => {
  const seeker = await server.signUp();
  await server.createSearch(seeker, { rentMin: 8000, rentMax: 8099 });
  await publishHomes(server, [{ rentPcm: 8001 }]);
  await openApp(seeker);
  await tap(/1 new match since/);
  await expectRents([8001]);
  await tap('Back');
  await openTab('Home');
  await seeNo(/new match/);
});

test("a concierge reads a client's results, and tries a variation without saving it", async () => {
  await publishHomes(server, [{ rentPcm: 9001 }, { rentPcm: 9150 }]);
  const [client, concierge] = [await server.signUp(), await server.signUp('concierge')];
  const search = await server.createSearch(client, { rentMin: 9000, rentMax: 9099 });
  await server.hireConcierge(client, concierge, search.id);
  await openApp(concierge, `searches/${search.id}/results`);
  await expectRents([9001]);
  expect(screen.queryByLabelText(/^Hide/)).toBeNull();

  await tap('Try a variation');
  await fill('Highest rent', '9200');
  await tap('Try it');
  await expectRents([9001, 9150]);
  expect((await client.send('GET', `/searches/${search.id}`)).body.rentMax).toBe(9099);
});
