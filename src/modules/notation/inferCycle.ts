import type { Cycle } from '../cycle/cycleShape';
import { KETAWANG, LADRANG, LANCARAN } from '../cycle/forms';
import { findGonganProblem } from './findProblems';
import { placeLines, placeTokens } from './placeLines';
import type { MelodyLine } from './readMelodyLines';

/** Halfway between the gong of a 16-beat form and the gong of a ladrang. */
const LADRANG_MIN_GONG_BEAT = 24;

/** Returns the forms that the marks and the rhythm allow, the most likely first. */
function rankForms(lines: readonly MelodyLine[]): Cycle[] {
  const linesOnce = lines.map(line => ({ ...line, repeat: null }));
  const tokens = placeTokens(placeLines(linesOnce, LANCARAN.beats));
  const firstGong = tokens.find(token => token.stroke === 'gong');
  const kenongBeats = tokens.filter(token => token.stroke === 'kenong').map(token => token.beat);

  // A lancaran has a kenong on every fourth beat, and usually notes on even beats only.
  const isLancaran =
    kenongBeats.length > 0
      ? kenongBeats.some(beat => beat % 8 === 3)
      : tokens.every(token => token.beat % 2 === 1 || token.step === null);
  const shortForm = isLancaran ? LANCARAN : KETAWANG;
  if (firstGong && firstGong.beat < LADRANG_MIN_GONG_BEAT) {
    return [shortForm];
  }
  return isLancaran && !firstGong ? [shortForm] : [LADRANG, shortForm];
}

/** Chooses a form for a melody whose title names none. */
export function inferCycle(lines: readonly MelodyLine[]): Cycle {
  const forms = rankForms(lines);
  return forms.find(form => !findGonganProblem(placeLines(lines, form.beats), form)) ?? forms[0];
}
