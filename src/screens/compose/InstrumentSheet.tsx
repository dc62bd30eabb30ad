import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InstrumentPicture } from '../../components/instruments/InstrumentPicture';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import {
  colors,
  CONTROL_FONT_SCALE,
  fonts,
  getInstrumentColor,
  radii,
  spacing,
} from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import {
  INSTRUMENTS,
  MAIN_INSTRUMENT_IDS,
  MORE_INSTRUMENT_IDS,
  type InstrumentId,
} from '../../modules/instruments/instruments';

interface Props {
  title: string;
  currentInstrument?: InstrumentId;
  onChoose: (instrument: InstrumentId) => void;
  /** Also called just before `onChoose`. */
  onClose: () => void;
}

export function InstrumentSheet({
  title,
  currentInstrument,
  onChoose,
  onClose,
}: Props): ReactElement {
  const renderTile = (instrument: InstrumentId): ReactElement => (
    <Touchable
      key={instrument}
      label={INSTRUMENTS[instrument].name}
      description={INSTRUMENTS[instrument].role}
      accessibilityState={{ selected: instrument === currentInstrument }}
      onPress={() => {
        onClose();
        onChoose(instrument);
      }}
      style={[styles.tile, instrument === currentInstrument && styles.currentTile]}
    >
      <View aria-hidden>
        <InstrumentPicture instrument={instrument} width={76} height={46} />
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        color={getInstrumentColor(instrument)}
        style={styles.name}
      >
        {INSTRUMENTS[instrument].name}
      </Text>
      <Text
        color={colors.secondaryText}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.role}
      >
        {INSTRUMENTS[instrument].role}
      </Text>
    </Touchable>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.tiles}>{MAIN_INSTRUMENT_IDS.map(renderTile)}</View>
      <SectionHeader title="More" />
      <View style={styles.tiles}>{MORE_INSTRUMENT_IDS.map(renderTile)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: '2%' },
  tile: {
    width: '31.9%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  currentTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  name: { marginTop: spacing.xs, fontFamily: fonts.bold, textAlign: 'center' },
  role: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
