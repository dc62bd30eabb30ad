import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { createRange } from '../../utils/arrays';
import { LANCARAN } from '../cycle/forms';
import { parseSteps } from '../notation/parseSteps';
import { addTracks, duplicateTrack, moveTrack, removeTrack, updateTrack } from './editTracks';

function createTracks(count) {
  return createRange(count).map(() => createNotatedTrack());
}

describe('addTracks', () => {
  test('pads a short track with rests', () => {
    const added = addTracks(createPiece([]), LANCARAN, [createNotatedTrack('saron', '1235')]);

    expect(added.tracks[0].steps).toEqual(parseSteps('1235 .... .... ....'));
  });

  test('grows every track to hold a long one', () => {
    const longTrack = createNotatedTrack('gender', KEBO_GIRO_GONGAN + '1');

    const added = addTracks(createPiece(createTracks(1)), LANCARAN, [longTrack]);

    expect(added.gonganCount).toBe(2);
    expect(added.tracks.map(track => track.steps.length)).toEqual([32, 32]);
  });

  test('fills the twelfth track', () => {
    expect(addTracks(createPiece(createTracks(10)), LANCARAN, createTracks(2)).tracks).toHaveLength(
      12,
    );
  });

  test('adds none if they do not all fit in 12', () => {
    const piece = createPiece(createTracks(11));

    expect(addTracks(piece, LANCARAN, createTracks(2))).toBe(piece);
  });

  test('adds none if one is longer than 512 beats', () => {
    const piece = createPiece([]);

    expect(addTracks(piece, LANCARAN, [createNotatedTrack('saron', '1'.repeat(513))])).toBe(piece);
  });
});

test('updateTrack keeps the other tracks identical', () => {
  const [first, second] = createTracks(2);

  const updated = updateTrack(createPiece([first, second]), first.id, track => ({
    ...track,
    muted: true,
  }));

  expect(updated.tracks[0].muted).toBe(true);
  expect(updated.tracks[1]).toBe(second);
});

test('duplicateTrack inserts a copy with its own id after the source', () => {
  const [first, second] = createTracks(2);

  const { tracks } = duplicateTrack(createPiece([first, second]), first.id);

  expect(tracks).toEqual([first, { ...first, id: expect.not.stringMatching(first.id) }, second]);
});

test('duplicateTrack refuses a thirteenth track', () => {
  const piece = createPiece(createTracks(12));

  expect(duplicateTrack(piece, piece.tracks[0].id)).toBe(piece);
});

test('removeTrack removes only that track', () => {
  const [first, second] = createTracks(2);

  expect(removeTrack(createPiece([first, second]), first.id).tracks).toEqual([second]);
});

test('moveTrack shifts the tracks in between', () => {
  const [first, second, third] = createTracks(3);

  expect(moveTrack(createPiece([first, second, third]), 2, 0).tracks).toEqual([
    third,
    first,
    second,
  ]);
});
