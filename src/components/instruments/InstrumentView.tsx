import { memo, useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { useSamplePlayer } from '../../context/useSamplePlayer';
import {
  INSTRUMENTS,
  type Articulation,
  type InstrumentId,
} from '../../modules/instruments/instruments';
import { layOutKeys } from '../../modules/play/keyLayout';
import type { Key } from '../../modules/play/keys';
import { STOPPED_CLOCK, type PlaybackClock } from '../../modules/playback/audioEngine';
import { loadInstruments, selectLoadStatus } from '../../modules/playback/playbackSlice';
import type { KeyCue } from '../../modules/practice/keyCue';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { InstrumentDrawing } from './InstrumentDrawing';
import { KeyView } from './KeyView';
import { LoadFailureOverlay, LoadingOverlay } from './LoadOverlay';
import { useKeyGesture } from './useKeyGesture';

interface Props {
  instrument: InstrumentId;
  width: number;
  height: number;
  articulation?: Articulation;
  /** Sets a Pélog bonang out for barang instead of bem. */
  isBarang?: boolean;
  isEdgeToEdge?: boolean;
  /** Called after the sound has started, with the clock at the strike. Also for a silent key. */
  onStrike?: (key: Key, clock: PlaybackClock) => void;
  /** Lights the keys of a part that is being practised. */
  cue?: DerivedValue<KeyCue>;
}

/** A playable instrument in the current tuning. It loads its own samples. */
export const InstrumentView = memo(function PlayableInstrument(props: Props) {
  const { instrument, width, height, articulation, isBarang, isEdgeToEdge, onStrike, cue } = props;
  const { playSample } = useServices().audioEngine;
  const playWhenLoaded = useSamplePlayer();
  const dispatch = useAppDispatch();
  const tuning = useDeferredSelector(selectTuning);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, instrument));
  const isLoaded = loadStatus === 'loaded';

  const loadSamples = useCallback(() => {
    void dispatch(loadInstruments([instrument]));
  }, [dispatch, instrument]);
  useEffect(loadSamples, [loadSamples]);

  const layout = useMemo(
    () => layOutKeys({ instrument, tuning, articulation, isBarang, isEdgeToEdge, width, height }),
    [instrument, tuning, articulation, isBarang, isEdgeToEdge, width, height],
  );
  const keyBounds = useMemo(() => layout.keys.map(key => key.bounds), [layout]);
  const sampleIds = useMemo(() => layout.keys.map(key => key.sample?.id ?? null), [layout]);
  const strikeCounts = useSharedValue<Record<number, number>>({});

  const finishStrike = useCallback(
    (keyIndex: number, clock: PlaybackClock) => {
      const key = layout.keys[keyIndex];
      if (key.sample && !isLoaded) {
        playWhenLoaded(key.sample);
      }
      onStrike?.(key, clock);
    },
    [layout, isLoaded, playWhenLoaded, onStrike],
  );
  // Runs on the UI thread, so a busy JavaScript thread cannot delay the sound.
  const strikeKey = useCallback(
    (keyIndex: number) => {
      'worklet';
      const sampleId = sampleIds[keyIndex];
      const clock = sampleId !== null && isLoaded ? playSample(sampleId, 1) : STOPPED_CLOCK;
      strikeCounts.set(counts => ({ ...counts, [keyIndex]: (counts[keyIndex] ?? 0) + 1 }));
      scheduleOnRN(finishStrike, keyIndex, clock);
    },
    [sampleIds, isLoaded, playSample, strikeCounts, finishStrike],
  );
  const gesture = useKeyGesture(keyBounds, strikeKey);

  const { name } = INSTRUMENTS[instrument];
  return (
    <View style={{ width, height }}>
      <GestureDetector gesture={gesture}>
        <View role="group" aria-label={`${name} keys`} collapsable={false}>
          <InstrumentDrawing layout={layout} />
          {layout.keys.map((_, keyIndex) => (
            <KeyView
              key={keyIndex}
              layout={layout}
              keyIndex={keyIndex}
              strikeCounts={strikeCounts}
              cue={cue}
              onActivate={strikeKey}
            />
          ))}
        </View>
      </GestureDetector>
      {loadStatus === 'loading' && <LoadingOverlay name={name} />}
      {loadStatus === 'failed' && <LoadFailureOverlay name={name} onRetry={loadSamples} />}
    </View>
  );
});
