import { createTrack, type Step } from '../composition/track';
import { createCycle, type Cycle } from '../cycle/cycleShape';
import { INSTRUMENTS } from '../instruments/instruments';
import { getSample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import { compileBase } from '../playback/compileBase';
import { compileTrack } from '../playback/compileTrack';
import type { Schedule, ScheduleEvent, ScheduleTrack } from '../playback/schedule';
import { findDrumPattern } from './drumPatterns';

const BUKA_TRACK_ID = 'buka';
/** The buka's last note, the gong stroke before beat 1. */
const GONG_BEAT = -1;

export function shiftEvents(events: readonly ScheduleEvent[], beatCount: number): ScheduleEvent[] {
  return events.map(event => ({ ...event, beat: event.beat + beatCount }));
}

/** Compiles one step per beat so that the last falls on the buka's gong. */
function compileUpToGong(
  instrument: ScheduleTrack['instrument'],
  steps: readonly Step[],
  tuning: Tuning,
): ScheduleTrack {
  const track = compileTrack(createTrack(instrument, steps), tuning);
  return { ...track, events: shiftEvents(track.events, -steps.length) };
}

/** Returns a track's last beat, moved to the buka's gong: its gong note and its lead to beat 1. */
function getEntryEvents(track: ScheduleTrack, { loopEndBeat }: Schedule): ScheduleEvent[] {
  return shiftEvents(track.events, -loopEndBeat).filter(
    event => event.beat >= GONG_BEAT && event.beat < 0,
  );
}

/**
 * Puts a buka before a schedule that starts at beat 0. The bonang plays it once, the drum leads in
 * where its pattern is known, and the last note is a gong stroke. The ensemble joins on that stroke
 * if the piece ends on the same tone, and otherwise on beat 1.
 */
export function compileIntroduction(
  schedule: Schedule,
  buka: readonly Step[],
  cycle: Cycle,
  tuning: Tuning,
): Schedule {
  const solo = { ...compileUpToGong('bonangBarung', buka, tuning), id: BUKA_TRACK_ID };
  if (solo.events.length === 0) {
    return schedule;
  }
  const startBeat = solo.events[0].beat;
  const gongDegree = getSample(solo.events.at(-1)!.sampleId).degree;
  const gongTracks = compileBase(createCycle(['gong']), tuning, {
    balungan: createTrack('saron', [{ degree: gongDegree, octave: 0 }]),
  });
  const leadIn = (findDrumPattern(cycle)?.leadIn ?? []).slice(startBeat);
  const joinsOnGong = schedule.tracks.some(
    track =>
      INSTRUMENTS[track.instrument].playsBalungan &&
      getEntryEvents(track, schedule).some(
        event => event.beat === GONG_BEAT && getSample(event.sampleId).degree === gongDegree,
      ),
  );

  const getIntroductionEvents = (track: ScheduleTrack): readonly ScheduleEvent[] => {
    const gongTrack = gongTracks.find(({ id }) => id === track.id);
    if (gongTrack) {
      return shiftEvents(gongTrack.events, GONG_BEAT);
    }
    if (track.instrument === 'kendhang' && leadIn.length > 0) {
      return compileUpToGong('kendhang', leadIn, tuning).events;
    }
    const events = joinsOnGong ? getEntryEvents(track, schedule) : [];
    // The solo has already struck the bonang's gong note.
    return track.instrument === solo.instrument
      ? events.filter(event => event.beat > GONG_BEAT)
      : events;
  };

  const tracks = schedule.tracks.map(track => ({
    ...track,
    events: [...getIntroductionEvents(track), ...track.events],
  }));
  return { ...schedule, startBeat, tracks: [...tracks, solo] };
}
