import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { FadingRow } from '../../../components/FadingRow';
import { spacing } from '../../../components/theme';
import { useAppDispatch, useAppSelector } from '../../../context/store';
import {
  INSTRUMENT_IDS,
  INSTRUMENTS,
  type InstrumentId,
} from '../../../modules/instruments/instruments';
import { demoOptionsChanged, selectDemoOptions } from '../../../modules/theory/theorySlice';
import { capitalizeText } from '../../../utils/text';
import { useStopExample } from '../useExample';
import { InstrumentCard } from './InstrumentCard';
import { ListenRow } from './ListenRow';

export function FamilyIllustration({ width }: { width: number }): ReactElement {
  const dispatch = useAppDispatch();
  const stopExample = useStopExample();
  const selectedInstrument = useAppSelector(selectDemoOptions).instrument;
  const { name, role } = INSTRUMENTS[selectedInstrument];
  const selectInstrument = (instrument: InstrumentId): void => {
    stopExample();
    dispatch(demoOptionsChanged({ instrument }));
  };

  return (
    <>
      <FadingRow style={styles.picker}>
        {scrollProps => (
          <ScrollView
            {...scrollProps}
            role="radiogroup"
            aria-label="Instrument to show"
            contentContainerStyle={styles.chips}
          >
            {INSTRUMENT_IDS.map(instrument => (
              <Chip
                key={instrument}
                label={INSTRUMENTS[instrument].name}
                isSelected={instrument === selectedInstrument}
                onPress={() => selectInstrument(instrument)}
              />
            ))}
          </ScrollView>
        )}
      </FadingRow>
      <InstrumentCard instrument={selectedInstrument} width={width}>
        <ListenRow exampleId={selectedInstrument} title={name} description={capitalizeText(role)} />
      </InstrumentCard>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
