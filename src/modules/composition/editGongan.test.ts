import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createCycle } from '../cycle/cycleShape';
import { LANCARAN } from '../cycle/forms';
import { parseSteps } from '../notation/parseSteps';
import {
  clearGongan,
  deleteGongan,
  duplicateGongan,
  growComposition,
  moveGongan,
} from './editGongan';

const CYCLE = { ...LANCARAN, ...createCycle([null, null, null, 'gong']) };

function createSong(notation = '1111 2222 3333', subdivision = 1) {
  return createPiece([createNotatedTrack('saron', notation, { subdivision })], {}, CYCLE);
}

function expectSong(composition, notation) {
  expect(composition.tracks[0].steps).toEqual(parseSteps(notation));
  expect(composition.gonganCount).toBe(notation.split(' ').length);
}

test('growComposition appends empty gongan', () => {
  expectSong(growComposition(createSong('1111'), CYCLE, 3), '1111 .... ....');
});

test('growComposition never shrinks', () => {
  expectSong(growComposition(createSong(), CYCLE, 1), '1111 2222 3333');
});

test('growComposition refuses to pass 512 beats', () => {
  expectSong(growComposition(createSong('1111'), CYCLE, 129), '1111');
});

test('duplicateGongan inserts the copy after its source', () => {
  expectSong(duplicateGongan(createSong(), CYCLE, 1), '1111 2222 2222 3333');
});

test('clearGongan leaves rests', () => {
  expectSong(clearGongan(createSong(), CYCLE, 1), '1111 .... 3333');
});

test('deleteGongan closes the gap', () => {
  expectSong(deleteGongan(createSong(), CYCLE, 1), '1111 3333');
});

test('deleteGongan keeps the only gongan', () => {
  expectSong(deleteGongan(createSong('1111'), CYCLE, 0), '1111');
});

test('moveGongan shifts the gongan in between', () => {
  expectSong(moveGongan(createSong(), CYCLE, 0, 2), '2222 3333 1111');
});

test('a gongan of a track at 2x is twice as many steps', () => {
  expectSong(moveGongan(createSong('11112222 33335555', 2), CYCLE, 1, 0), '33335555 11112222');
});
