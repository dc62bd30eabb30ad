import { decodeInstrumentFile, getFrameCount } from '../../scripts/bank/instrumentFile';
import { getSample } from '../../src/modules/instruments/samples';
import { measurePitch } from '../../test/audio/measurePitch';
import { STAND_IN_BANK } from './standInTones';

async function readTones(instrument) {
  return decodeInstrumentFile(await STAND_IN_BANK.readInstrumentFile(instrument));
}

test('has the pitches of the catalog', async () => {
  const tones = await readTones('kethuk');

  expect(tones.map(({ frames }) => measurePitch(frames, 44100))).toEqual(
    tones.map(({ id }) => expect.closeTo(getSample(id).measuredHz, 1)),
  );
});

test('has the lengths of the catalog', async () => {
  const tones = await readTones('kendhang');

  expect(tones.map(({ frames }) => frames.length)).toEqual(
    tones.map(({ id }) => getFrameCount(getSample(id).durationSeconds)),
  );
});
