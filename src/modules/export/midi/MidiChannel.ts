import type { InstrumentId } from '../../instruments/instruments';
import type { MidiNote } from './midiNotes';

/** The notes of one channel. Those that overlap have the same instrument and the same bend. */
export class MidiChannel {
  readonly notes: MidiNote[] = [];
  /** The instrument of the latest note. null while unused. */
  instrument: InstrumentId | null = null;
  /** When the latest note starts. */
  startTick = -Infinity;
  /** When the channel falls silent. */
  endTick = -Infinity;
  shortenedNoteCount = 0;

  private bend: number | null = null;
  private soundingNotes: MidiNote[] = [];

  constructor(readonly number: number) {}

  /** Returns whether `note` can sound together with the channel's latest note. */
  isCompatibleWith(note: MidiNote): boolean {
    return this.instrument === note.instrument && this.bend === note.bend;
  }

  /** Adds a note that starts no earlier than those added before it. */
  addNote(note: MidiNote): void {
    if (this.isCompatibleWith(note)) {
      note.startTick = Math.max(note.startTick, this.startTick);
      this.soundingNotes = this.soundingNotes.filter(other => other.endTick > note.startTick);
      const sameKeyNote = this.soundingNotes.find(other => other.key === note.key);
      if (sameKeyNote?.startTick === note.startTick) {
        this.mergeUnison(sameKeyNote, note);
        return;
      }
      if (sameKeyNote) {
        // A note-off cannot name one of two notes on the same key.
        sameKeyNote.endTick = note.startTick;
      }
    } else {
      this.endNotesBefore(note);
    }
    note.channel = this.number;
    this.notes.push(note);
    this.soundingNotes.push(note);
    this.instrument = note.instrument;
    this.bend = note.bend;
    this.startTick = note.startTick;
    this.endTick = this.soundingNotes.reduce((tick, other) => Math.max(tick, other.endTick), 0);
  }

  private mergeUnison(kept: MidiNote, duplicate: MidiNote): void {
    kept.velocity = Math.max(kept.velocity, duplicate.velocity);
    kept.endTick = Math.max(kept.endTick, duplicate.endTick);
    this.endTick = Math.max(this.endTick, kept.endTick);
  }

  /** Silences the channel for `note`, which waits a tick or two if another note has just started. */
  private endNotesBefore(note: MidiNote): void {
    // Events of different tracks have no order within a tick, so a change of track needs a gap.
    const gapTickCount = this.instrument === note.instrument ? 0 : 1;
    const endTick = Math.max(note.startTick - gapTickCount, this.startTick + 1);
    for (const other of this.soundingNotes) {
      if (other.endTick > note.startTick) {
        this.shortenedNoteCount++;
      }
      other.endTick = Math.min(other.endTick, endTick);
    }
    note.startTick = endTick + gapTickCount;
    this.soundingNotes = [];
  }
}
