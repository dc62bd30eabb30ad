import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { colors, spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../context/store';
import {
  INSTRUMENTS,
  MAIN_INSTRUMENT_IDS,
  type InstrumentId,
} from '../../modules/instruments/instruments';
import { instrumentSelected } from '../../modules/play/playSlice';
import { MoreInstrumentsSheet } from './MoreInstrumentsSheet';

/** The nine main instruments as chips, followed by one from "More" while it is selected. */
export function InstrumentPicker(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(state => state.play.instrument);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const instrumentIds = [...new Set<InstrumentId>([...MAIN_INSTRUMENT_IDS, selectedId])];

  const revealLastChip = (): void => {
    if (selectedId === instrumentIds.at(-1)) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  };

  return (
    <View style={styles.picker}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealLastChip}
      >
        <View role="radiogroup" aria-label="Instrument" style={styles.chips}>
          {instrumentIds.map(id => (
            <Chip
              key={id}
              label={INSTRUMENTS[id].name}
              isSelected={id === selectedId}
              onPress={() => dispatch(instrumentSelected(id))}
            />
          ))}
        </View>
      </ScrollView>
      <View style={styles.more}>
        <Chip label="More instruments" text="More" onPress={() => setIsSheetOpen(true)} />
      </View>
      {isSheetOpen && (
        <MoreInstrumentsSheet
          selectedId={selectedId}
          onSelect={id => {
            setIsSheetOpen(false);
            dispatch(instrumentSelected(id));
            scrollView.current?.scrollToEnd({ animated: false });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  more: { paddingLeft: spacing.sm, borderLeftWidth: 1, borderLeftColor: colors.border },
});
