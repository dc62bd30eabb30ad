import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OCTAVE_OPTIONS } from '../../components/grid/Keypad';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Slider } from '../../components/Slider';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { colors, getInstrumentColor, spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { TrackSettings } from '../../modules/composition/editTrack';
import type { Track } from '../../modules/composition/track';
import { hasSeveralOctaves } from '../../modules/composition/trackRange';
import { adjustTrack } from '../../modules/editor/trackThunks';
import { getArticulations } from '../../modules/instruments/samples';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { capitalizeText } from '../../utils/text';

function describePan(pan: number): string {
  return pan === 0 ? 'Centre' : `${Math.round(Math.abs(pan) * 100)}% ${pan < 0 ? 'left' : 'right'}`;
}

function Field({
  label,
  detail,
  children,
}: PropsWithChildren<{ label: string; detail?: string }>): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.label}>
        <Text variant="control">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color={colors.secondaryText}>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

/** A track's octave, stroke, pan and octave doubling, where its instrument has them. */
export function TrackSoundControls({ track }: { track: Track }): ReactElement {
  const dispatch = useAppDispatch();
  const hasOctaves = hasSeveralOctaves(track, useAppSelector(selectTuning));
  const articulations = getArticulations(track.instrument);
  const applySettings = (settings: Partial<TrackSettings>, gestureId?: string): void =>
    dispatch(adjustTrack(track.id, settings, gestureId));

  return (
    <View style={styles.fields}>
      {hasOctaves && (
        <Field label="Octave">
          <SegmentedControl
            label="Track octave"
            options={OCTAVE_OPTIONS}
            value={track.octave}
            onChange={octave => applySettings({ octave })}
          />
        </Field>
      )}
      {articulations.length > 1 && (
        <Field label="Stroke">
          <SegmentedControl
            label="Stroke"
            options={articulations.map(value => ({ value, label: capitalizeText(value) }))}
            value={track.articulation}
            onChange={articulation => applySettings({ articulation })}
          />
        </Field>
      )}
      <Field label="Pan" detail={describePan(track.pan)}>
        <Slider
          isCentered
          label="Pan"
          value={track.pan}
          valueText={describePan(track.pan)}
          color={getInstrumentColor(track.instrument)}
          onChange={(pan, gestureId) => applySettings({ pan }, gestureId)}
        />
      </Field>
      {hasOctaves && (
        <SwitchRow
          label="Octave doubling"
          description="Gembyang: each note in two octaves at once"
          isOn={track.octaveDoubling}
          onChange={octaveDoubling => applySettings({ octaveDoubling })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  control: { flex: 2.4 },
});
