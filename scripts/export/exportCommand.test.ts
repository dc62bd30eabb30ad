import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { LANCARAN } from '../../src/modules/cycle/forms';
import { parseLarasFile, serializeLarasFile } from '../../src/modules/library/larasFile';
import { CACHED_STAND_IN_BANK } from '../../test/audio/cachedStandInBank';
import { readWav } from '../../test/audio/readWav';
import { createNotatedTrack, createPiece } from '../../test/factories';
import { readMidi } from '../../test/midi/replayMidi';
import { CommandError } from './CommandError';
import { runExportCommand } from './exportCommand';

let workingDirectory;

beforeEach(() => {
  workingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'laras-export-'));
  writeComposition('sketch.laras', ['saron']);
});

afterEach(() => fs.rmSync(workingDirectory, { recursive: true }));

const resolvePath = file => path.join(workingDirectory, file);
const readFile = file => fs.readFileSync(resolvePath(file));
const listFiles = directory => fs.readdirSync(resolvePath(directory)).sort();

function writeFile(file, contents) {
  fs.mkdirSync(path.dirname(resolvePath(file)), { recursive: true });
  fs.writeFileSync(resolvePath(file), contents);
}

function writeComposition(file, instruments, fields = {}) {
  const tracks = instruments.map(instrument => createNotatedTrack(instrument));
  const composition = createPiece(tracks, { name: 'Sketch', tempo: 200, ...fields });
  writeFile(file, serializeLarasFile({ composition, cycleShape: LANCARAN }));
}

async function runCommand(commandLine, environment = {}) {
  const output = { log: jest.fn(), error: jest.fn() };
  const exitCode = await runExportCommand(commandLine.split(' '), {
    workingDirectory,
    openBank: async () => CACHED_STAND_IN_BANK,
    output,
    ...environment,
  });
  return { exitCode, errorText: output.error.mock.calls.join('\n') };
}

describe('input', () => {
  test('writes the mix, the stems, the score and the composition of a .laras file', async () => {
    expect(await runCommand('sketch.laras out')).toEqual({ exitCode: 0, errorText: '' });

    expect(readWav(readFile('out/mix.wav')).frameCount).toBe((4 * 4.8 + 8) * 44100);
    expect(listFiles('out/stems')).toEqual(['Sketch - Saron.wav', 'Sketch - base.wav']);
    expect(readMidi(readFile('out/score.mid')).tracks).toHaveLength(2);
    expect(readFile('out/composition.laras')).toEqual(readFile('sketch.laras'));
  });

  test('exports a piece into a directory named after it, twice', async () => {
    await runCommand('gangsaran gangsaran --loops 1');

    expect((await runCommand('gangsaran gangsaran --loops 1')).exitCode).toBe(0);
    expect(readMidi(readFile('gangsaran/score.mid')).tracks[0].name).toBe('Gangsaran');
  });

  test('reads notation onto a saron track', async () => {
    writeFile('tune.txt', '\uFEFFLancaran Tune, pelog\r\n. 6 . 5  . 3 . 2  . 3 . 2  . 6 . (5)\r\n');

    await runCommand('tune.txt out --loops 1');

    const { composition } = parseLarasFile(readFile('out/composition.laras').toString());
    expect(composition.tracks).toMatchObject([
      { instrument: 'saron', steps: createNotatedTrack().steps },
    ]);
  });

  test('recognizes a .laras file with another extension', async () => {
    writeFile('sketch.txt', readFile('sketch.laras'));

    expect((await runCommand('sketch.txt out')).exitCode).toBe(0);
  });

  test('passes its options to the export', async () => {
    await runCommand('sketch.laras out --gong-on-downbeat --include-gong-cycle');

    const gongTrack = readMidi(readFile('out/score.mid')).tracks[2];
    expect(gongTrack.events.filter(event => event.type === 'noteOn')).toMatchObject([{ beat: 0 }]);
  });

  test.each([
    ['empty.laras out', 'This file is empty'],
    ['prose.txt out', 'No melody found'],
    ['silent.laras out', 'Nothing to export'],
    ['missing.laras out', 'There is no file at'],
    ['sketch.laras', 'Usage:'],
    ['sketch.laras out --loops 3', 'Usage:'],
    ['sketch.laras out --unknown', 'Usage:'],
  ])('explains "%s", exits with 1 and writes nothing', async (commandLine, expectedMessage) => {
    writeFile('empty.laras', '');
    writeFile('prose.txt', 'Buy milk');
    writeComposition('silent.laras', [], { baseMuted: true });

    const { exitCode, errorText } = await runCommand(commandLine);

    expect(errorText).toMatch(expectedMessage);
    expect(exitCode).toBe(1);
    expect(listFiles('.')).not.toContain('out');
  });

  test('writes nothing without the recordings', async () => {
    const openBank = () => Promise.reject(new CommandError('The recordings are unavailable.'));

    const result = await runCommand('sketch.laras out', { openBank });

    expect(result).toEqual({ exitCode: 1, errorText: 'The recordings are unavailable.' });
    expect(listFiles('.')).toEqual(['sketch.laras']);
  });

  test('resolves paths against the directory where npm was run', () => {
    writeFile('empty.laras', '');
    const projectDirectory = path.resolve(__dirname, '../..');

    const { status, stderr } = spawnSync(
      'npm',
      ['--prefix', projectDirectory, 'run', 'export', '--', 'empty.laras', 'out'],
      { cwd: workingDirectory, encoding: 'utf8' },
    );

    expect(stderr).toContain('This file is empty');
    expect(status).toBe(1);
  });
});

describe('output directory', () => {
  test('removes the stems of the previous export', async () => {
    await runCommand('sketch.laras out');
    writeComposition('other.laras', ['gender'], { name: 'Other', baseMuted: true });

    await runCommand('other.laras out');

    expect(listFiles('out/stems')).toEqual(['Other - Gendér.wav']);
  });

  test.each(['out/notes.txt', 'out/stems/notes.txt'])('keeps %s', async file => {
    writeFile(file, 'mine');

    expect((await runCommand('sketch.laras out')).exitCode).toBe(0);
    expect(readFile(file).toString()).toBe('mine');
  });

  test.each(['mix.wav', 'composition.laras', 'stems/vocals.wav', 'stems/Sketch - Saron.wav'])(
    'refuses a directory where the user has written %s',
    async file => {
      await runCommand('sketch.laras out --loops 1');
      writeFile(`out/${file}`, 'mine');

      const { exitCode, errorText } = await runCommand('sketch.laras out');

      expect(exitCode).toBe(1);
      expect(errorText).toContain(file);
      expect(readFile(`out/${file}`).toString()).toBe('mine');
    },
  );

  test('exports an edited composition.laras in place without rewriting it', async () => {
    const editedText = `${readFile('sketch.laras')}\n\n`;
    writeFile('out/composition.laras', editedText);

    expect((await runCommand('out/composition.laras out')).exitCode).toBe(0);
    expect(readFile('out/composition.laras').toString()).toBe(editedText);
  });

  test('keeps the previous export when cancelled', async () => {
    await runCommand('sketch.laras out --loops 1');
    const [previousFiles, previousMix] = [listFiles('out'), readFile('out/mix.wav')];

    const result = await runCommand('sketch.laras out', { signal: AbortSignal.abort() });

    expect(result).toEqual({ exitCode: 1, errorText: 'Export cancelled' });
    expect(listFiles('out')).toEqual(previousFiles);
    expect(readFile('out/mix.wav').equals(previousMix)).toBe(true);
  });

  test('leaves no new directory when rendering fails', async () => {
    const openBank = async () => ({ readInstrumentFile: () => Promise.reject(new Error('EIO')) });

    const { errorText } = await runCommand('sketch.laras out', { openBank });

    expect(errorText).toContain('Export failed – try again');
    expect(listFiles('.')).toEqual(['sketch.laras']);
  });
});
