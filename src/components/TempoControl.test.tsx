import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInApp } from '../../test/renderInApp';
import { TempoControl } from './TempoControl';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderTempoControl(initialTempo: number) {
  const onChange = jest.fn();
  function ControlledTempo() {
    const [tempo, setTempo] = useState(initialTempo);
    const changeTempo = (nextTempo, gestureId) => {
      setTempo(nextTempo);
      onChange(nextTempo, gestureId);
    };
    return <TempoControl tempo={tempo} onChange={changeTempo} />;
  }
  await renderInApp(<ControlledTempo />);
  return onChange;
}

function holdButton(name: string, tickCount: number) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  for (let tick = 0; tick < tickCount; tick++) {
    act(() => jest.advanceTimersByTime(60));
  }
}

test('repeats while held, as one gesture', async () => {
  const onChange = await renderTempoControl(96);

  holdButton('Increase tempo', 3);

  const gestureId = onChange.mock.calls[0][1];
  expect(onChange.mock.calls).toEqual([97, 98, 99, 100].map(tempo => [tempo, gestureId]));
});

test('stops repeating at the limit', async () => {
  const onChange = await renderTempoControl(42);

  holdButton('Decrease tempo', 10);

  expect(onChange.mock.calls.map(([tempo]) => tempo)).toEqual([41, 40]);
});

test('sets 120 BPM from taps half a second apart', async () => {
  const onChange = await renderTempoControl(96);

  for (let tap = 0; tap < 4; tap++) {
    fireEvent.press(screen.getByRole('button', { name: /tap tempo/ }));
    act(() => jest.advanceTimersByTime(500));
  }

  expect(onChange).toHaveBeenLastCalledWith(120, expect.any(String));
});
