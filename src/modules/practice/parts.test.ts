import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createCycle } from '../cycle/cycleShape';
import { getBaseParts, getTrackParts } from './parts';

test('offers only the strokes that the cycle has, the gong last', () => {
  const parts = getBaseParts(createCycle(['kethuk', null, 'kethuk', 'gong']));

  expect(parts.map(part => part.name)).toEqual(['Kethuk', 'Gong ageng']);
});

test('leaves out a track with no notes', () => {
  const piece = createPiece([createNotatedTrack(), createNotatedTrack('gender', '.'.repeat(16))]);

  expect(getTrackParts(piece).map(part => part.name)).toEqual(['Saron']);
});
