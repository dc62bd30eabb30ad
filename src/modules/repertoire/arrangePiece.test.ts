import { getStepSamples } from '../composition/track';
import { getSample } from '../instruments/samples';
import { TUNINGS } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { compileSchedule } from '../playback/compileSchedule';
import { arrangePiece, getFinalNote, parseBuka } from './arrangePiece';
import { findPiece, PIECES } from './pieces';

function listBaseDegrees(pieceId: string, instrument: string) {
  const piece = findPiece(pieceId)!;
  const composition = arrangePiece(piece);
  const { tracks } = compileSchedule(composition, piece.form.shape, composition.tuning);
  return tracks
    .find(track => track.instrument === instrument)!
    .events.map(event => getSample(event.sampleId).degree);
}

describe.each(PIECES)('$id', piece => {
  test('each gongan fills its cycle', () => {
    for (const gongan of piece.gongan) {
      expect(parseSteps(gongan)).toHaveLength(piece.form.shape.beats);
    }
  });

  test.each(TUNINGS)('has no silent note when arranged from %s', currentTuning => {
    const { tracks, tuning } = arrangePiece(piece, currentTuning);
    const silentNotes = tracks.flatMap(track =>
      track.steps.filter(step => step && getStepSamples(track, step, tuning).length === 0),
    );

    expect(silentNotes).toEqual([]);
  });
});

test.each(PIECES.filter(piece => piece.buka))("$id's buka ends on its gong tone", piece => {
  expect(parseBuka(piece)!.at(-1)).toEqual(getFinalNote(piece));
});

test('Kebo Giro is five gongan for seven players at 160 BPM', () => {
  const composition = arrangePiece(findPiece('kebo-giro')!, 'slendro');

  expect(composition).toMatchObject({
    name: 'Lancaran Kebo Giro',
    tuning: 'pelog',
    tempo: 160,
    gonganCount: 5,
    source: 'traditional',
  });
  expect(composition.tracks.map(track => track.instrument)).toEqual([
    'saron',
    'saronDemung',
    'slenthem',
    'saronPeking',
    'bonangBarung',
    'bonangPanerus',
    'kendhang',
  ]);
});

test('Gangsaran keeps the current tuning', () => {
  expect(arrangePiece(findPiece('gangsaran')!, 'slendro').tuning).toBe('slendro');
});

test('Udan Mas has no drum', () => {
  const { tracks } = arrangePiece(findPiece('udan-mas')!);

  expect(tracks.map(track => track.instrument)).not.toContain('kendhang');
});

test('the pieces have distinct names', () => {
  expect(new Set(PIECES.map(piece => arrangePiece(piece).name)).size).toBe(PIECES.length);
});

test('kenong and kempul anticipate each half of a Manyar Sewu gongan', () => {
  expect(listBaseDegrees('manyar-sewu', 'kenong').slice(0, 4)).toEqual([3, 3, 5, 5]);
  expect(listBaseDegrees('manyar-sewu', 'kempul').slice(0, 3)).toEqual([3, 5, 5]);
});

test('the kenong follows the balungan of Asmaradana', () => {
  expect(listBaseDegrees('asmaradana', 'kenong')).toEqual([3, 1, 6, 6]);
});

test('the kenong answers 1 with 5 in Pangkur, which is in sanga', () => {
  expect(listBaseDegrees('pangkur', 'kenong')).toEqual([5, 6, 5, 5]);
});
