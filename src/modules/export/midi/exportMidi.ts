import { formatCount } from '../../../utils/text';
import { INSTRUMENTS, type InstrumentId } from '../../instruments/instruments';
import { BASE_TRACK_IDS } from '../../playback/compileBase';
import type { ScheduleTrack } from '../../playback/schedule';
import { hasAudibleEvents, type ExportJob } from '../exportJob';
import { getGongEvents } from '../startOnGong';
import { allocateChannels } from './allocateChannels';
import { PROGRAMS } from './generalMidi';
import type { MidiChannel } from './MidiChannel';
import {
  BEND_RANGE_SEMITONES,
  createMidiNotes,
  getEndTick,
  getTick,
  type MidiNote,
} from './midiNotes';
import { encodeMidiFile, MidiTrackWriter } from './midiWriter';

interface MidiExport {
  readonly bytes: Uint8Array;
  /** For the user, if the channels ran out. */
  readonly warning: string | null;
}

/** The order of a track's events within one tick. */
const EVENT_ORDER = { noteOff: 0, channelSetup: 1, noteOn: 2 };

interface TrackEvent {
  readonly tick: number;
  readonly order: number;
  readonly note: MidiNote;
}

/** Returns the schedule's tracks that go into the MIDI file. */
export function getMidiTracks({ schedule, includesBaseInMidi }: ExportJob): ScheduleTrack[] {
  return schedule.tracks.filter(track =>
    BASE_TRACK_IDS.includes(track.id)
      ? includesBaseInMidi && hasAudibleEvents([track])
      : track.gain > 0,
  );
}

export function getMidiInstruments(job: ExportJob): InstrumentId[] {
  return [...new Set(getMidiTracks(job).map(track => track.instrument))];
}

function writeTempoTrack({ composition, schedule }: ExportJob): MidiTrackWriter {
  const writer = new MidiTrackWriter(composition.name);
  writer.writeCommonTime();
  writer.writeTempo(schedule.tempo);
  getGongEvents(schedule)
    .map(gong => getTick(schedule, gong.beat))
    .sort((first, second) => first - second)
    .forEach(tick => writer.writeMarker(tick, 'Gong'));
  writer.writeEnd(getEndTick(schedule));
  return writer;
}

/** A track sets up each channel that it takes over, so it also plays correctly on its own. */
function collectEvents(instrument: InstrumentId, channels: readonly MidiChannel[]): TrackEvent[] {
  const events: TrackEvent[] = [];
  for (const { notes } of channels) {
    notes.forEach((note, index) => {
      if (note.instrument !== instrument) {
        return;
      }
      if (notes[index - 1]?.instrument !== instrument) {
        const tick = index === 0 ? 0 : note.startTick;
        events.push({ tick, order: EVENT_ORDER.channelSetup, note });
      }
      events.push(
        { tick: note.startTick, order: EVENT_ORDER.noteOn, note },
        { tick: note.endTick, order: EVENT_ORDER.noteOff, note },
      );
    });
  }
  return events.sort((first, second) => first.tick - second.tick || first.order - second.order);
}

function writeEvent(writer: MidiTrackWriter, { tick, order, note }: TrackEvent): void {
  const { instrument, channel, key, bend, velocity } = note;
  switch (order) {
    case EVENT_ORDER.noteOff:
      writer.writeNoteOff(tick, channel, key);
      break;
    case EVENT_ORDER.channelSetup:
      writer.writeProgram(tick, channel, PROGRAMS[instrument]);
      if (bend !== null) {
        writer.writeBendRange(tick, channel, BEND_RANGE_SEMITONES);
      }
      break;
    case EVENT_ORDER.noteOn:
      // Every note repeats its bend, so a region cut out in a DAW stays in tune.
      if (bend !== null) {
        writer.writeBend(tick, channel, bend);
      }
      writer.writeNoteOn(tick, channel, key, velocity);
      break;
  }
}

/** DAWs disagree on the encoding of MIDI text, so "Gendér" loses its accent. */
function getAsciiName(instrument: InstrumentId): string {
  return INSTRUMENTS[instrument].name.replace('é', 'e');
}

function describeShortenedNotes(noteCount: number): string {
  const outcome = formatCount(noteCount, 'note ends', 'notes end');
  return `MIDI has too few channels, so ${outcome} early. To avoid that, mute some tracks.`;
}

/** Returns the composition once through, as a tempo track and one track per instrument. */
export function exportMidi(job: ExportJob): MidiExport {
  const { schedule } = job;
  const channels = allocateChannels(
    getMidiTracks(job).flatMap(track => createMidiNotes(schedule, track)),
  );
  const instrumentTracks = getMidiInstruments(job).map(instrument => {
    const writer = new MidiTrackWriter(getAsciiName(instrument));
    collectEvents(instrument, channels).forEach(event => writeEvent(writer, event));
    writer.writeEnd(getEndTick(schedule));
    return writer;
  });
  const shortenedNoteCount = channels.reduce((sum, channel) => sum + channel.shortenedNoteCount, 0);
  return {
    bytes: encodeMidiFile([writeTempoTrack(job), ...instrumentTracks]),
    warning: shortenedNoteCount > 0 ? describeShortenedNotes(shortenedNoteCount) : null,
  };
}
