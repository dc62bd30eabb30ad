// The fixtures are what version 1 wrote. Never change them: every later release must open them.
import { readFileSync } from 'node:fs';
import { FakeStorage } from '../../../test/fakeStorage';
import { startApp } from '../../../test/libraryApp';
import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { selectIsEdited } from '../composition/compositionSlice';
import { parseSteps } from '../notation/parseSteps';
import { parseLarasFile } from './larasFile';

const EXPECTED_COMPOSITION = {
  name: 'Gendhing “Soré” ꦒꦩꦼꦭꦤ꧀',
  tuning: 'slendro',
  tempo: 72,
  cycleShapeId: SHORT_SHAPE.id,
  gonganCount: 2,
  baseMuted: true,
  source: 'user',
  updatedAt: '2027-01-03T18:30:00.000Z',
  tracks: [
    { instrument: 'saron', subdivision: 1, steps: parseSteps(".6,.5 .3.2 .1'.7 .4.5") },
    {
      instrument: 'bonangBarung',
      subdivision: 2,
      volume: 0.55,
      octave: -1,
      pan: -0.4,
      octaveDoubling: true,
      solo: true,
      steps: parseSteps("6.6. 5.5. 3.3. 2.2. 1'.1'. 7,.7,. 4.4. 5.5."),
    },
    { instrument: 'kendhang', subdivision: 4, muted: true, steps: parseSteps('8.1.'.repeat(16)) },
    { instrument: 'kenong', articulation: 'muted', steps: parseSteps('...5...2...7...5') },
  ],
};

function readFixture(name: string) {
  return readFileSync(`${__dirname}/../../../test/fixtures/version1/${name}`, 'utf8');
}

function startOnFixture() {
  return startApp(new FakeStorage(Object.entries(JSON.parse(readFixture('storage.json')))));
}

test('opens a version 1 file', () => {
  expect(parseLarasFile(readFixture('composition.laras'))).toMatchObject({
    composition: EXPECTED_COMPOSITION,
    cycleShape: SHORT_SHAPE,
  });
});

test('lists and reads a version 1 composition', async () => {
  const app = await startOnFixture();

  const [summary] = app.getState().library.summaries;
  expect(await app.readSaved(summary.id)).toMatchObject(EXPECTED_COMPOSITION);
});

test('restores a version 1 draft with its unsaved edit', async () => {
  const app = await startOnFixture();

  expect(app.getOpen()).toMatchObject({ ...EXPECTED_COMPOSITION, tempo: 80 });
  expect(selectIsEdited(app.getState())).toBe(true);
});

test('loads version 1 shapes and settings', async () => {
  const app = await startOnFixture();

  expect(app.getState()).toMatchObject({
    library: { unreadableRecords: [] },
    cycleShapes: [SHORT_SHAPE],
    settings: {
      tuning: 'slendro',
      tempoDefault: 80,
      syncToRecording: true,
      sidebarOpen: false,
      hintDismissed: true,
    },
  });
});
