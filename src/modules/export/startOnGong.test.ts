import { createPiece } from '../../../test/factories';
import { createCycle } from '../cycle/cycleShape';
import { LANCARAN } from '../cycle/forms';
import { compileSchedule } from '../playback/compileSchedule';
import { startOnGong } from './startOnGong';

function getStartBeat(cycle, fields = {}) {
  return startOnGong(compileSchedule(createPiece([], fields), cycle, 'pelog')).startBeat;
}

test('starts on the gong of the last gongan', () => {
  expect(getStartBeat(LANCARAN, { gonganCount: 3 })).toBe(47);
});

test('starts on a gong that is not on the last beat', () => {
  expect(getStartBeat(createCycle([null, 'gong', 'gong', 'kenong', null]))).toBe(2);
});

test('keeps the start of a cycle whose first beat is a gong', () => {
  expect(getStartBeat(createCycle(['gong', null, null, null]), { gonganCount: 2 })).toBe(0);
});

test('starts on the gong beat when the base is muted', () => {
  expect(getStartBeat(LANCARAN, { baseMuted: true })).toBe(15);
});
