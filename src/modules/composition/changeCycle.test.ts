import fc from 'fast-check';
import {
  createCompositionArbitrary,
  PROPERTY_OPTIONS,
  shapeArbitrary,
} from '../../../test/arbitraries';
import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { LADRANG, LANCARAN } from '../cycle/forms';
import { parseSteps } from '../notation/parseSteps';
import { changeCycle } from './changeCycle';
import { MAX_COMPOSITION_BEAT_COUNT } from './composition';

const EMPTY_GONGAN = '.... .... .... ....';

function listNotes(composition) {
  return composition.tracks.map(track =>
    track.steps
      .flatMap((step, index) => (step ? [`${index}:${step.degree}:${step.octave}`] : []))
      .join(),
  );
}

function getLastNoteBeat(composition) {
  return Math.max(
    0,
    ...composition.tracks.map(track => track.steps.findLastIndex(Boolean) / track.subdivision),
  );
}

test('pads the last gongan of a longer cycle with rests', () => {
  const changed = changeCycle(createPiece([createNotatedTrack()]), LADRANG);

  expect(changed.tracks[0].steps).toEqual(parseSteps(KEBO_GIRO_GONGAN + EMPTY_GONGAN));
});

test('divides the steps into more gongan of a shorter cycle', () => {
  const piece = createPiece([createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(2))], {}, LADRANG);

  expect(changeCycle(piece, LANCARAN)).toMatchObject({ cycleShapeId: LANCARAN.id, gonganCount: 2 });
});

test('drops trailing empty gongan', () => {
  const piece = createPiece(
    [createNotatedTrack('saron', KEBO_GIRO_GONGAN + EMPTY_GONGAN)],
    {},
    LADRANG,
  );

  expect(changeCycle(piece, LANCARAN).gonganCount).toBe(1);
});

test('refuses a cycle that would take the notes past 512 beats', () => {
  const piece = createPiece([createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(32))]);

  expect(changeCycle(piece, { id: 'twenty', beats: 20 })).toBeNull();
});

test('keeps every note at its step, or refuses because they cannot fit', () => {
  const compositions = createCompositionArbitrary({ maxGonganCount: 128, maxTrackCount: 2 });
  fc.assert(
    fc.property(compositions, shapeArbitrary, ({ composition }, shape) => {
      const changed = changeCycle(composition, shape);

      const capacity = MAX_COMPOSITION_BEAT_COUNT - (MAX_COMPOSITION_BEAT_COUNT % shape.beats);
      const expectedNotes = getLastNoteBeat(composition) < capacity ? listNotes(composition) : null;
      expect(changed && listNotes(changed)).toEqual(expectedNotes);
    }),
    PROPERTY_OPTIONS,
  );
});
