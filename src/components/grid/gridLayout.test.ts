import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createRange } from '../../utils/arrays';
import { findCellIndex, getCellOrigin, getGridLayout } from './gridLayout';

const PHONE = { width: 336, beatCount: 16, subdivision: 1, size: 'compact' };

const layoutOptionsArbitrary = fc.record({
  width: fc.integer({ min: 260, max: 1300 }),
  beatCount: fc.integer({ min: 4, max: 64 }),
  subdivision: fc.constantFrom(1, 2, 4),
  size: fc.constantFrom('compact', 'large', 'editing'),
});

test('wraps a compact grid every 16 beats', () => {
  expect(getGridLayout({ ...PHONE, beatCount: 32, subdivision: 2 }).columnCount).toBe(32);
});

test('has eight cells to a row while editing on a phone', () => {
  expect(getGridLayout({ ...PHONE, subdivision: 4, size: 'editing' }).columnCount).toBe(8);
});

test('starts each beat at the same point at every subdivision', () => {
  const whole = getGridLayout(PHONE);
  const quarters = getGridLayout({ ...PHONE, subdivision: 4 });

  const offsets = createRange(16).map(
    beat => getCellOrigin(whole, beat).left - getCellOrigin(quarters, beat * 4).left,
  );

  expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(1);
});

test('finds no cell in the blank end of the last row', () => {
  const layout = getGridLayout({ ...PHONE, beatCount: 20 });

  expect(findCellIndex(layout, 300, layout.height - 1)).toBeNull();
});

test('finds each cell at both of its corners', () => {
  fc.assert(
    fc.property(layoutOptionsArbitrary, options => {
      const layout = getGridLayout(options);
      const indices = createRange(layout.cellCount);

      const found = indices.map(index => {
        const { left, top } = getCellOrigin(layout, index);
        return [
          findCellIndex(layout, left, top),
          findCellIndex(layout, left + layout.cellWidth, top + layout.cellHeight),
        ];
      });

      expect(found).toEqual(indices.map(index => [index, index]));
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps editing cells at least 32 points wide', () => {
  fc.assert(
    fc.property(layoutOptionsArbitrary, options => {
      expect(getGridLayout({ ...options, size: 'editing' }).columnWidth).toBeGreaterThanOrEqual(32);
    }),
    PROPERTY_OPTIONS,
  );
});
