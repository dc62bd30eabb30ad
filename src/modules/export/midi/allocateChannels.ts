import { createRange } from '../../../utils/arrays';
import type { InstrumentId } from '../../instruments/instruments';
import { CHANNEL_COUNT, DRUM_CHANNEL } from './generalMidi';
import { MidiChannel } from './MidiChannel';
import type { MidiNote } from './midiNotes';

/** `candidates` are the instrument's own channel, then the spare ones. */
function chooseChannel(candidates: readonly MidiChannel[], note: MidiNote): MidiChannel {
  const { instrument, startTick } = note;
  const [ownChannel] = candidates;
  const isSilent = (channel: MidiChannel): boolean => channel.endTick <= startTick;
  return (
    candidates.find(channel => channel.endTick > startTick && channel.isCompatibleWith(note)) ??
    (isSilent(ownChannel) ? ownChannel : undefined) ??
    // A spare channel changes instrument only when no unused one remains.
    candidates.find(channel => channel.instrument === instrument && isSilent(channel)) ??
    candidates.find(channel => channel.instrument === null) ??
    candidates.find(isSilent) ??
    candidates.reduce((oldest, other) => (other.startTick < oldest.startTick ? other : oldest))
  );
}

/**
 * Distributes notes over the 16 channels so that no bend changes under a sounding note. Each
 * instrument has a channel of its own, in order of appearance in `notes`; the rest are spare. When
 * none is free, the oldest note is shortened.
 */
export function allocateChannels(notes: readonly MidiNote[]): MidiChannel[] {
  const channels = createRange(CHANNEL_COUNT).map(number => new MidiChannel(number));
  const pitchedChannels = channels.filter(channel => channel.number !== DRUM_CHANNEL);
  const pitchedInstruments = [...new Set(notes.map(note => note.instrument))].filter(
    instrument => instrument !== 'kendhang',
  );
  const spareChannels = pitchedChannels.slice(pitchedInstruments.length);

  const candidatesByInstrument = new Map<InstrumentId, readonly MidiChannel[]>(
    pitchedInstruments.map((id, index) => [id, [pitchedChannels[index], ...spareChannels]]),
  ).set('kendhang', [channels[DRUM_CHANNEL]]);

  for (const note of [...notes].sort((first, second) => first.startTick - second.startTick)) {
    chooseChannel(candidatesByInstrument.get(note.instrument)!, note).addNote(note);
  }
  return channels;
}
