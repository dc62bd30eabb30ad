import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../components/Chip';
import { FadingRow } from '../../components/FadingRow';
import { spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../context/store';
import {
  INSTRUMENTS,
  MAIN_INSTRUMENT_IDS,
  type InstrumentId,
} from '../../modules/instruments/instruments';
import { instrumentSelected, selectInstrument } from '../../modules/play/playSlice';
import { MoreInstrumentsSheet } from './MoreInstrumentsSheet';

const InstrumentChip = memo(function Item(props: { id: InstrumentId; isSelected: boolean }) {
  const dispatch = useAppDispatch();
  return (
    <Chip
      label={INSTRUMENTS[props.id].name}
      isSelected={props.isSelected}
      onPress={() => dispatch(instrumentSelected(props.id))}
    />
  );
});

/** The nine main instruments as chips, followed by one from "More" while it is selected. */
export function InstrumentPicker(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectInstrument);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const instrumentIds = [...new Set<InstrumentId>([...MAIN_INSTRUMENT_IDS, selectedId])];

  // The selected chip stays in view, also after a rotation or a choice from the sheet.
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Partial<Record<InstrumentId, number>>>({});
  const selectedCenter = chipCenters[selectedId];
  const isAnimated = !useReducedMotion();
  useEffect(() => {
    if (selectedCenter !== undefined && viewportWidth > 0) {
      const x = Math.max(0, selectedCenter - viewportWidth / 2);
      scrollView.current?.scrollTo({ x, animated: isAnimated });
    }
  }, [selectedCenter, viewportWidth, isAnimated]);

  const recordChipCenter = (id: InstrumentId, event: LayoutChangeEvent): void => {
    const { x, width } = event.nativeEvent.layout;
    setChipCenters(centers => ({ ...centers, [id]: x + width / 2 }));
  };

  return (
    <View style={styles.picker}>
      <FadingRow onWidthChange={setViewportWidth} style={styles.row}>
        {scrollProps => (
          <ScrollView {...scrollProps} ref={scrollView}>
            <View role="radiogroup" aria-label="Instrument" style={styles.chips}>
              {instrumentIds.map(id => (
                <View key={id} style={styles.chip} onLayout={event => recordChipCenter(id, event)}>
                  <InstrumentChip id={id} isSelected={id === selectedId} />
                </View>
              ))}
            </View>
          </ScrollView>
        )}
      </FadingRow>
      <Chip label="More instruments" text="More" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <MoreInstrumentsSheet
          selectedId={selectedId}
          onSelect={id => {
            setIsSheetOpen(false);
            dispatch(instrumentSelected(id));
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  row: { flex: 1 },
  chips: { flexDirection: 'row', gap: spacing.sm },
  // A hit slop does not reach past the parent, so the parent includes it.
  chip: { paddingVertical: spacing.xs },
});
