import { act, fireEvent, screen } from '@testing-library/react-native';
import { waitForPaint } from '../src/utils/waitForPaint';

/** Presses each labelled control in turn, and lets a slow one act. It needs real timers. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await act(async () => {
      fireEvent.press(screen.getByLabelText(label));
      await waitForPaint();
    });
  }
}
