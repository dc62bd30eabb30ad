import { useCallback, useMemo, useRef, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../context/store';
import { usePlaybackPosition, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { useTransport, type TransportControls } from '../../context/useTransport';
import type { Key } from '../../modules/play/keys';
import type { PlaybackClock } from '../../modules/playback/audioEngine';
import { judgeGongan, type GonganResult, type Strike } from '../../modules/practice/judge';
import { getKeyCue, type KeyCue } from '../../modules/practice/keyCue';
import { compileLesson, type Lesson } from '../../modules/practice/lesson';
import { getGonganIndex, type PracticeSession } from '../../modules/practice/session';
import { selectTuning } from '../../modules/settings/settingsSlice';

const SOURCE_ID = 'practice';

export interface LastResult extends GonganResult {
  readonly gonganIndex: number;
}

interface Practice {
  readonly lesson: Lesson;
  readonly transport: TransportControls;
  /** Audible beats since the end of the lead-in. It does not wrap with the loop. */
  readonly timeline: PlaybackPosition;
  readonly cue: DerivedValue<KeyCue>;
  readonly recordStrike: (key: Key, clock: PlaybackClock) => void;
  /** The last gongan. null while listening, and until one has been played through. */
  readonly result: LastResult | null;
}

/** Plays a session, and judges the player's strikes as each gongan ends. */
export function usePractice(session: PracticeSession): Practice {
  const { getClock } = useServices().audioEngine;
  const tuning = useAppSelector(selectTuning);
  const lesson = useMemo(() => compileLesson(session, tuning), [session, tuning]);
  const { notes, schedule } = lesson;
  const { startBeat, loopEndBeat } = schedule;
  const beatCount = session.shape.beats;
  const isPartSounding = session.stage !== 'alone';

  const selectSchedule = useCallback(() => schedule, [schedule]);
  const transport = useTransport(SOURCE_ID, selectSchedule);
  const position = usePlaybackPosition(SOURCE_ID);
  const timeline = useDerivedValue(() =>
    position.get() === null ? null : startBeat + getClock().elapsedBeats,
  );
  const cue = useDerivedValue(() => {
    const keyCue = getKeyCue(notes, loopEndBeat, timeline.get() ?? startBeat);
    return isPartSounding ? keyCue : { ...keyCue, soundingLevel: 0 };
  });

  const strikes = useRef<Strike[]>([]);
  const recordStrike = useCallback(
    ({ sample }: Key, clock: PlaybackClock) => {
      if (sample && clock.isPlaying) {
        strikes.current.push({ beat: startBeat + clock.elapsedBeats, sampleId: sample.id });
      }
    },
    [startBeat],
  );

  const [lastResult, setLastResult] = useState<LastResult | null>(null);
  const handlePassChange = useCallback(
    (passIndex: number | null, previousPassIndex: number | null) => {
      if (passIndex === null || previousPassIndex === null) {
        strikes.current = [];
      } else if (passIndex > previousPassIndex && passIndex > 0 && session.stage !== 'listen') {
        setLastResult({
          ...judgeGongan(lesson, strikes.current, passIndex - 1, beatCount),
          gonganIndex: getGonganIndex(session, passIndex - 1),
        });
      }
    },
    [lesson, session, beatCount],
  );
  useAnimatedReaction(
    () => {
      const beat = timeline.get();
      return beat === null ? null : Math.floor(beat / beatCount);
    },
    (passIndex, previousPassIndex) => {
      if (passIndex !== previousPassIndex) {
        scheduleOnRN(handlePassChange, passIndex, previousPassIndex);
      }
    },
  );

  const result = session.stage === 'listen' ? null : lastResult;
  return { lesson, transport, timeline, cue, recordStrike, result };
}
