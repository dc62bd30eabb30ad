import { createInstrumentLoader } from './instrumentLoader';

test('adds an instrument once for overlapping requests', async () => {
  const addInstrument = jest.fn();
  const loadSamples = createInstrumentLoader(async () => new Uint8Array(), addInstrument);

  await Promise.all([loadSamples(['saron']), loadSamples(['saron', 'gender'])]);

  expect(addInstrument.mock.calls.map(([instrument]) => instrument)).toEqual(['saron', 'gender']);
});

test('reads a file again after a failure', async () => {
  const readFile = jest.fn(async () => new Uint8Array()).mockRejectedValueOnce(new Error('EIO'));
  const loadSamples = createInstrumentLoader(readFile, jest.fn());

  await expect(loadSamples(['saron'])).rejects.toThrow('EIO');
  await expect(loadSamples(['saron'])).resolves.toBeUndefined();
});
