import { findOnsets } from '../../../test/audio/findOnsets';
import { measurePeak } from '../../../test/audio/measureLevel';
import { measurePitch } from '../../../test/audio/measurePitch';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createNodePlugin, HOST_SAMPLE_RATE } from '../../../test/nodePluginInstance';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { editUndone, selectComposition, selectIsEdited } from '../composition/compositionSlice';
import { selectCycleShape } from '../composition/selectCycleShape';
import { LANCARAN } from '../cycle/forms';
import { moveCursor } from '../editor/stepThunks';
import { adjustTrack } from '../editor/trackThunks';
import { getCentsBetween, getEqualTemperedPitch } from '../instruments/pitch';
import { findSample } from '../instruments/samples';
import { settingsChanged } from '../settings/settingsSlice';
import { recordOpened } from './panelStore';
import { selectProgram } from './pluginSelectors';
import { instanceSettingsChanged } from './pluginSlice';
import { encodeProgram } from './program';

const RECORDING = { isMoving: true, isRecording: true, tempo: 120, beatPosition: 0 };
const saron = createNotatedTrack('saron', '6..5 .... .... ....');
const gender = createNotatedTrack('gender', '.... .... .... ....');
const composition = createPiece([saron, gender], { name: 'Soré', tempo: 60, baseMuted: true });

let plugin: Awaited<ReturnType<typeof createNodePlugin>>;
let panel: ReturnType<typeof plugin.openPanel>;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  plugin = await createNodePlugin();
  panel = plugin.openPanel();
  panel.dispatch(recordOpened({ composition, cycleShape: LANCARAN }));
});

async function findOnsetTenths(seconds: number, transport = null) {
  const frames = await plugin.renderSeconds(seconds, transport);
  return findOnsets(frames, HOST_SAMPLE_RATE).map(onset => Math.round(onset * 10));
}

test('a new instance opens empty, and its state does not change', async () => {
  const other = await createNodePlugin();
  const state = other.processor.getState();

  expect(other.openPanel().getState().plugin.content).toBe('empty');
  expect(other.processor.getState()).toEqual(state);
});

test('Preview plays the chosen composition at its own tempo', async () => {
  plugin.instance.startPreview();

  expect(await findOnsetTenths(4)).toEqual([0, 30]);
});

test('closing the panel stops Preview', async () => {
  plugin.instance.startPreview();
  panel.close();

  expect(measurePeak(await plugin.renderSeconds(1))).toBe(0);
});

test('an edit reaches the processor', async () => {
  panel.dispatch(adjustTrack(saron.id, { muted: true }));
  plugin.instance.startPreview();

  expect(measurePeak(await plugin.renderSeconds(1))).toBe(0);
});

test('undo reaches the processor', async () => {
  panel.dispatch(adjustTrack(saron.id, { muted: true }));
  panel.dispatch(editUndone());
  plugin.instance.startPreview();

  expect(await findOnsetTenths(1)).toEqual([0]);
});

test('a take starts after the count-in setting, at the host’s tempo', async () => {
  panel.dispatch(settingsChanged({ syncToRecording: true }));
  panel.dispatch(instanceSettingsChanged({ countInBarCount: 1 }));

  expect(await findOnsetTenths(4, RECORDING)).toEqual([20, 35]);
});

test('with the gong on the downbeat, step 0 follows one beat later', async () => {
  panel.dispatch(settingsChanged({ syncToRecording: true }));
  panel.dispatch(instanceSettingsChanged({ startsOnGong: true }));

  expect(await findOnsetTenths(1, RECORDING)).toEqual([5]);
});

test.each(['pelog', 'slendro'])('a MIDI note plays the selected track in %s', async tuning => {
  const { measuredHz } = findSample('gender', tuning, { degree: 2, octave: 0 });
  panel.dispatch(settingsChanged({ tuning }));
  panel.dispatch(moveCursor(gender.id, 0));
  await plugin.renderSeconds(0);

  const key = getEqualTemperedPitch(measuredHz).midiNote;
  plugin.processor.addMidiMessage(Uint8Array.of(0x90, key, 127));
  const pitchHz = measurePitch(await plugin.renderSeconds(1), HOST_SAMPLE_RATE);

  expect(Math.abs(getCentsBetween(measuredHz, pitchHz))).toBeLessThan(3);
});

test('a reopened panel shows the edits, tuning and settings', async () => {
  panel.dispatch(adjustTrack(saron.id, { volume: 0.3 }));
  panel.dispatch(settingsChanged({ tuning: 'slendro', syncToRecording: true }));
  panel.dispatch(instanceSettingsChanged({ countInBarCount: 2 }));
  panel.close();

  const state = plugin.openPanel().getState();

  expect(selectComposition(state).tracks[0].volume).toBe(0.3);
  expect(selectIsEdited(state)).toBe(true);
  expect(state.settings).toMatchObject({ tuning: 'slendro', syncToRecording: true });
  expect(state.plugin.settings.countInBarCount).toBe(2);
});

test('an open panel follows a restored state, without writing to it', () => {
  const state = plugin.processor.getState();
  const other = createPiece([], { name: 'Other' }, SHORT_SHAPE);
  panel.dispatch(recordOpened({ composition: other, cycleShape: SHORT_SHAPE }));

  plugin.processor.setState(state);
  jest.runOnlyPendingTimers();

  expect(selectComposition(panel.getState()).name).toBe('Soré');
  expect(selectCycleShape(panel.getState())).toEqual(LANCARAN);
  expect(plugin.processor.getState()).toEqual(state);
});

test('an edit made just after a restore does not overwrite it', () => {
  const state = plugin.processor.getState();
  plugin.processor.setState(state);

  panel.dispatch(adjustTrack(saron.id, { muted: true }));

  expect(plugin.processor.getState()).toEqual(state);
});

test('a damaged state is shown as unreadable, and kept', () => {
  const damaged = plugin.processor.getState().slice(0, 100);

  plugin.processor.setState(damaged);
  jest.runOnlyPendingTimers();

  expect(panel.getState().plugin.content).toBe('unreadable');
  expect(plugin.processor.getState()).toEqual(damaged);
});

test('a document from a newer version is shown as unreadable', () => {
  const program = encodeProgram(selectProgram(panel.getState()));
  plugin.instance.setPatch('{"formatVersion":2}', program, 0);

  expect(plugin.openPanel().getState().plugin.content).toBe('unreadable');
});

test('polling an unchanged status leaves the store’s state as it is', () => {
  jest.runOnlyPendingTimers();
  const state = panel.getState();

  jest.runOnlyPendingTimers();

  expect(panel.getState()).toBe(state);
});
