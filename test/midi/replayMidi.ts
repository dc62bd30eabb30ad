import { parseMidi } from 'midi-file';

const DRUM_CHANNEL = 9;

export interface ReplayedNote {
  trackName: string;
  /** Counted from 0. */
  channel: number;
  program: number;
  key: number;
  velocity: number;
  /** From -8192 to 8191. */
  bend: number;
  /** null on the drum channel. */
  frequencyHz: number | null;
  startBeat: number;
  endBeat: number;
}

/** Parses a MIDI file with an independent library. Each event gets its absolute `beat`. */
export function readMidi(bytes: Uint8Array) {
  const { header, tracks } = parseMidi(bytes);
  return {
    format: header.format,
    tracks: tracks.map(trackEvents => {
      let tick = 0;
      const events = trackEvents.map(event => {
        tick += event.deltaTime;
        return { ...event, beat: tick / header.ticksPerBeat };
      });
      const name = events.find(event => event.type === 'trackName').text;
      return { name: Buffer.from(name, 'latin1').toString(), events };
    }),
  };
}

/** One channel of a synthesizer that assumes nothing, and throws where a real one would go wrong. */
class SynthesizerChannel {
  soundingNotes = new Map<number, ReplayedNote>();
  controllers = new Map<number, number>();
  bendRangeSemitones?: number;
  bend?: number;
  program?: number;

  handleEvent(event) {
    switch (event.type) {
      case 'controller':
        return this.setController(event.controllerType, event.value);
      case 'programChange':
        return this.setWhileSilent('program', event.programNumber);
      case 'pitchBend':
        return this.setWhileSilent('bend', event.value);
      case 'noteOn':
        return this.startNote(event);
      case 'noteOff':
        this.soundingNotes.get(event.noteNumber).endBeat = event.beat;
        this.soundingNotes.delete(event.noteNumber);
    }
  }

  setController(controller, value) {
    this.controllers.set(controller, value);
    if (controller === 6 && this.controllers.get(101) === 0 && this.controllers.get(100) === 0) {
      this.bendRangeSemitones = value;
    }
  }

  setWhileSilent(parameter, value) {
    if (value !== this[parameter] && this.soundingNotes.size > 0) {
      throw new Error(`${parameter} changed to ${value} under a sounding note`);
    }
    this[parameter] = value;
  }

  startNote({ trackName, channel, noteNumber: key, velocity, beat }): ReplayedNote {
    const { program, bend, bendRangeSemitones } = this;
    const isDrum = channel === DRUM_CHANNEL;
    if (!isDrum && (bendRangeSemitones !== 2 || bend === undefined || program === undefined)) {
      throw new Error(`channel ${channel} is not set up at beat ${beat}`);
    }
    if (this.soundingNotes.has(key)) {
      throw new Error(`key ${key} is already sounding on channel ${channel} at beat ${beat}`);
    }
    const semitones = key - 69 + (bend / 8192) * bendRangeSemitones;
    const frequencyHz = isDrum ? null : 440 * 2 ** (semitones / 12);
    const note = { trackName, channel, program, key, velocity, bend, frequencyHz, startBeat: beat };
    this.soundingNotes.set(key, note);
    return note;
  }
}

/** Plays `tracks` together, earlier tracks first within a tick, and returns the notes heard. */
export function replayTracks(tracks: ReturnType<typeof readMidi>['tracks']): ReplayedNote[] {
  const channels = Array.from({ length: 16 }, () => new SynthesizerChannel());
  const notes = tracks
    .flatMap(track => track.events.map(event => ({ ...event, trackName: track.name })))
    .filter(event => !event.meta)
    .sort((first, second) => first.beat - second.beat)
    .flatMap(event => channels[event.channel].handleEvent(event) ?? []);
  if (channels.some(channel => channel.soundingNotes.size > 0)) {
    throw new Error('A note has no note-off');
  }
  return notes;
}

export function replayMidi(bytes: Uint8Array): ReplayedNote[] {
  return replayTracks(readMidi(bytes).tracks);
}
