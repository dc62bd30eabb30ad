import { createNodeAudioEngine, type NodeAudioEngine } from '../../../dev/audio/nodeAudioEngine';
import { openNodeSampleBank } from '../../../dev/bank/nodeSampleBank';
import { convertGainToDb } from '../../../scripts/bank/loudness';
import { measureRms } from '../../../test/audio/measureLevel';
import { describeWithBank } from '../../../test/describeWithBank';
import { createExportJob, DEFAULT_EXPORT_OPTIONS } from '../export/exportJob';
import { exportMidi } from '../export/midi/exportMidi';
import { INSTRUMENT_IDS, INSTRUMENTS } from '../instruments/instruments';
import { BASE_TRACK_IDS } from '../playback/compileBase';
import { compileSchedule } from '../playback/compileSchedule';
import type { Schedule, ScheduleTrack } from '../playback/schedule';
import { arrangePiece } from './arrangePiece';
import { compilePerformance, getNextGongLimit } from './performance';
import { findPiece, PIECES } from './pieces';

const SAMPLE_RATE = 22050;

let engine: NodeAudioEngine;

beforeAll(async () => {
  const { readInstrumentFile } = await openNodeSampleBank();
  engine = await createNodeAudioEngine(readInstrumentFile, SAMPLE_RATE);
  await engine.loadSamples(INSTRUMENT_IDS);
});

function renderBeats(beatCount: number, tempo: number) {
  return engine.renderFrames(Math.round((beatCount * 60 * SAMPLE_RATE) / tempo));
}

function startAfterSilence(schedule: Schedule) {
  engine.stopPlayback();
  engine.renderFrames(SAMPLE_RATE);
  engine.startPlayback(schedule);
}

test.each(PIECES)('$id exports to MIDI with its base and no warning', piece => {
  const composition = arrangePiece(piece);
  const options = { ...DEFAULT_EXPORT_OPTIONS, includesBaseInMidi: true };
  const job = createExportJob(composition, piece.form.shape, composition.tuning, options);

  expect(exportMidi(job).warning).toBeNull();
});

test('finishing sounds the gong stroke and nothing after it', () => {
  const piece = findPiece('udan-mas')!;
  const { shape, tempo } = piece.form;
  const schedule = compilePerformance(piece, 'pelog');
  const renderEnding = (getEnding: () => Schedule) => {
    startAfterSilence(schedule);
    renderBeats(20, tempo);
    engine.scheduleEvents(getEnding());
    return renderBeats(14, tempo).left;
  };
  const keepEventsUpToGong = (track: ScheduleTrack) => ({
    ...track,
    events: track.events.filter(event => event.beat <= shape.beats - 1),
  });

  const frames = renderEnding(() => ({
    ...schedule,
    elapsedBeatLimit: getNextGongLimit(engine.getClock(), shape, tempo),
  }));
  const expectedFrames = renderEnding(() => ({
    ...schedule,
    tracks: schedule.tracks.map(keepEventsUpToGong),
  }));

  const difference = frames.map((value, index) => value - expectedFrames[index]);
  expect(measureRms(difference)).toBeLessThan(measureRms(expectedFrames) / 1000);
});

describeWithBank('the mix, through the recordings', () => {
  function measureLevelDb(schedule: Schedule, tracks: ScheduleTrack[]) {
    startAfterSilence({ ...schedule, tracks });
    const { left, right } = renderBeats(8, schedule.tempo);
    return convertGainToDb(Math.hypot(measureRms(left), measureRms(right)));
  }

  test.each(PIECES)('in $id each other part is 3 to 24 dB under the balungan', piece => {
    const composition = arrangePiece(piece);
    const schedule = compileSchedule(composition, piece.form.shape, composition.tuning);
    const parts = schedule.tracks.filter(track => !BASE_TRACK_IDS.includes(track.id));
    const isBalungan = ({ instrument }: ScheduleTrack) =>
      INSTRUMENTS[instrument].playsBalungan && instrument !== 'saronPeking';
    const balunganDb = measureLevelDb(schedule, parts.filter(isBalungan));

    const unbalancedParts = parts
      .filter(track => !isBalungan(track))
      .map(track => [track.instrument, balunganDb - measureLevelDb(schedule, [track])] as const)
      .filter(([, marginDb]) => marginDb < 3 || marginDb > 24);

    expect(unbalancedParts).toEqual([]);
  });
});
