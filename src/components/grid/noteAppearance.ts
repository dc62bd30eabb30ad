import type { Step } from '../../modules/composition/track';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { colors, getInstrumentColor } from '../theme';

const TINT_ALPHA_HEX = '2E';

/** `muted`: its track is muted or excluded by a solo. `silent`: the tuning lacks the note. */
export type NoteState = 'audible' | 'muted' | 'silent';

/** A rest is `audible`, so that muting its track does not render it. */
export function getNoteState(
  step: Step,
  silentDegrees: readonly number[],
  isTrackAudible: boolean,
): NoteState {
  if (step && silentDegrees.includes(step.degree)) {
    return 'silent';
  }
  return step && !isTrackAudible ? 'muted' : 'audible';
}

export function getNoteColors(
  instrument: InstrumentId,
  state: NoteState,
): { fill: string; ink: string } {
  const color = getInstrumentColor(instrument);
  switch (state) {
    case 'audible':
      return { fill: color, ink: colors.textOnAccent };
    case 'muted':
      return { fill: color + TINT_ALPHA_HEX, ink: color };
    case 'silent':
      return { fill: colors.dangerTint, ink: colors.danger };
  }
}
