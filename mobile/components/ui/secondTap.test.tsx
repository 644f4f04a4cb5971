import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { Counter } from './Counter';

let clock = 0;
function tapAfter(ms: number, name: string, pageX = 100) {
  clock += ms;
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX, pageY: 500, timestamp: clock },
  });
}

test.each([
  ['at once in the same place', 150, 104, 0],
  ['after a pause', 600, 100, 1],
  ['at once somewhere else', 150, 160, 1],
])('a tap %s, on the button that took the place of another', (_, ms, pageX, presses) => {
  const [first, second] = [jest.fn(), jest.fn()];
  render(<ActionButton key="first" label="Remove" onPress={first} />, { wrapper: View });
  tapAfter(5000, 'Remove');
  screen.rerender(<ActionButton key="second" label="Delete" onPress={second} />);
  tapAfter(ms, 'Delete', pageX);
  expect(first).toHaveBeenCalledTimes(1);
  expect(second).toHaveBeenCalledTimes(presses);
});

test('a stepper counts every tap', () => {
  const change = jest.fn();
  render(<Counter label="Bedrooms" value={1} min={0} max={5} onChange={change} />);
  for (const ms of [5000, 100, 100]) tapAfter(ms, 'Increase Bedrooms');
  expect(change).toHaveBeenCalledTimes(3);
});
