import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import { Text } from '../Text';
import { colors, getInstrumentColor, MIN_TOUCH_SIZE, spacing } from '../theme';
import { Touchable } from '../Touchable';

interface Props {
  instrument: InstrumentId;
  description: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function PartRow({ instrument, description, isSelected, onToggle }: Props): ReactElement {
  const { name } = INSTRUMENTS[instrument];
  const color = getInstrumentColor(instrument);
  return (
    <Touchable
      role="checkbox"
      label={name}
      description={description}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={[styles.box, isSelected && { borderColor: color, backgroundColor: color }]}>
        {isSelected && <Check size={16} strokeWidth={3} color={colors.textOnAccent} />}
      </View>
      <View style={styles.texts}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color={colors.secondaryText}>
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  texts: { flex: 1 },
});
