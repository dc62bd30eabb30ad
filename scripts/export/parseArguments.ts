import { parseArgs } from 'node:util';
import {
  DEFAULT_EXPORT_OPTIONS,
  LOOP_COUNTS,
  type ExportOptions,
} from '../../src/modules/export/exportJob';
import { PIECES } from '../../src/modules/repertoire/pieces';
import { CommandError } from './CommandError';

export const INPUT_HELP =
  'The input is a .laras file, a text file of notation, or one of these pieces: ' +
  `${PIECES.map(piece => piece.id).join(', ')}.`;

const USAGE = `Usage: npm run export -- <input> <output_directory> [options]

${INPUT_HELP}

  --loops 1|4            length of the mix and the stems (default 4)
  --gong-on-downbeat     start every file on the gong
  --include-gong-cycle   add the base's instruments to the MIDI file`;

const OPTIONS = {
  loops: { type: 'string', default: String(DEFAULT_EXPORT_OPTIONS.loopCount) },
  'gong-on-downbeat': { type: 'boolean', default: DEFAULT_EXPORT_OPTIONS.startsOnGong },
  'include-gong-cycle': { type: 'boolean', default: DEFAULT_EXPORT_OPTIONS.includesBaseInMidi },
} as const;

export interface ExportArguments {
  readonly input: string;
  readonly outputDirectory: string;
  readonly options: ExportOptions;
}

export function parseArguments(args: string[]): ExportArguments {
  let parsed;
  try {
    parsed = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch {
    throw new CommandError(USAGE);
  }
  const { positionals, values } = parsed;
  const [input, outputDirectory] = positionals;
  const loopCount = LOOP_COUNTS.find(count => String(count) === values.loops);
  if (!input || !outputDirectory || positionals.length > 2 || !loopCount) {
    throw new CommandError(USAGE);
  }
  return {
    input,
    outputDirectory,
    options: {
      loopCount,
      startsOnGong: values['gong-on-downbeat'],
      includesBaseInMidi: values['include-gong-cycle'],
    },
  };
}
