import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInstrumentColor, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { TrackMixControls } from '../../components/tracks/TrackMixControls';
import { TrackNameButton } from '../../components/tracks/TrackNameButton';
import { usePanelDispatch, usePanelSelector } from '../../context/PanelContext';
import type { Track } from '../../modules/composition/track';
import { selectMidiTrack } from '../../modules/plugin/pluginSelectors';
import { instanceSettingsChanged } from '../../modules/plugin/pluginSlice';

/** One strip of the mixer. Its name gives the track the host's MIDI notes. */
export function PanelTrackHeader({ track, name }: { track: Track; name: string }): ReactElement {
  const dispatch = usePanelDispatch();
  const hasMidi = usePanelSelector(state => selectMidiTrack(state)?.id === track.id);
  const { id, instrument } = track;
  const color = getInstrumentColor(instrument);

  return (
    <View style={styles.header}>
      <TrackNameButton
        role="radio"
        label={`MIDI notes play ${name}`}
        aria-checked={hasMidi}
        onPress={() => dispatch(instanceSettingsChanged({ midiTrackId: id }))}
        name={name}
        instrument={instrument}
        accessory={hasMidi && <KeyboardMusic size={16} color={color} style={styles.midiIcon} />}
      />
      <TrackMixControls trackId={id} name={name} instrument={instrument} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE },
  midiIcon: { marginLeft: spacing.xs },
});
