import { createScheduleTrack } from '../../../test/audio/schedules';
import { encodeSchedule } from './encodeSchedule';
import { createLoopSchedule, type Schedule } from './schedule';

// Host projects hold these bytes, so a change of layout needs a new version.
test('writes the layout of version 1', () => {
  const schedule: Schedule = {
    tempo: 120,
    startBeat: -2,
    loopStartBeat: 0,
    loopEndBeat: 4,
    elapsedBeatLimit: null,
    tracks: [
      {
        id: 'é',
        instrument: 'saron',
        gain: 0.5,
        pan: -1,
        events: [
          { beat: 1, sampleId: 'a', gain: 1, damping: 'track' },
          { beat: 2, sampleId: 'a', gain: 0.5, damping: 'sample' },
        ],
      },
    ],
  };
  const expectedHex = [
    '4c525343 01000000',
    '0000000000005e40 00000000000000c0 0000000000000000 0000000000001040 000000000000f07f',
    '01000000',
    '02000000c3a9 050000007361726f6e 0000003f 000080bf',
    '01000000 0100000061',
    '02000000',
    '000000000000f03f 0000803f 0000 02',
    '0000000000000040 0000003f 0000 01',
  ];

  expect(Buffer.from(encodeSchedule(schedule)).toString('hex')).toBe(
    expectedHex.join('').replaceAll(' ', ''),
  );
});

test('does not read the events of an unchanged track again', () => {
  const [event] = createScheduleTrack([0]).events;
  const readBeat = jest.fn(() => 0);
  const track = createScheduleTrack([], {
    events: [Object.defineProperty(event, 'beat', { get: readBeat })],
  });

  encodeSchedule(createLoopSchedule([track], 4, 120));
  encodeSchedule(createLoopSchedule([{ ...track, gain: 0.5 }], 4, 90));

  expect(readBeat).toHaveBeenCalledTimes(1);
});

test('encodes a new gain together with cached events', () => {
  const track = createScheduleTrack([0, 1]);
  encodeSchedule(createLoopSchedule([track], 4, 120));

  expect(encodeSchedule(createLoopSchedule([{ ...track, gain: 0.5 }], 4, 120))).toEqual(
    encodeSchedule(createLoopSchedule([createScheduleTrack([0, 1], { gain: 0.5 })], 4, 120)),
  );
});
