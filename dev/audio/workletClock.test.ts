import { STOPPED_CLOCK } from '../../src/modules/playback/audioEngine';
import { createLoopSchedule } from '../../src/modules/playback/schedule';
import { WorkletClock } from './workletClock';

const SCHEDULE = { ...createLoopSchedule([], 4, 60), startBeat: -2 };

function createReport(playbackId: number, positionBeats: number, hasFinished = false) {
  const clock = { isPlaying: true, positionBeats, elapsedBeats: positionBeats + 2 };
  return { playbackId, clock, contextSeconds: 10, hasFinished };
}

test('stands at the start beat until the first report', () => {
  const clock = new WorkletClock();
  clock.startPlayback(SCHEDULE);

  expect(clock.getClock(10)).toEqual({ isPlaying: true, positionBeats: -2, elapsedBeats: 0 });
});

test('extrapolates across the end of the loop', () => {
  const clock = new WorkletClock();
  clock.acceptReport(createReport(clock.startPlayback(SCHEDULE), 3.75));

  expect(clock.getClock(10.5)).toEqual({
    isPlaying: true,
    positionBeats: 0.25,
    elapsedBeats: 6.25,
  });
});

test('does not run backwards when a report is behind the extrapolation', () => {
  const clock = new WorkletClock();
  const playbackId = clock.startPlayback(SCHEDULE);
  clock.acceptReport(createReport(playbackId, 1));
  clock.getClock(10.5);

  clock.acceptReport(createReport(playbackId, 1.25));

  expect(clock.getClock(10).positionBeats).toBe(1.5);
});

test('stops when playback finishes', () => {
  const clock = new WorkletClock();
  clock.acceptReport(createReport(clock.startPlayback(SCHEDULE), 0, true));

  expect(clock.getClock(10)).toEqual(STOPPED_CLOCK);
});

test('ignores the finish of a replaced playback', () => {
  const clock = new WorkletClock();
  const replacedId = clock.startPlayback(SCHEDULE);
  clock.startPlayback(SCHEDULE);

  expect(clock.acceptReport(createReport(replacedId, 0, true))).toBe(false);
  expect(clock.getClock(10).isPlaying).toBe(true);
});

test('stays stopped when a schedule arrives', () => {
  const clock = new WorkletClock();
  clock.replaceSchedule(SCHEDULE);

  expect(clock.getClock(10)).toEqual(STOPPED_CLOCK);
});
