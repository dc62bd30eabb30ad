import { act, render, screen } from '@testing-library/react-native';
import { LoadingOverlay } from './LoadOverlay';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows nothing during a short load', () => {
  render(<LoadingOverlay name="Gambang" />);

  act(() => jest.advanceTimersByTime(200));

  expect(screen.queryByText('Loading the gambang')).toBeNull();
});

test('names the instrument during a long load', () => {
  render(<LoadingOverlay name="Gambang" />);

  act(() => jest.advanceTimersByTime(400));

  expect(screen.getByText('Loading the gambang')).toBeTruthy();
});
