import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { UNKNOWN_CITY } from '#domain/places/api';
import { MapCanvas } from '@/components/map/MapCanvas';
import { device, fill, goOffline, openApp, serverForThisFile, tap } from '@/testing';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), isRunningInExpoGo: () => false }));

const server = serverForThisFile();

const see = (text: string | RegExp) => screen.findByText(text);
const pressMap = (latitude: number, longitude: number) =>
  fireEvent.press(screen.getByLabelText('Map for placing a pin'), {
    nativeEvent: { coordinate: { latitude, longitude } },
  });

test('a city is chosen among namesakes, and a destination by suggestion or by pin', async () => {
  await openApp(await server.signUp('seeker', 'Ana'), 'search-setup');
  await fill('City or town', 'Belfast');
  await see(UNKNOWN_CITY);
  await fill('City or town', 'richmond');
  await screen.findByLabelText('Richmond, North Yorkshire, England');
  await tap('Richmond, Richmond upon Thames, London, England');
  expect(screen.getByLabelText('City or town').props.value).toBe('Richmond');
  expect(screen.queryByLabelText('Suggestions')).toBeNull();

  await tap('Next');
  await fill('Lowest rent', '900');
  await fill('Highest rent', '2000');
  await tap('Next');
  await tap('Add a commute');
  await fill('Destination', 'nw18qp');
  await tap(/^NW1 8QP, .*Approximate$/);
  await see(/Placed only roughly/);

  await fill('Destination', '10 Downing Street');
  await see(/can't place a street address without its postcode/);
  await tap('Drop a pin instead');
  pressMap(54.6, -5.93);
  await see('That pin is outside England, Wales and Scotland.');
  pressMap(51.5034, -0.1276);
  await screen.findByLabelText('Your pin');
  await tap('Close the map');
  await see('Adjust on the map');
  expect(screen.getByLabelText('Destination').props.value).toBe('10 Downing Street');

  await goOffline();
  await fill('Destination', 'Bank');
  await see('Suggestions need a connection.');
});

test('an Android build with no map key says so, and never starts the map', () => {
  device.build = {};
  render(<MapCanvas label="Homes" frame={[-0.2, 51.4, 0, 51.6]} pins={[]} />);
  const onAndroid = Platform.OS === 'android';
  expect(screen.queryAllByLabelText('Homes')).toHaveLength(onAndroid ? 0 : 1);
  expect(screen.queryAllByText(/Maps are not available/)).toHaveLength(onAndroid ? 1 : 0);
});

test('the credits name each source and say which list is model-compiled', async () => {
  await openApp(await server.signUp(), 'credits');
  await see('GeoNames');
  await see(/Compiled by a language model/);
});
