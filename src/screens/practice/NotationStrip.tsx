import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MeasuredArea } from '../../components/instruments/MeasuredArea';
import { KepatihanLine } from '../../components/kepatihan/KepatihanLine';
import { getMetrics, getStepX, type Metrics } from '../../components/kepatihan/metrics';
import { describePhrase } from '../../components/kepatihan/phrase';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { usePlaybackStep, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { GATRA_BEAT_COUNT } from '../../modules/arrangement/gatra';
import type { Subdivision } from '../../modules/composition/track';
import { describeScore, type GonganResult } from '../../modules/practice/judge';
import type { Lesson } from '../../modules/practice/lesson';
import { getGonganIndex, type PracticeSession } from '../../modules/practice/session';
import { getNotationLines } from './notationLines';

const STEP_WIDTHS: Record<Subdivision, number> = { 1: 30, 2: 24, 4: 20 };
/** Where the sounding note is, as a fraction of the strip's width. */
const CURSOR_POSITION = 0.2;

interface Props {
  session: PracticeSession;
  lesson: Lesson;
  timeline: PlaybackPosition;
}

function SectionLabel({ session, lesson, timeline }: Props): ReactElement {
  const passIndex = usePlaybackStep(timeline, session.shape.beats) ?? -1;
  const leadInText = lesson.buka ? 'Buka · the opening solo' : 'Count-in · four drum beats';
  return (
    <Text
      variant="overline"
      color={colors.secondaryText}
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
      style={styles.label}
    >
      {passIndex < 0
        ? leadInText
        : `Gongan ${getGonganIndex(session, passIndex) + 1} of ${session.composition.gonganCount}`}
    </Text>
  );
}

/** Renders once per gatra, to add the notes that are coming. The motion itself needs no render. */
function MovingNotes(props: Props & { metrics: Metrics; width: number }): ReactElement {
  const { session, lesson, timeline, metrics, width } = props;
  const { startBeat } = lesson.schedule;
  const beatWidth = metrics.stepWidth * lesson.track.subdivision;
  const cursorX = width * CURSOR_POSITION;
  const leadInMetrics = { ...metrics, stepWidth: beatWidth };

  const gatraIndex = usePlaybackStep(timeline, GATRA_BEAT_COUNT);
  const anchorBeat = gatraIndex === null ? startBeat : gatraIndex * GATRA_BEAT_COUNT;
  const lines = getNotationLines(
    session,
    lesson,
    anchorBeat - cursorX / beatWidth - 1,
    anchorBeat + GATRA_BEAT_COUNT + (width - cursorX) / beatWidth + 2,
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorX - (timeline.get() ?? startBeat) * beatWidth }],
  }));

  const cursorWidth = metrics.fontSize * 1.5;
  return (
    <View
      accessible
      role="img"
      aria-label={`Notation: ${lines.map(describePhrase).join('; ')}`}
      style={styles.viewport}
    >
      <View style={[styles.cursor, { left: cursorX - cursorWidth / 2, width: cursorWidth }]} />
      <Animated.View style={scrollStyle}>
        {lines.map(line => {
          const lineMetrics = line.startBeat < 0 ? leadInMetrics : metrics;
          const left = line.startBeat * beatWidth - getStepX(line, lineMetrics, 0);
          return (
            <View
              key={line.startBeat}
              style={[styles.line, line.startBeat < 0 && styles.leadIn, { left }]}
            >
              <KepatihanLine phrase={line} metrics={lineMetrics} />
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}

/** The part's notation, moving past a fixed cursor in time with the music. */
export const NotationStrip = memo(function NotationStripView({
  result,
  ...props
}: Props & { result: GonganResult | null }) {
  const { subdivision } = props.lesson.track;
  const metrics = useMemo(
    () => getMetrics(STEP_WIDTHS[subdivision], subdivision, 0),
    [subdivision],
  );
  return (
    <View style={styles.strip}>
      <View style={styles.header}>
        <SectionLabel {...props} />
        {result && (
          <Text variant="overline" color={colors.teal} maxFontSizeMultiplier={1.2}>
            {describeScore(result)}
          </Text>
        )}
      </View>
      <View style={{ height: metrics.height }}>
        <MeasuredArea>
          {({ width }) => <MovingNotes {...props} metrics={metrics} width={width} />}
        </MeasuredArea>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  label: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  cursor: {
    position: 'absolute',
    top: spacing.xs,
    bottom: 0,
    borderRadius: radii.cell,
    borderWidth: 1,
    borderColor: colors.teal,
    backgroundColor: 'rgba(92, 201, 182, 0.14)',
  },
  line: { position: 'absolute' },
  leadIn: { opacity: 0.6 },
});
