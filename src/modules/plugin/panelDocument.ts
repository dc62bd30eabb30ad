import { z } from 'zod';
import { decodeRecord, encodeRecord, parseJson } from '../library/records';
import { compositionRecordSchema, type CompositionWithShape } from '../library/schemas';

export const COUNT_IN_BAR_COUNTS = [0, 1, 2, 4] as const;

export interface InstanceSettings {
  /** Applies only in a host that does not report its count-in. */
  readonly countInBarCount: (typeof COUNT_IN_BAR_COUNTS)[number];
  /** Whether later takes leave the piece's start where it is. */
  readonly isStartLocked: boolean;
  readonly startsOnGong: boolean;
  /** The track that MIDI notes play. null, or an id that no track has, means the first. */
  readonly midiTrackId: string | null;
}

/** What the panel needs to reopen an instance. The processor stores it without reading it. */
export interface PanelDocument {
  /** As in a `.laras` file. The composition's `tuning` is the instance's. */
  readonly record: CompositionWithShape;
  readonly syncToRecording: boolean;
  readonly settings: InstanceSettings;
  /** Whether the composition differs from the one that was chosen. */
  readonly isEdited: boolean;
}

const documentSchema: z.ZodType<PanelDocument> = z.object({
  record: compositionRecordSchema,
  syncToRecording: z.boolean(),
  settings: z.object({
    countInBarCount: z.literal(COUNT_IN_BAR_COUNTS),
    isStartLocked: z.boolean(),
    startsOnGong: z.boolean(),
    midiTrackId: z.string().nullable(),
  }),
  isEdited: z.boolean(),
});

export function serializeDocument(panelDocument: PanelDocument): string {
  return JSON.stringify(encodeRecord(documentSchema, panelDocument));
}

/** Returns null if `text` is damaged, or from a newer version. */
export function parseDocument(text: string): PanelDocument | null {
  const result = decodeRecord(documentSchema, parseJson(text));
  return result.status === 'valid' ? result.value : null;
}
