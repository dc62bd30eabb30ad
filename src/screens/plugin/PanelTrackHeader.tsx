import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInstrumentColor, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { TrackMixControls, type TrackMixProps } from '../../components/tracks/TrackMixControls';
import { TrackNameButton } from '../../components/tracks/TrackNameButton';
import { usePanelDispatch, usePanelSelector } from '../../context/PanelContext';
import { selectMidiTrack } from '../../modules/plugin/pluginSelectors';
import { instanceSettingsChanged } from '../../modules/plugin/pluginSlice';

/** The track's name. It gives the track the host's MIDI notes. */
function MidiTrackButton({ trackId, name, instrument }: TrackMixProps): ReactElement {
  const dispatch = usePanelDispatch();
  const hasMidi = usePanelSelector(state => selectMidiTrack(state)?.id === trackId);
  const color = getInstrumentColor(instrument);
  return (
    <TrackNameButton
      role="radio"
      label={`MIDI notes play ${name}`}
      aria-checked={hasMidi}
      onPress={() => dispatch(instanceSettingsChanged({ midiTrackId: trackId }))}
      name={name}
      instrument={instrument}
      accessory={hasMidi && <KeyboardMusic size={16} color={color} style={styles.midiIcon} />}
    />
  );
}

/** One strip of the mixer. */
export const PanelTrackHeader = memo(function Header(props: TrackMixProps) {
  return (
    <View style={styles.header}>
      <MidiTrackButton {...props} />
      <TrackMixControls {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE },
  midiIcon: { marginLeft: spacing.xs },
});
