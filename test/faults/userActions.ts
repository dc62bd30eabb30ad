import { arrangeMelody } from '../../src/modules/arrangement/arrangeMelody';
import { readMelody } from '../../src/modules/arrangement/melody';
import * as history from '../../src/modules/composition/compositionSlice';
import * as gongan from '../../src/modules/composition/editGongan';
import { changeInstrument } from '../../src/modules/composition/editTrack';
import * as tracks from '../../src/modules/composition/editTracks';
import { selectCycleShape } from '../../src/modules/composition/selectCycleShape';
import { SUBDIVISIONS } from '../../src/modules/composition/track';
import { hasGong } from '../../src/modules/cycle/cycleShape';
import { advanceMarker, resizeCycle } from '../../src/modules/cycle/editCycle';
import { BUILTIN_SHAPES } from '../../src/modules/cycle/forms';
import * as compositionThunks from '../../src/modules/editor/compositionThunks';
import {
  selectEditorSchedule,
  selectSoundingCycle,
} from '../../src/modules/editor/editorSelectors';
import { gonganLoopToggled } from '../../src/modules/editor/editorSlice';
import { enterStep, moveCursor } from '../../src/modules/editor/stepThunks';
import * as trackThunks from '../../src/modules/editor/trackThunks';
import { INSTRUMENT_IDS } from '../../src/modules/instruments/instruments';
import { SAMPLES } from '../../src/modules/instruments/samples';
import { TUNINGS } from '../../src/modules/instruments/tuning';
import { labOptionsChanged, selectLabSchedule } from '../../src/modules/kotekan/kotekanSlice';
import { KOTEKAN_STYLES } from '../../src/modules/kotekan/pattern';
import { sendToSequencer } from '../../src/modules/kotekan/sendToSequencer';
import * as library from '../../src/modules/library/compositionActions';
import { readSavedComposition } from '../../src/modules/library/compositionStorage';
import { parseLarasFile, serializeLarasFile } from '../../src/modules/library/larasFile';
import { selectSummaries } from '../../src/modules/library/librarySlice';
import { addCycleShape, deleteCycleShape } from '../../src/modules/library/shapeActions';
import { importNotation } from '../../src/modules/notation/importNotation';
import { arrangePiece } from '../../src/modules/repertoire/arrangePiece';
import { PIECES } from '../../src/modules/repertoire/pieces';
import { settingsChanged } from '../../src/modules/settings/settingsSlice';
import type { SimulatedApp } from './SimulatedApp';

const NAMES = ['Sketch', '  Sketch ', '../a/b: "c" 🎵', 'ꦒꦩꦼꦭꦤ꧀'.repeat(8)];

/** Returns what a user can do in the app's present state, each with random arguments. */
export function listUserActions(app: SimulatedApp, random: () => number) {
  const { dispatch, getState } = app.store;
  const pickIndex = (count: number) => Math.floor(random() * count);
  const pickItem = items => items[pickIndex(items.length)];
  const applyEdit = edit => dispatch(history.editComposition('Edit', edit));
  const recordSave = composition => app.savedCompositions.set(composition.id, composition);

  const composition = history.selectComposition(getState());
  const shape = selectCycleShape(getState());
  const cycle = selectSoundingCycle(getState());
  const track = pickItem(composition.tracks);
  const summary = pickItem(selectSummaries(getState()));
  const customShape = pickItem(getState().cycleShapes);
  const editGongan = edit =>
    applyEdit(current => edit(current, shape, pickIndex(current.gonganCount), 0));

  const editingActions = [
    () => dispatch(trackThunks.addInstrumentTrack(pickItem(INSTRUMENT_IDS))),
    () => dispatch(enterStep({ degree: 1 + pickIndex(7), octave: 0 })),
    () => dispatch(trackThunks.randomizeTracks(random)),
    () => dispatch(trackThunks.replaceAllSilentNotes()),
    () => dispatch(history.editUndone()),
    () => dispatch(history.editRedone()),
    () => dispatch(compositionThunks.setTempo(40 + pickIndex(161))),
    () => dispatch(compositionThunks.toggleBaseMuted()),
    () => dispatch(compositionThunks.applyCycleShape(customShape ?? pickItem(BUILTIN_SHAPES))),
    () => dispatch(compositionThunks.reshapeCycle(resizeCycle(cycle, 4 + pickIndex(61)))),
    () =>
      dispatch(compositionThunks.reshapeCycle(advanceMarker(cycle, 1 + pickIndex(cycle.beats)))),
    () => editGongan(pickItem([gongan.duplicateGongan, gongan.clearGongan])),
    () => editGongan(pickItem([gongan.deleteGongan, gongan.moveGongan])),
    () => dispatch(gonganLoopToggled()),
    () => dispatch(settingsChanged({ tuning: pickItem(TUNINGS) })),
    () => dispatch(labOptionsChanged({ style: pickItem(KOTEKAN_STYLES) })),
    () => dispatch(sendToSequencer()),
  ];
  const trackActions = [
    () => dispatch(moveCursor(track.id, pickIndex(track.steps.length))),
    () => dispatch(trackThunks.setSubdivision(track.id, pickItem(SUBDIVISIONS))),
    () => dispatch(trackThunks.adjustTrack(track.id, { volume: random(), solo: random() < 0.2 })),
    () =>
      dispatch(
        trackThunks.editTrack('Edit', track.id, () =>
          changeInstrument(track, pickItem(INSTRUMENT_IDS)),
        ),
      ),
    () => applyEdit(current => tracks.duplicateTrack(current, track.id)),
    () => applyEdit(current => tracks.removeTrack(current, track.id)),
    () => {
      const melody = readMelody(track, shape, getState().settings.tuning);
      applyEdit(current => tracks.addTracks(current, shape, melody ? arrangeMelody(melody) : []));
    },
  ];
  const playbackActions = [
    () => app.transport.start('compose', selectEditorSchedule),
    () => app.transport.start('kotekan', selectLabSchedule),
    () => app.transport.stop(),
    () => app.engine.playSample(pickItem(SAMPLES).id, 1),
  ];
  const libraryActions = [
    () => dispatch(library.saveComposition(pickItem([undefined, ...NAMES]))).then(recordSave),
    () => dispatch(library.openBlankComposition()),
    () =>
      dispatch(
        library.openRecord(library.selectWithShape(getState(), arrangePiece(pickItem(PIECES)))),
      ),
    () => dispatch(library.openRecord(importNotation('.6.5 .3.2 .3.2 .6.5 3x'), true)),
    () => hasGong(cycle) && dispatch(addCycleShape(cycle, pickItem(NAMES))),
    () => customShape && dispatch(deleteCycleShape(customShape.id)),
    () => {
      const text = serializeLarasFile({ composition, cycleShape: shape });
      return dispatch(library.addComposition(parseLarasFile(text))).then(recordSave);
    },
    () => app.autosave.flush(),
  ];
  const savedCompositionActions = [
    async () => {
      const record = await dispatch(readSavedComposition(summary.id));
      return record && dispatch(library.openRecord(record));
    },
    () => dispatch(library.renameComposition(summary.id, pickItem(NAMES))),
    async () => {
      await dispatch(library.deleteComposition(summary.id));
      app.savedCompositions.delete(summary.id);
      app.deletedIds.add(summary.id);
    },
  ];

  return [
    ...editingActions,
    ...(track ? trackActions : []),
    ...playbackActions,
    ...libraryActions,
    ...(summary ? savedCompositionActions : []),
  ];
}
