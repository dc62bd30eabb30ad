import { createNotatedTrack } from '../../../test/factories';
import { LANCARAN } from '../cycle/forms';
import { INSTRUMENT_IDS } from '../instruments/instruments';
import { getInstrumentSamples } from '../instruments/samples';
import { TUNINGS } from '../instruments/tuning';
import { randomizeTrack } from './randomize';
import { getStepSamples } from './track';

function createEmptyTrack(instrument, stepCount, fields = {}) {
  return createNotatedTrack(instrument, '.'.repeat(stepCount), fields);
}

/** Returns a source that always draws a note, and sweeps evenly through the choices. */
function createSweepingSource() {
  let callCount = 0;
  return () => (callCount++ % 2 === 0 ? 0 : (callCount % 200) / 200);
}

test('writes a note for a draw just under 0.6', () => {
  const { steps } = randomizeTrack(createEmptyTrack('saron', 16), LANCARAN, 'pelog', () => 0.599);

  expect(steps).not.toContain(null);
});

test('writes a rest, also over a note, for a draw of 0.6', () => {
  const { steps } = randomizeTrack(createNotatedTrack(), LANCARAN, 'pelog', () => 0.6);

  expect(steps).toEqual(Array(16).fill(null));
});

describe.each(TUNINGS)('in %s', tuning => {
  test.each(INSTRUMENT_IDS)('draws exactly the notes of the %s', instrument => {
    const empty = createEmptyTrack(instrument, 1600);

    const track = randomizeTrack(empty, LANCARAN, tuning, createSweepingSource());

    const samples = track.steps.filter(Boolean).map(step => getStepSamples(track, step, tuning)[0]);
    expect(new Set(samples)).toEqual(new Set(getInstrumentSamples(instrument, tuning)));
  });
});

test.each([
  ['gongAgeng', [16, 32]],
  ['kenong', [4, 8, 12, 16, 20, 24, 28, 32]],
  ['kempul', [6, 10, 14, 22, 26, 30]],
])('writes the %s only on its marker beats', (instrument, expectedBeats) => {
  const empty = createEmptyTrack(instrument, 64, { subdivision: 2 });

  const { steps } = randomizeTrack(empty, LANCARAN, 'pelog', () => 0);

  expect(steps.flatMap((step, index) => (step ? [index / 2 + 1] : []))).toEqual(expectedBeats);
});
