import { createNotatedTrack, createPiece } from '../../../test/factories';
import { LANCARAN } from '../cycle/forms';
import { planBounce } from './bouncePlan';
import { createExportJob, DEFAULT_EXPORT_OPTIONS } from './exportJob';

function planTracks(tracks, fields = {}, options = {}) {
  const composition = createPiece(tracks, { name: 'Sketch', tempo: 120, ...fields });
  return planBounce(
    createExportJob(composition, LANCARAN, 'pelog', { ...DEFAULT_EXPORT_OPTIONS, ...options }),
  );
}

const getStemNames = plan => plan.stems.map(stem => stem.fileName);

test.each([
  [4, 40],
  [1, 16],
])('gives %i loops and 8 seconds of the gong: %i seconds', (loopCount, expectedSeconds) => {
  expect(planTracks([], {}, { loopCount }).frameCount).toBe(expectedSeconds * 44100);
});

test('ends with the last sample when the base is muted', () => {
  const plan = planTracks([createNotatedTrack('bonangBarung')], { baseMuted: true });

  // A bonang sample lasts 3 seconds, and the last one starts half a second before the end.
  expect(plan.durationSeconds).toBe(34.5);
});

test('adds no tail when every sample ends within the loop', () => {
  const track = createNotatedTrack('gambang', '1... .... .... ....');

  expect(planTracks([track], { baseMuted: true }).durationSeconds).toBe(32);
});

test('names the stems of two tracks of one instrument differently', () => {
  expect(getStemNames(planTracks([createNotatedTrack(), createNotatedTrack()]))).toEqual([
    'Sketch - Saron 1.wav',
    'Sketch - Saron 2.wav',
    'Sketch - base.wav',
  ]);
});

test('has no stem for a muted track, a track that a solo excludes or a muted base', () => {
  const tracks = [
    createNotatedTrack('saron', undefined, { solo: true }),
    createNotatedTrack('gender', undefined, { solo: true, muted: true }),
    createNotatedTrack('gambang'),
  ];

  expect(getStemNames(planTracks(tracks, { baseMuted: true }))).toEqual(['Sketch - Saron.wav']);
});
