import { compileLayers, describeLayer, getLayeredCycle } from './formLayers';

test.each([
  [1, ['gongAgeng']],
  [2, ['gongAgeng', 'kenong']],
  [3, ['gongAgeng', 'kenong', 'kempul']],
  [4, ['gongAgeng', 'kenong', 'kempul', 'kethuk']],
])('%i layers sound %p', (layerCount, expectedInstruments) => {
  const { tracks } = compileLayers('lancaran', layerCount, 'pelog');

  expect(tracks.filter(track => track.gain > 0).map(track => track.instrument)).toEqual(
    expectedInstruments,
  );
});

test('starts on the gong', () => {
  expect(compileLayers('ladrang', 1, 'slendro').startBeat).toBe(31);
});

test('draws only the layers that sound', () => {
  expect(getLayeredCycle('ketawang', 2).markers).toEqual([
    { beat: 8, stroke: 'kenong' },
    { beat: 16, stroke: 'gong' },
  ]);
});

test.each([
  ['kempul', 'The kempul sounds on beat 12.'],
  ['kenong', 'The kenong sounds on beats 8 and 16.'],
] as const)('says where the %s falls in a ketawang', (stroke, expectedText) => {
  expect(describeLayer('ketawang', stroke)).toBe(expectedText);
});
