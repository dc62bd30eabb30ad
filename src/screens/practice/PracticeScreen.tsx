import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { InstrumentView } from '../../components/instruments/InstrumentView';
import { MeasuredArea } from '../../components/instruments/MeasuredArea';
import { Screen } from '../../components/Screen';
import { spacing } from '../../components/theme';
import { useBackButton } from '../../components/useBackButton';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch } from '../../context/store';
import { practiceClosed } from '../../modules/practice/practiceSlice';
import type { PracticeSession } from '../../modules/practice/session';
import { NotationStrip } from './NotationStrip';
import { PracticeControls } from './PracticeControls';
import { ResultCard } from './ResultCard';
import { SessionTitle } from './SessionTitle';
import { usePractice } from './usePractice';

export function PracticeScreen({ session }: { session: PracticeSession }): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort, isWide, isLarge } = useLayout();
  const { lesson, transport, timeline, cue, recordStrike, lastResult } = usePractice(session);
  const closePractice = (): void => {
    dispatch(practiceClosed());
  };
  useBackButton(closePractice, useIsFocused());

  const hasColumns = isShort && isWide;
  return (
    <Screen title={<BackButton destination="Play" onPress={closePractice} />}>
      <View style={[styles.body, hasColumns && styles.row]}>
        <View style={styles.stage}>
          <SessionTitle session={session} />
          <NotationStrip session={session} lesson={lesson} timeline={timeline} />
          <MeasuredArea>
            {size => (
              <InstrumentView
                instrument={lesson.track.instrument}
                articulation={lesson.track.articulation}
                cue={cue}
                onStrike={recordStrike}
                {...size}
              />
            )}
          </MeasuredArea>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={hasColumns ? styles.panelColumn : styles.panelRow}
          contentContainerStyle={[styles.panel, isLarge && styles.largePanel]}
        >
          <View style={isLarge && styles.half}>
            <PracticeControls session={session} transport={transport} />
          </View>
          <View style={isLarge ? styles.half : styles.result}>
            <ResultCard stage={session.stage} result={lastResult} />
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row' },
  stage: { flex: 1, gap: spacing.sm },
  panelRow: { flexGrow: 0, flexBasis: '42%', maxHeight: 320 },
  panelColumn: { flexGrow: 0, flexBasis: '38%', minWidth: 290 },
  panel: { flexGrow: 1, gap: spacing.sm },
  largePanel: { flexDirection: 'row' },
  half: { flex: 1 },
  result: { flexGrow: 1, minHeight: 122 },
});
