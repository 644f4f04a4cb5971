import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestCalendarPermissions } from 'expo-calendar';
import { leaseApi } from '#domain/lease/api';
import { screenLinks } from '#domain/links';
import { addDays, ukDay, ukInstants } from '#domain/time';
import { slotsApi, viewingsApi } from '#domain/viewings/api';
import { fill, openApp, openTab, serverForThisFile, tap } from '@/testing';

const mockEvents: any[] = [];
jest.mock('expo-calendar', () => {
  const calendar = {
    allowsModifications: true,
    listEvents: async () => mockEvents,
    async createEvent(details: object) {
      const event = { ...details, update: async (changes: object) => void Object.assign(event, changes) };
      mockEvents.push(event);
    },
  };
  return {
    requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
    getDefaultCalendarSync: () => calendar,
    getCalendars: async () => [{ allowsModifications: false, isPrimary: true }, calendar],
  };
});

const server = serverForThisFile();

const inDays = (days: number): string => addDays(ukDay(), days);

async function scene() {
  const [seeker, agent] = await Promise.all([server.signUp('seeker', 'Ana'), server.signUp('agent')]);
  const [home, search] = await Promise.all([server.publishHome(agent), server.createSearch(seeker)]);
  return { seeker, agent, home, search, booking: `searches/${search.id}/book/${home.id}` };
}

async function pick(label: string, localTime: string): Promise<void> {
  if (!screen.queryByTestId(`${label} picker`)) await tap(label);
  fireEvent(screen.getByTestId(`${label} picker`), 'valueChange', {}, new Date(localTime));
}

test('Acceptance check 8: a past time is refused, and tomorrow is pending until the agent confirms', async () => {
  const { seeker, agent, booking } = await scene();
  await openApp(seeker, booking);
  await pick('Choice 1: date', `${inDays(-1)}T12:00`);
  await pick('Choice 1: UK time', '2000-01-01T10:00');
  await tap('Request viewing');
  await screen.findByText('Choose a time in the future');
  await pick('Choice 1: date', `${inDays(1)}T12:00`);
  await tap('Request viewing');
  await screen.findByText('Pending');

  await openApp(agent);
  await openTab('Viewings');
  await tap(/^Confirm .*10:00/);
  await screen.findByText('No requests waiting');

  await openApp(seeker, booking);
  await screen.findByText('Confirmed');
  await screen.findByText('12 Test Street, NW1 8QP');
});

test("an offered slot is booked, and goes into the phone's calendar once", async () => {
  const { seeker, agent, home, search, booking } = await scene();
  const [slot] = ukInstants(inDays(2), '11:00');
  await agent.call(slotsApi.offer, { params: { id: home.id }, body: { slots: [slot] } });
  await openApp(seeker, booking);
  await tap(/^11:00/, 'radio');
  await tap('Request viewing');
  await tap('See all viewings');

  jest.mocked(requestCalendarPermissions).mockResolvedValueOnce({ granted: false } as any);
  await tap(/to calendar$/);
  await screen.findByText(/^Allow calendar access/);
  await tap(/to calendar$/);
  await waitFor(() =>
    expect(mockEvents).toMatchObject([
      { title: expect.stringMatching(/not confirmed/), startDate: new Date(slot) },
    ]),
  );

  const [{ id }] = (await seeker.call(viewingsApi.ofSearch, { params: { id: search.id } })).items;
  await agent.call(viewingsApi.confirm, { params: { id }, body: { slot } });
  await screen.findByText('Confirmed');
  await tap(/to calendar$/);
  await waitFor(() => expect(mockEvents).toMatchObject([{ location: '12 Test Street, NW1 8QP' }]));
});

test('a concierge sees lease terms checked as they type, and keeps a draft', async () => {
  const [{ seeker, home, search }, concierge] = await Promise.all([scene(), server.signUp('concierge')]);
  await server.shortlist(seeker, search.id, home.id);
  const params = { id: (await server.hireConcierge(seeker, concierge, search.id)).id };
  await openApp(concierge, screenLinks.leaseReview(params.id));
  await tap('Start the review');
  await tap('Choose the home');
  await tap(/2-bed flat/);
  await tap('Next');
  await fill('Months of rent in advance', 'six');
  await fill('Deposit asked for', '2076.93');
  await screen.findByText(/which is £0\.01 too much/);
  await screen.findByText('Months of rent in advance must be a number from 0 to 120');
  await fill('Months of rent in advance', '1');
  await tap('Save draft');
  await screen.findByText('Draft saved');
  expect((await concierge.call(leaseApi.reviews, { params })).items).toMatchObject([
    { version: null, terms: { depositPence: 207_693, rentInAdvanceMonths: 1 } },
  ]);
});
