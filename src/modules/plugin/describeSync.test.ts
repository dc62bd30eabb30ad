import { describeSync } from './describeSync';
import { INITIAL_STATUS } from './pluginSlice';

test.each([
  [{ hostState: 'noTransport' }, true, 'Host does not report transport'],
  [{ hostState: 'noTransport' }, false, 'Host does not report transport'],
  [{ hostState: 'stopped', startBar: 2 }, false, 'Off: Preview and MIDI only'],
  [{ hostState: 'notFollowing' }, true, 'Ready: press Record in the host'],
  [{ hostState: 'beforeStart', startBar: 2 }, true, 'Waiting for bar 2'],
  [{ hostState: 'following', hostTempo: 95.6 }, true, 'Playing with the host at 96 BPM'],
  [{ hostState: 'stopped', startBar: 2 }, true, 'Starts at bar 2'],
])('describes %j with sync %j', (status, isSyncEnabled, expectedText) => {
  expect(describeSync({ ...INITIAL_STATUS, ...status }, isSyncEnabled)).toBe(expectedText);
});
