import { createSelector } from '@reduxjs/toolkit';
import { createFakeServices } from '../../../test/fakeServices';
import { createNotatedTrack } from '../../../test/factories';
import { createAppStore } from '../../context/store';
import { editComposition, selectComposition } from '../composition/compositionSlice';
import { LANCARAN } from '../cycle/forms';
import { compileSchedule } from './compileSchedule';
import { selectTransportStatus } from './playbackSlice';
import { Transport } from './transport';

const selectSchedule = createSelector(selectComposition, composition =>
  compileSchedule(composition, LANCARAN, 'pelog'),
);

function createTransport() {
  const services = createFakeServices();
  const store = createAppStore(services);
  const transport = new Transport(services.audioEngine, store);
  transport.connect();
  const getStatus = sourceId => selectTransportStatus(store.getState(), sourceId);
  return { engine: services.audioEngine, store, transport, getStatus };
}

test('sends an edit to the engine during its dispatch, without a restart', async () => {
  const { engine, store, transport } = createTransport();
  await transport.start('compose', selectSchedule);

  store.dispatch(editComposition('Tempo', composition => ({ ...composition, tempo: 150 })));

  expect([engine.schedule.tempo, engine.startCount]).toEqual([150, 1]);
});

test('loads an instrument that is added during playback', async () => {
  const { engine, store, transport } = createTransport();
  await transport.start('compose', selectSchedule);

  const tracks = [createNotatedTrack('gambang')];
  store.dispatch(editComposition('Add track', composition => ({ ...composition, tracks })));

  expect(engine.loadedInstruments).toContain('gambang');
});

test('reports no loading when the instruments are loaded already', async () => {
  const { store, transport, getStatus } = createTransport();
  await transport.start('play', selectSchedule);
  const statuses = new Set();
  store.subscribe(() => statuses.add(getStatus('compose')));

  await transport.start('compose', selectSchedule);

  expect([...statuses]).toEqual(['stopped', 'playing']);
});

test('stops one source when another starts', async () => {
  const { transport, getStatus } = createTransport();
  await transport.start('compose', selectSchedule);

  await transport.start('play', selectSchedule);

  expect([getStatus('compose'), getStatus('play')]).toEqual(['stopped', 'playing']);
});

test('ignores a stop from a source that does not hold the transport', async () => {
  const { transport, getStatus } = createTransport();
  await transport.start('play', selectSchedule);

  transport.stop('compose');

  expect(getStatus('play')).toBe('playing');
});

test('stays silent when stopped while the samples load', async () => {
  const { engine, transport } = createTransport();

  const start = transport.start('compose', selectSchedule);
  transport.stop();
  await start;

  expect(engine.startCount).toBe(0);
});

test('reports a failed load and stays stopped', async () => {
  const { engine, transport, getStatus } = createTransport();
  jest.spyOn(engine, 'loadSamples').mockRejectedValueOnce(new Error('read failed'));

  const isStarted = await transport.start('compose', selectSchedule);

  expect([isStarted, getStatus('compose')]).toEqual([false, 'stopped']);
});

test('shows stopped after an interruption', async () => {
  const { engine, transport, getStatus } = createTransport();
  await transport.start('compose', selectSchedule);

  engine.endPlayback('interrupted');

  expect(getStatus('compose')).toBe('stopped');
});
