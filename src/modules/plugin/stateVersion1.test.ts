// The fixture is what version 1 wrote. Never change it: every later release must open it.
import { readFileSync } from 'node:fs';
import { findOnsets } from '../../../test/audio/findOnsets';
import { measurePeak } from '../../../test/audio/measureLevel';
import { createNodePlugin, HOST_SAMPLE_RATE } from '../../../test/nodePluginInstance';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { parseSteps } from '../notation/parseSteps';
import { selectPanelDocument } from './pluginSelectors';

async function openFixture() {
  const plugin = await createNodePlugin();
  const state = readFileSync(`${__dirname}/../../../test/fixtures/version1/pluginState.bin`);
  expect(plugin.processor.setState(state)).toBe(true);
  return plugin;
}

test('it plays from its take’s start with no panel', async () => {
  const plugin = await openFixture();
  const transport = { isMoving: true, isRecording: false, tempo: 120, beatPosition: 0 };

  const onsets = findOnsets(await plugin.renderSeconds(4.5, transport), HOST_SAMPLE_RATE);

  // Bar 2 is the muted gong, and the saron follows on beats 1 and 4.
  expect(onsets).toEqual([expect.closeTo(2.5, 1), expect.closeTo(4, 1)]);
});

test('it plays MIDI notes with no panel', async () => {
  const plugin = await openFixture();
  await plugin.renderSeconds(0);

  plugin.processor.addMidiMessage(Uint8Array.of(0x90, 60, 127));

  expect(measurePeak(await plugin.renderSeconds(0.5))).toBeGreaterThan(0.01);
});

test('the panel shows all of it', async () => {
  const panel = (await openFixture()).openPanel();
  panel.close();

  expect(selectPanelDocument(panel.getState())).toMatchObject({
    record: {
      cycleShape: SHORT_SHAPE,
      composition: {
        name: 'Soré ꦒꦩꦼꦭꦤ꧀',
        tuning: 'slendro',
        tracks: [
          { instrument: 'saron', steps: parseSteps('6..5 ....') },
          { id: 'gender', instrument: 'gender', volume: 0.5 },
        ],
      },
    },
    syncToRecording: true,
    settings: {
      countInBarCount: 1,
      isStartLocked: true,
      startsOnGong: true,
      midiTrackId: 'gender',
    },
    isEdited: true,
  });
});
