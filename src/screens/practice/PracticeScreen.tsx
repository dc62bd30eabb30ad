import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { InstrumentArea } from '../../components/instruments/InstrumentArea';
import { MeasuredArea } from '../../components/instruments/MeasuredArea';
import { Screen } from '../../components/Screen';
import { TabBackHandler } from '../../components/TabBackHandler';
import { spacing } from '../../components/theme';
import { CycleWheel } from '../../components/wheel/CycleWheel';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch } from '../../context/store';
import { isBarang } from '../../modules/kotekan/toneSet';
import { practiceClosed } from '../../modules/practice/practiceSlice';
import type { PracticeSession } from '../../modules/practice/session';
import { NotationStrip } from './NotationStrip';
import { PracticeControls } from './PracticeControls';
import { ResultCard } from './ResultCard';
import { SessionTitle } from './SessionTitle';
import { usePractice } from './usePractice';

const TITLE_ON_TOP_MIN_HEIGHT = 640;
const WHEEL_MIN_HEIGHT = 1000;

export function PracticeScreen({ session }: { session: PracticeSession }): ReactElement {
  const dispatch = useAppDispatch();
  const { width, height, isShort, isWide, isLarge } = useLayout();
  const { lesson, transport, timeline, cue, recordStrike, result } = usePractice(session);
  const closePractice = (): void => {
    dispatch(practiceClosed());
  };

  const hasColumns = isShort && isWide;
  const hasCardRow = isLarge && width > height * 0.8;
  const hasWheel = !hasCardRow && height >= WHEEL_MIN_HEIGHT;
  // The instrument's height is fixed, so that a result never moves the keys.
  const instrumentHeight = Math.min(height * (hasCardRow ? 0.43 : 0.27), width * 0.66);
  const isTitleInPanel = height < TITLE_ON_TOP_MIN_HEIGHT;
  return (
    <Screen title={<BackButton destination="Play" onPress={closePractice} />}>
      <TabBackHandler onBack={closePractice} />
      <View style={[styles.body, hasColumns && styles.row]}>
        <View style={[styles.stage, hasColumns && styles.stageColumn]}>
          {!isTitleInPanel && <SessionTitle session={session} />}
          <NotationStrip session={session} lesson={lesson} timeline={timeline} result={result} />
          <View style={hasColumns ? styles.fill : { height: instrumentHeight }}>
            <InstrumentArea
              instrument={lesson.track.instrument}
              articulation={lesson.track.articulation}
              isBarang={isBarang(lesson.track.steps)}
              cue={cue}
              onStrike={recordStrike}
            />
          </View>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={hasColumns && styles.panelColumn}
          contentContainerStyle={styles.panel}
        >
          {isTitleInPanel && <SessionTitle session={session} />}
          {hasWheel && (
            <MeasuredArea style={styles.wheelArea}>
              {size => (
                <View style={styles.wheel}>
                  <CycleWheel
                    cycle={session.shape}
                    size={Math.min(size.width, size.height)}
                    position={timeline}
                  />
                </View>
              )}
            </MeasuredArea>
          )}
          <View
            style={[styles.cards, hasCardRow && styles.row, hasWheel && styles.cardsUnderWheel]}
          >
            <PracticeControls
              session={session}
              transport={transport}
              style={hasCardRow && styles.fill}
            />
            <ResultCard stage={session.stage} result={result} style={hasCardRow && styles.fill} />
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row' },
  fill: { flexGrow: 1, flexBasis: 0 },
  stage: { gap: spacing.sm },
  stageColumn: { flex: 1, paddingBottom: spacing.sm },
  panelColumn: { flexGrow: 0, flexBasis: '38%', minWidth: 290 },
  panel: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  wheelArea: { minHeight: 200, marginVertical: spacing.sm },
  wheel: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  cardsUnderWheel: { flexGrow: 0, minHeight: 340 },
  cards: { flexGrow: 1, gap: spacing.sm },
});
