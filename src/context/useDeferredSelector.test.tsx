import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { renderInApp } from '../../test/renderInApp';
import { selectTuning, settingsChanged } from '../modules/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from './store';
import { useDeferredSelector } from './useDeferredSelector';

function Tunings({ onCommit }) {
  const text = `${useAppSelector(selectTuning)} ${useDeferredSelector(selectTuning)}`;
  useEffect(() => {
    onCommit?.(text);
  }, [onCommit, text]);
  return <Text>{text}</Text>;
}

function SelectSlendro() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(settingsChanged({ tuning: 'slendro' }));
  }, [dispatch]);
  return null;
}

test('renders a change after the ordinary selectors have rendered it', async () => {
  const onCommit = jest.fn();
  const { store } = await renderInApp(<Tunings onCommit={onCommit} />);

  await act(async () => store.dispatch(settingsChanged({ tuning: 'slendro' })));

  expect(onCommit.mock.calls.flat()).toEqual(['pelog pelog', 'slendro pelog', 'slendro slendro']);
});

test('takes a change that comes between its first render and its subscription', async () => {
  await renderInApp(
    <>
      <SelectSlendro />
      <Tunings />
    </>,
  );

  expect(screen.getByText('slendro slendro')).toBeOnTheScreen();
});
