import { createCycle, getBeatStrokes } from './cycleShape';
import { advanceMarker, resizeCycle } from './editCycle';
import { LANCARAN } from './forms';

test('advances an empty beat through kethuk, kempul, kenong, gong and back to empty', () => {
  let cycle = createCycle([null, null, null, 'gong']);

  const strokes = [1, 2, 3, 4, 5].map(() => {
    cycle = advanceMarker(cycle, 2);
    return getBeatStrokes(cycle)[1];
  });

  expect(strokes).toEqual(['kethuk', 'kempul', 'kenong', 'gong', null]);
});

test('keeps the gong on the final beat when the cycle grows', () => {
  const cycle = resizeCycle(createCycle(['kethuk', null, 'kenong', 'gong']), 6);

  expect(getBeatStrokes(cycle)).toEqual(['kethuk', null, 'kenong', null, null, 'gong']);
});

test('keeps the gong on the final beat when the cycle shrinks', () => {
  expect(getBeatStrokes(resizeCycle(LANCARAN, 4))).toEqual(['kethuk', null, 'kethuk', 'gong']);
});

test('adds no gong when resizing a cycle that does not end on one', () => {
  const cycle = resizeCycle(createCycle(['gong', null, null, 'kenong']), 5);

  expect(getBeatStrokes(cycle)).toEqual(['gong', null, null, 'kenong', null]);
});
