import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InstrumentPicture } from '../../components/instruments/InstrumentPicture';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import {
  INSTRUMENTS,
  MORE_INSTRUMENT_IDS,
  type InstrumentId,
} from '../../modules/instruments/instruments';
import { capitalizeText } from '../../utils/text';

interface Props {
  selectedId: InstrumentId;
  onSelect: (instrument: InstrumentId) => void;
  onClose: () => void;
}

export function MoreInstrumentsSheet({ selectedId, onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet title="More instruments" subtitle="The rest of the same gamelan" onClose={onClose}>
      <View role="radiogroup" aria-label="More instruments">
        {MORE_INSTRUMENT_IDS.map(id => (
          <Touchable
            key={id}
            role="radio"
            label={INSTRUMENTS[id].name}
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            style={[styles.row, id === selectedId && styles.selectedRow]}
          >
            <InstrumentPicture instrument={id} width={92} height={58} />
            <View style={styles.texts}>
              <Text variant="strong" color={id === selectedId ? colors.accent : colors.text}>
                {INSTRUMENTS[id].name}
              </Text>
              <Text variant="detail" color={colors.secondaryText}>
                {capitalizeText(INSTRUMENTS[id].role)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm - 2,
    borderRadius: radii.cell,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
});
