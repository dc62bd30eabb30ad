import Dices from 'lucide-react-native/icons/dices';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { selectTrack } from '../../modules/editor/editorSelectors';
import { adjustTrack, randomizeTracks } from '../../modules/editor/trackThunks';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { TrackButton } from '../grid/TrackButton';
import { Slider } from '../Slider';
import { colors, getInstrumentColor, spacing } from '../theme';
import { isNarrowLayout } from './trackLayout';

const WIDE_SLIDER_MIN_PANE_WIDTH = 480;

export interface TrackMixProps {
  trackId: string;
  name: string;
  instrument: InstrumentId;
}

// The list renders at low priority, so these controls subscribe by themselves to respond at once.

function VolumeSlider({ trackId, name, instrument }: TrackMixProps): ReactElement {
  const dispatch = useAppDispatch();
  const pane = useLayout();
  const volume = useAppSelector(state => selectTrack(state, trackId)?.volume ?? 0);
  return (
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
  );
}

const SWITCHES = {
  muted: { verb: 'Mute', face: 'M', onColor: colors.danger },
  solo: { verb: 'Solo', face: 'S', onColor: colors.accent },
};

function TrackSwitch(props: TrackMixProps & { field: keyof typeof SWITCHES }): ReactElement {
  const { trackId, name, field } = props;
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectTrack(state, trackId)?.[field] ?? false);
  const { verb, face, onColor } = SWITCHES[field];
  return (
    <TrackButton
      label={`${verb} ${name}`}
      face={face}
      isOn={isOn}
      onColor={onColor}
      onPress={() => dispatch(adjustTrack(trackId, { [field]: !isOn }))}
    />
  );
}

/** A track's volume, mute, solo and dice, for a row. `children` go after the volume. */
export function TrackMixControls({
  children,
  ...props
}: PropsWithChildren<TrackMixProps>): ReactElement {
  const { trackId, name } = props;
  const dispatch = useAppDispatch();
  return (
    <>
      <VolumeSlider {...props} />
      {children}
      <TrackSwitch {...props} field="muted" />
      <TrackSwitch {...props} field="solo" />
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
