import { createSelector } from '@reduxjs/toolkit';

import { STROKES } from '../cycle/cycleShape';
import type { InstrumentId } from '../instruments/instruments';
import type { Tuning } from '../instruments/tuning';
import { createDemoPattern } from '../kotekan/demo';
import { compileInterlock, createInterlock } from '../kotekan/interlock';
import type { Part, Technique } from '../kotekan/pattern';
import type { Schedule } from '../playback/schedule';
import type { ScheduleSelector } from '../playback/transport';
import { BEATS_AFTER_GONG, compilePerformance } from '../repertoire/performance';
import { getPieceTuning, type Piece } from '../repertoire/piece';
import { findPiece } from '../repertoire/pieces';
import { selectTuning } from '../settings/settingsSlice';
import { compileLayers, type FormId } from './formLayers';
import { compileComparisonPhrase, compileInstrumentPhrase, compileScale } from './phrases';
import { selectDemoOptions, type DemoOptions, type WithTheory } from './theorySlice';

const KOTEKAN_TEMPO = 96;

export const ENSEMBLE_PIECES: Record<Tuning, Piece> = {
  pelog: findPiece('kebo-giro')!,
  slendro: findPiece('manyar-sewu')!,
};

/** Plays a form from one gong to the next. */
function compileForm(formId: FormId, tuning: Tuning): Schedule {
  const schedule = compileLayers(formId, STROKES.length, tuning);
  return { ...schedule, elapsedBeatLimit: schedule.loopEndBeat + BEATS_AFTER_GONG };
}

/** Plays a piece once, in its own tuning, up to its last gong. */
function compilePiece(pieceId: string, currentTuning: Tuning): Schedule {
  const piece = findPiece(pieceId)!;
  const schedule = compilePerformance(piece, getPieceTuning(piece, currentTuning));
  const gongBeat = schedule.loopEndBeat - 1;
  return { ...schedule, elapsedBeatLimit: gongBeat - schedule.startBeat + BEATS_AFTER_GONG };
}

function compileKotekan(technique: Technique, tuning: Tuning, mutedPart: Part | null): Schedule {
  const interlock = createInterlock(createDemoPattern(technique), tuning);
  return compileInterlock(interlock, KOTEKAN_TEMPO, mutedPart ? [mutedPart] : []);
}

function playOnce(schedule: Schedule): Schedule {
  return { ...schedule, elapsedBeatLimit: schedule.loopEndBeat - schedule.startBeat };
}

type CompileExample = (tuning: Tuning, options: DemoOptions) => Schedule;

const EXAMPLES = {
  // Names in the text, which play once.
  pelog: () => compileScale('pelog'),
  slendro: () => compileScale('slendro'),
  lancaran: tuning => compileForm('lancaran', tuning),
  ketawang: tuning => compileForm('ketawang', tuning),
  ladrang: tuning => compileForm('ladrang', tuning),
  polos: tuning => playOnce(compileKotekan('telu', tuning, 'sangsih')),
  sangsih: tuning => playOnce(compileKotekan('telu', tuning, 'polos')),
  nyogCag: tuning => playOnce(compileKotekan('nyogCag', tuning, null)),
  telu: tuning => playOnce(compileKotekan('telu', tuning, null)),
  empat: tuning => playOnce(compileKotekan('empat', tuning, null)),
  javaneseImbal: tuning => playOnce(compileKotekan('javaneseImbal', tuning, null)),
  keboGiro: tuning => compilePiece('kebo-giro', tuning),
  gangsaran: tuning => compilePiece('gangsaran', tuning),
  udanMas: tuning => compilePiece('udan-mas', tuning),

  // The illustrations, which have a Stop button.
  pelogPhrase: () => compileComparisonPhrase('pelog'),
  slendroPhrase: () => compileComparisonPhrase('slendro'),
  ensemble: tuning => compilePerformance(ENSEMBLE_PIECES[tuning], tuning),
  layers: (tuning, { formId, layerCount }) => compileLayers(formId, layerCount, tuning),
  interlock: (tuning, { mutedPart }) => compileKotekan('telu', tuning, mutedPart),
} satisfies Record<string, CompileExample>;

/** Something that an article can play. */
export type ExampleId = keyof typeof EXAMPLES | InstrumentId;

function isNamedExample(exampleId: ExampleId): exampleId is keyof typeof EXAMPLES {
  return exampleId in EXAMPLES;
}

export function createExampleSelector(exampleId: ExampleId): ScheduleSelector<WithTheory> {
  return createSelector([selectTuning, selectDemoOptions], (tuning, options) =>
    isNamedExample(exampleId)
      ? EXAMPLES[exampleId](tuning, options)
      : compileInstrumentPhrase(exampleId, tuning),
  );
}
