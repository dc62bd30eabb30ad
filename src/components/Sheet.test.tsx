import { screen } from '@testing-library/react-native';
import { pressControls } from '../../test/pressControls';
import { renderInApp } from '../../test/renderInApp';
import { Button } from './Button';
import { Sheet } from './Sheet';

test('asks to close when its close button is pressed', async () => {
  const onClose = jest.fn();
  await renderInApp(<Sheet title="Export" onClose={onClose} />);

  await pressControls('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides the screen behind it from screen readers', async () => {
  await renderInApp(
    <>
      <Button label="Save" />
      <Sheet title="Export" onClose={jest.fn()} />
    </>,
  );

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
