import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { TempoControl } from '../../components/TempoControl';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { labOptionsChanged } from '../../modules/kotekan/kotekanSlice';

const VOICE_OPTIONS = [
  { value: 'bonang', label: 'Bonang' },
  { value: 'gender', label: 'Gendér' },
] as const;

/** The voice and the tempo, and where the style comes from. */
export function SoundControls(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedVoice = useAppSelector(state => state.kotekan.voice);
  const labTempo = useAppSelector(state => state.kotekan.tempo);
  const isImbal = useAppSelector(state => state.kotekan.style === 'imbal');

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label="Voice"
          options={VOICE_OPTIONS}
          value={selectedVoice}
          onChange={voice => dispatch(labOptionsChanged({ voice }))}
          style={styles.voice}
        />
        <TempoControl tempo={labTempo} onChange={tempo => dispatch(labOptionsChanged({ tempo }))} />
      </View>
      <Text variant="caption" color={colors.secondaryText}>
        {isImbal
          ? 'Imbal is Java’s own interlocking, played there on two bonang or two saron.'
          : 'Kotekan is Balinese interlocking, demonstrated here on Javanese instruments.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  voice: { width: 164 },
});
