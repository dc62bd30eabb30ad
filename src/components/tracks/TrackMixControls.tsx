import Dices from 'lucide-react-native/icons/dices';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch } from '../../context/store';
import type { Track } from '../../modules/composition/track';
import { adjustTrack, randomizeTracks } from '../../modules/editor/trackThunks';
import { TrackButton } from '../grid/TrackButton';
import { Slider } from '../Slider';
import { colors, getInstrumentColor, spacing } from '../theme';
import { isNarrowLayout } from './trackLayout';

const WIDE_SLIDER_MIN_PANE_WIDTH = 480;

export interface TrackMixProps extends Pick<Track, 'instrument' | 'volume' | 'muted' | 'solo'> {
  trackId: string;
  name: string;
}

/** A track's volume, mute, solo and dice, for a row. `children` go after the volume. */
export function TrackMixControls(props: PropsWithChildren<TrackMixProps>): ReactElement {
  const { trackId, name, instrument, volume, muted, solo, children } = props;
  const dispatch = useAppDispatch();
  const pane = useLayout();
  return (
    <>
      <Slider
        label={`${name} volume`}
        value={volume}
        color={getInstrumentColor(instrument)}
        onChange={(next, gestureId) => dispatch(adjustTrack(trackId, { volume: next }, gestureId))}
        style={[
          styles.slider,
          isNarrowLayout(pane) && styles.narrowSlider,
          pane.width >= WIDE_SLIDER_MIN_PANE_WIDTH && styles.wideSlider,
        ]}
      />
      {children}
      <TrackButton
        label={`Mute ${name}`}
        face="M"
        isOn={muted}
        onColor={colors.danger}
        onPress={() => dispatch(adjustTrack(trackId, { muted: !muted }))}
      />
      <TrackButton
        label={`Solo ${name}`}
        face="S"
        isOn={solo}
        onPress={() => dispatch(adjustTrack(trackId, { solo: !solo }))}
      />
      <TrackButton
        label={`Randomize ${name}`}
        face={Dices}
        onPress={() => dispatch(randomizeTracks(Math.random, trackId))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { width: 62, marginRight: 2 },
  narrowSlider: { width: 52 },
  wideSlider: { width: 140, marginRight: spacing.sm },
});
