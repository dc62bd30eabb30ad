import { useDeferredValue, useMemo, useState } from 'react';
import { arrangeMelody } from '../../modules/arrangement/arrangeMelody';
import { findMelodyProblem, readMelody } from '../../modules/arrangement/melody';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import type { CompositionWithShape } from '../../modules/library/schemas';
import { createNotationRecord } from '../../modules/notation/importNotation';
import {
  readNotation,
  type NotationChoices,
  type NotationReading,
} from '../../modules/notation/readNotation';

interface PreviewChoices extends NotationChoices {
  readonly cycle?: CycleShape;
  readonly isMelodyOnly?: boolean;
}

export interface NotationPreview {
  /** Whether the text that was read is blank. It lags behind typing, as `reading` does. */
  readonly isEmpty: boolean;
  readonly reading: NotationReading;
  /** What would be opened. null if the reading has problems. */
  readonly record: CompositionWithShape | null;
  /** Why the melody cannot be arranged, or null if it can. */
  readonly arrangeProblem: string | null;
  readonly choices: PreviewChoices;
  readonly choose: (choices: PreviewChoices) => void;
  readonly resetChoices: () => void;
}

function addEnsemble({ composition, cycleShape }: CompositionWithShape): CompositionWithShape {
  const melody = readMelody(composition.tracks[0], cycleShape, composition.tuning);
  const tracks = [...composition.tracks, ...(melody ? arrangeMelody(melody) : [])];
  return { composition: { ...composition, tracks }, cycleShape };
}

/** Reads `text` at a lower priority than typing. */
export function useNotationPreview(text: string): NotationPreview {
  const deferredText = useDeferredValue(text);
  const [choices, setChoices] = useState<PreviewChoices>({});

  return useMemo(() => {
    const reading = readNotation(deferredText, choices);
    const record = createNotationRecord(reading, choices.cycle);
    return {
      isEmpty: deferredText.trim() === '',
      reading,
      record: record && !choices.isMelodyOnly ? addEnsemble(record) : record,
      arrangeProblem: record && findMelodyProblem(record.composition.tracks[0], reading.tuning),
      choices,
      choose: changes => setChoices({ ...choices, ...changes }),
      resetChoices: () => setChoices({}),
    };
  }, [deferredText, choices]);
}
