import { measurePitch } from '../../test/audio/measurePitch';
import { createSine } from '../../test/audio/signals';
import { buildInstrumentFile } from './buildInstrument';
import { decodeInstrumentFile } from './instrumentFile';
import { RECORDINGS } from './recordings';

const SLENTHEM = RECORDINGS.find(({ id }) => id === 'slenthem-pelog-o2-d1-open');
const SUBSTITUTE_ID = 'gender-pelog-o1-d1-open';

/** Builds SLENTHEM from a source that has one sine for each entry of `frequenciesById`. */
async function buildFromSines(frequenciesById) {
  const log = jest.fn();
  const source = {
    location: '/recordings',
    async readRecording({ id }) {
      const sine = frequenciesById[id] && createSine({ frequencyHz: frequenciesById[id] });
      return sine ? [sine, sine] : null;
    },
  };
  const [sample] = decodeInstrumentFile(await buildInstrumentFile([SLENTHEM], source, log));
  return { pitchHz: measurePitch(sample.frames.subarray(0, 44100), 44100), log };
}

test('prefers the recording itself to its substitute', async () => {
  const { pitchHz } = await buildFromSines({ [SLENTHEM.id]: 140, [SUBSTITUTE_ID]: 142 });

  expect(pitchHz).toBeCloseTo(140, 1);
});

test('uses the substitute when the source lacks the recording', async () => {
  const { pitchHz } = await buildFromSines({ [SUBSTITUTE_ID]: 142 });

  expect(pitchHz).toBeCloseTo(142, 1);
});

test('reports a substitution', async () => {
  const { log } = await buildFromSines({ [SUBSTITUTE_ID]: 142 });

  expect(log).toHaveBeenCalledWith(expect.stringContaining(`${SLENTHEM.id} uses ${SUBSTITUTE_ID}`));
});

test('fails when the source lacks the substitute too', async () => {
  await expect(buildFromSines({})).rejects.toThrow('/recordings does not have GENDER/');
});
