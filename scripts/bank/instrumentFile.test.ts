import { decodeInstrumentFile, encodeInstrumentFile } from './instrumentFile';

test('decodes the samples that it encoded', () => {
  const samples = [
    { id: 'gong', frames: Int16Array.of(-32768, 0, 32767), isExemptFromStealing: true },
    { id: 'saron', frames: Int16Array.of(5, -5), isExemptFromStealing: false },
  ];

  expect(decodeInstrumentFile(encodeInstrumentFile(samples))).toEqual(samples);
});
