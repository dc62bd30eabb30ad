import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findPartProblem,
  PART_INSTRUMENTS,
  type PartInstrument,
} from '../../modules/arrangement/arrangeMelody';
import { BONANG_STYLES, type BonangStyle } from '../../modules/arrangement/deriveParts';
import { BONANG_STYLE_DESCRIPTIONS, describePart } from '../../modules/arrangement/describeParts';
import type { Melody } from '../../modules/arrangement/melody';
import { INSTRUMENTS } from '../../modules/instruments/instruments';
import { capitalizeText } from '../../utils/text';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { colors, spacing } from '../theme';
import { PartRow } from './PartRow';

const STYLE_OPTIONS = BONANG_STYLES.map(value => ({ value, label: capitalizeText(value) }));

interface Props {
  melody: Melody;
  instruments: readonly PartInstrument[];
  bonangStyle: BonangStyle;
  onInstrumentsChange: (instruments: PartInstrument[]) => void;
  onBonangStyleChange: (style: BonangStyle) => void;
}

/** Chooses the parts to derive from a melody, and says why any other is not offered. */
export function PartPicker(props: Props): ReactElement {
  const { melody, instruments, bonangStyle, onInstrumentsChange, onBonangStyleChange } = props;
  const parts = PART_INSTRUMENTS.filter(instrument => instrument !== melody.track.instrument).map(
    instrument => ({ instrument, problem: findPartProblem(melody, instrument) }),
  );
  const toggleInstrument = (instrument: PartInstrument): void =>
    onInstrumentsChange(
      instruments.includes(instrument)
        ? instruments.filter(other => other !== instrument)
        : [...instruments, instrument],
    );

  return (
    <View style={styles.picker}>
      <View>
        {parts
          .filter(({ problem }) => problem === null)
          .map(({ instrument }) => (
            <PartRow
              key={instrument}
              instrument={instrument}
              description={describePart(melody, instrument, bonangStyle)}
              isSelected={instruments.includes(instrument)}
              onToggle={() => toggleInstrument(instrument)}
            />
          ))}
      </View>
      {parts
        .filter(({ problem }) => problem !== null)
        .map(({ instrument, problem }) => (
          <Text key={instrument} variant="caption" color={colors.secondaryText}>
            No {INSTRUMENTS[instrument].name.toLowerCase()} here. {problem}.
          </Text>
        ))}
      <SectionHeader title="How the bonang play" />
      <SegmentedControl
        label="How the bonang play"
        options={STYLE_OPTIONS}
        value={bonangStyle}
        onChange={onBonangStyleChange}
      />
      <Text variant="caption" color={colors.secondaryText}>
        {BONANG_STYLE_DESCRIPTIONS[bonangStyle]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.sm } });
