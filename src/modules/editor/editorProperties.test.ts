import fc from 'fast-check';
import { createCompositionArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createEditorStore } from '../../../test/editorStore';
import {
  editComposition,
  editRedone,
  editUndone,
  selectComposition,
} from '../composition/compositionSlice';
import { clearGongan, deleteGongan, duplicateGongan, moveGongan } from '../composition/editGongan';
import { changeInstrument, clearSteps } from '../composition/editTrack';
import { duplicateTrack, moveTrack, removeTrack } from '../composition/editTracks';
import { selectCycleShape } from '../composition/selectCycleShape';
import { SUBDIVISIONS } from '../composition/track';
import { BUILTIN_SHAPES } from '../cycle/forms';
import { INSTRUMENT_IDS } from '../instruments/instruments';
import { applyCycleShape, editGongan, setTempo, toggleBaseMuted } from './compositionThunks';
import { selectEditorSchedule, selectGonganIndex, selectSelection } from './editorSelectors';
import { gonganLoopToggled } from './editorSlice';
import { enterStep, moveCursor } from './stepThunks';
import {
  addInstrumentTrack,
  adjustTrack,
  editTrack,
  randomizeTracks,
  replaceAllSilentNotes,
  setSubdivision,
} from './trackThunks';

function pickItem(items, seed) {
  return items[seed % items.length];
}

function createGonganAction(edit) {
  return ({ cycle, gonganIndex }) =>
    editGongan('Edit', composition => edit(composition, cycle, gonganIndex, 0), gonganIndex + 1);
}

/** Each returns an action for the current state. `seed` makes its remaining choices. */
const COMPOSITION_ACTIONS = [
  ({ seed }) => addInstrumentTrack(pickItem(INSTRUMENT_IDS, seed)),
  ({ seed }) => applyCycleShape(pickItem(BUILTIN_SHAPES, seed)),
  ({ seed }) => setTempo(40 + (seed % 161)),
  ({ seed }) => enterStep({ degree: 1 + (seed % 7), octave: 0 }),
  ({ seed }) => randomizeTracks(() => (seed % 100) / 100),
  () => toggleBaseMuted(),
  () => replaceAllSilentNotes(),
  () => gonganLoopToggled(),
  ...[duplicateGongan, clearGongan, deleteGongan, moveGongan].map(createGonganAction),
];

const TRACK_ACTIONS = [
  ({ track, seed }) => moveCursor(track.id, seed % track.steps.length),
  ({ track, seed }) => setSubdivision(track.id, pickItem(SUBDIVISIONS, seed)),
  ({ track, seed }) => adjustTrack(track.id, { volume: (seed % 100) / 100 }, 'drag'),
  ({ track, seed }) =>
    editTrack('Edit', track.id, current =>
      changeInstrument(current, pickItem(INSTRUMENT_IDS, seed)),
    ),
  ({ track }) => editTrack('Edit', track.id, clearSteps),
  ({ track }) => editComposition('Edit', composition => duplicateTrack(composition, track.id)),
  ({ track }) => editComposition('Edit', composition => removeTrack(composition, track.id)),
  ({ trackIndex }) => editComposition('Edit', composition => moveTrack(composition, trackIndex, 0)),
];

const compositionArbitrary = createCompositionArbitrary({ maxTrackCount: 4 });
const commandsArbitrary = fc.array(
  fc.noBias(fc.record({ action: fc.nat(9999), target: fc.nat(9999), seed: fc.nat(9999) })),
  { maxLength: 50, size: 'max' },
);

function runCommand(store, { action, target, seed }, extraActions = []) {
  const { tracks, gonganCount } = store.select(selectComposition);
  const actions = [
    ...COMPOSITION_ACTIONS,
    ...(tracks.length > 0 ? TRACK_ACTIONS : []),
    ...extraActions,
  ];
  store.dispatch(
    pickItem(
      actions,
      action,
    )({
      seed,
      cycle: store.select(selectCycleShape),
      gonganIndex: target % gonganCount,
      trackIndex: target % tracks.length,
      track: pickItem(tracks, target),
    }),
  );
}

test('any edits, then as many undos, restore the start', () => {
  fc.assert(
    fc.property(compositionArbitrary, commandsArbitrary, ({ composition, shape }, commands) => {
      const store = createEditorStore(composition, [shape]);

      commands.forEach(command => runCommand(store, command));
      commands.forEach(() => store.dispatch(editUndone()));

      expect(store.select(selectComposition)).toEqual(composition);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any edits, undos and redos keep the tracks, the view and the loop within the composition', () => {
  fc.assert(
    fc.property(compositionArbitrary, commandsArbitrary, ({ composition, shape }, commands) => {
      const store = createEditorStore(composition, [shape]);

      for (const command of commands) {
        runCommand(store, command, [editUndone, editUndone, editRedone]);

        const { tracks, gonganCount } = store.select(selectComposition);
        const beatCount = gonganCount * store.select(selectCycleShape).beats;
        const selection = store.select(selectSelection);
        expect(tracks.map(track => track.steps.length / track.subdivision)).toEqual(
          tracks.map(() => beatCount),
        );
        expect(store.select(selectGonganIndex)).toBeLessThan(gonganCount);
        expect(selection && selection.track.steps[selection.stepIndex]).not.toBeUndefined();
        expect(store.select(selectEditorSchedule).loopEndBeat).toBeLessThanOrEqual(beatCount);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});
