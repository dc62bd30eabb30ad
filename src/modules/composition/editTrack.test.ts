import { createNotatedTrack } from '../../../test/factories';
import { INSTRUMENTS } from '../instruments/instruments';
import { parseSteps } from '../notation/parseSteps';
import {
  changeInstrument,
  changeSubdivision,
  clearSteps,
  setStep,
  setTrackSettings,
} from './editTrack';

test('setStep replaces one step', () => {
  const track = setStep(createNotatedTrack('saron', '1235'), 2, { degree: 1, octave: 1 });

  expect(track.steps).toEqual(parseSteps("121'5"));
});

test.each([
  ['setStep', track => setStep(track, 0, null)],
  ['clearSteps', clearSteps],
  ['setTrackSettings', track => setTrackSettings(track, { muted: false })],
  ['changeSubdivision', track => changeSubdivision(track, 1)],
  ['changeInstrument', track => changeInstrument(track, 'saron')],
])('%s returns the same track when it changes nothing', (_, edit) => {
  const track = createNotatedTrack('saron', '....');

  expect(edit(track)).toBe(track);
});

test.each([
  [1, 2, '12', '1.2.'],
  [1, 4, '12', '1... 2...'],
  [2, 4, '1235', '1.2. 3.5.'],
  [2, 1, '1235', '13'],
  [4, 2, '1235 6532', '13 63'],
  [4, 1, '1235 6532', '16'],
])(
  'changeSubdivision from %i to %i keeps each note at its time',
  (from, to, notation, expected) => {
    const track = createNotatedTrack('saron', notation, { subdivision: from });

    expect(changeSubdivision(track, to).steps).toEqual(parseSteps(expected));
  },
);

describe('changeInstrument', () => {
  test('moves a default pan to the new instrument’s position', () => {
    expect(changeInstrument(createNotatedTrack(), 'gambang').pan).toBe(INSTRUMENTS.gambang.pan);
  });

  test('keeps a pan that the user set', () => {
    expect(changeInstrument(createNotatedTrack('saron', '1', { pan: 1 }), 'gambang').pan).toBe(1);
  });

  test('drops a stroke that the new instrument lacks', () => {
    const track = createNotatedTrack('kempul', '1', { articulation: 'soft' });

    expect(changeInstrument(track, 'saron').articulation).toBe('open');
  });

  test('turns the kendhang’s eighth stroke into a note', () => {
    const track = createNotatedTrack('kendhang', '', { steps: [{ degree: 8, octave: 0 }] });

    expect(changeInstrument(track, 'gender').steps).toEqual(parseSteps("1'"));
  });
});
