import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { renderInApp } from '../../../test/renderInApp';
import { LayoutProvider } from '../../context/LayoutProvider';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { compositionOpened } from '../../modules/composition/compositionSlice';
import { selectTracks } from '../../modules/editor/editorSelectors';
import { moveCursor } from '../../modules/editor/stepThunks';
import { SelectionKeypad } from './SelectionKeypad';

jest.mock('../../context/useDeferredSelector', () => ({
  useDeferredSelector: jest.fn(
    jest.requireActual('../../context/useDeferredSelector').useDeferredSelector,
  ),
}));

/** Keeps every deferred value at `state`, as during a long render. */
function freezeDeferredValues(state) {
  const actual = jest.requireActual('../../context/useDeferredSelector');
  useDeferredSelector.mockImplementation(selector => {
    // The number of hooks must not change between renders.
    actual.useDeferredSelector(selector);
    return selector(state);
  });
}

test('enters a note in a newly selected track before the list has rendered it', async () => {
  const [kendhang, saron] = [createNotatedTrack('kendhang'), createNotatedTrack('saron')];
  const { store } = await renderInApp(
    <LayoutProvider width={390} height={844}>
      <SelectionKeypad playSample={jest.fn()} />
    </LayoutProvider>,
  );
  await act(async () => {
    store.dispatch(compositionOpened({ composition: createPiece([kendhang, saron]) }));
    store.dispatch(moveCursor(kendhang.id, 0));
  });
  freezeDeferredValues(store.getState());

  await act(async () => store.dispatch(moveCursor(saron.id, 0)));
  fireEvent.press(screen.getByLabelText('Enter 5'));

  expect(selectTracks(store.getState())[1].steps[0]).toEqual({ degree: 5, octave: 0 });
});
