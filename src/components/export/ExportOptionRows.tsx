import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOOP_COUNTS, type ExportOptions } from '../../modules/export/exportJob';
import { formatCount } from '../../utils/text';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { colors, spacing } from '../theme';

const LOOP_OPTIONS = LOOP_COUNTS.map(value => ({ value, label: formatCount(value, 'loop') }));

interface Props {
  options: ExportOptions;
  isBaseMuted: boolean;
  disabled: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionRows({
  options,
  isBaseMuted,
  disabled,
  onChange,
}: Props): ReactElement {
  return (
    <View style={styles.rows}>
      <View style={styles.lengthRow}>
        <View style={styles.texts}>
          <Text variant="control">Length</Text>
          <Text variant="caption" color={colors.secondaryText}>
            Of audio and stems
          </Text>
        </View>
        <SegmentedControl
          label="Length"
          options={LOOP_OPTIONS}
          value={options.loopCount}
          disabled={disabled}
          onChange={loopCount => onChange({ loopCount })}
          style={styles.lengthControl}
        />
      </View>
      <SwitchRow
        label="Gong on the downbeat"
        description="Starts on the gong, to line up with a DAW’s bars"
        isOn={options.startsOnGong}
        disabled={disabled}
        onChange={startsOnGong => onChange({ startsOnGong })}
      />
      <SwitchRow
        label="Include gong cycle"
        description={isBaseMuted ? 'The base is muted' : 'Adds the base’s gongs to the MIDI file'}
        isOn={options.includesBaseInMidi && !isBaseMuted}
        disabled={disabled || isBaseMuted}
        onChange={includesBaseInMidi => onChange({ includesBaseInMidi })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  lengthRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  lengthControl: { width: 156 },
});
