import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

jest.useFakeTimers();

function pressSlowControl(onPress) {
  render(<Touchable isSlow label="Open" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
}

const drawFrame = () => act(() => jest.advanceTimersByTimeAsync(50));

test('a slow control looks pressed before its work starts', () => {
  const onPress = jest.fn();

  pressSlowControl(onPress);

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.65 });
  expect(onPress).not.toHaveBeenCalled();
});

test('a slow control ignores a second press during its work', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  pressSlowControl(onPress);
  await drawFrame();

  fireEvent.press(screen.getByRole('button'));
  await drawFrame();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a slow control is released when its work ends', async () => {
  pressSlowControl(async () => {});

  await drawFrame();

  expect(screen.getByRole('button')).not.toHaveStyle({ opacity: 0.65 });
});
