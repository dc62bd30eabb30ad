import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import { capitalizeText } from '../../utils/text';
import { Text } from '../Text';
import { colors, radii, spacing } from '../theme';
import { Touchable, type TouchableProps } from '../Touchable';
import { InstrumentPicture } from './InstrumentPicture';

interface Props extends Pick<TouchableProps, 'label' | 'isSlow' | 'onPress'> {
  instrument: InstrumentId;
  name: string;
  /** Makes the row a radio button. Omit it for a row that is an action. */
  isSelected?: boolean;
}

/** An instrument in a list: its picture, a name and its role. */
export function InstrumentRow({ instrument, name, isSelected, ...props }: Props): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      description={INSTRUMENTS[instrument].role}
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      {...props}
    >
      <InstrumentPicture instrument={instrument} width={84} height={54} />
      <View style={styles.texts}>
        <Text variant="strong" color={isSelected ? colors.accent : colors.text}>
          {name}
        </Text>
        <Text variant="detail" color={colors.secondaryText}>
          {capitalizeText(INSTRUMENTS[instrument].role)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.cell,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
});
