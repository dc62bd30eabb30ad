import { createLoopSchedule } from '../../src/modules/playback/schedule';
import { createRange } from '../../src/utils/arrays';
import { findOnsets } from '../audio/findOnsets';
import { createScheduleTrack } from '../audio/schedules';
import { recordAudio } from './audioRecorder';
import { expect, test } from './fixtures';

const STALL_SECONDS = 10;

/** Runs in the page. */
async function createEngine() {
  const { createWorkletAudioEngine } = await import('/audio/workletAudioEngine.ts');
  const { openBrowserSampleBank } = await import('/bank/browserSampleBank.ts');
  const { MemoryFileService } = await import('/memoryFileService.ts');
  const { readInstrumentFile } = await openBrowserSampleBank();
  window.engine = await createWorkletAudioEngine(readInstrumentFile, new MemoryFileService());
  await window.engine.loadSamples(['saron']);
}

/** Runs in the page. */
function startAndStall({ schedule, seconds }) {
  window.engine.startPlayback(schedule);
  const endMs = performance.now() + 1000 * seconds;
  while (performance.now() < endMs) {
    // Blocks the page's thread.
  }
}

test('plays every note on time while the page stalls for ten seconds', async ({ page }) => {
  // An empty page, so that the recording holds this engine alone.
  await page.route('/empty', route => route.fulfill({ contentType: 'text/html', body: '<html>' }));
  await page.goto('/empty');
  await page.evaluate(createEngine);
  await page.mouse.click(10, 10);
  const schedule = {
    ...createLoopSchedule([createScheduleTrack([0])], 1, 60),
    elapsedBeatLimit: STALL_SECONDS,
  };

  const { frames, sampleRate } = await recordAudio(page, 1, () =>
    page.evaluate(startAndStall, { schedule, seconds: STALL_SECONDS }),
  );

  const onsets = findOnsets(frames, sampleRate);
  expect(onsets.map(seconds => seconds - onsets[0])).toEqual(
    createRange(STALL_SECONDS).map(seconds => expect.closeTo(seconds, 1)),
  );
});
