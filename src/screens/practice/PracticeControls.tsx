import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FadingRow } from '../../components/FadingRow';
import { PlayButton } from '../../components/PlayButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { colors, CONTROL_FONT_SCALE, spacing } from '../../components/theme';
import { useAppDispatch } from '../../context/store';
import type { TransportControls } from '../../context/useTransport';
import { practiceOptionsChanged } from '../../modules/practice/practiceSlice';
import type { PracticeSession, Stage } from '../../modules/practice/session';
import { createRange } from '../../utils/arrays';

const STAGE_OPTIONS: readonly { value: Stage; label: string }[] = [
  { value: 'listen', label: 'Listen' },
  { value: 'along', label: 'Play along' },
  { value: 'alone', label: 'Play alone' },
];

const SPEED_OPTIONS = [0.5, 0.75, 1].map(value => ({ value, label: `${value * 100}%` }));

interface Props {
  session: PracticeSession;
  transport: TransportControls;
  style?: StyleProp<ViewStyle>;
}

export function PracticeControls({ session, transport, style }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { gonganCount } = session.composition;

  // Another loop needs its own lead-in, so playback stops.
  const selectLoop = (loopedGonganIndex: number | null): void => {
    transport.stop();
    dispatch(practiceOptionsChanged({ loopedGonganIndex }));
  };
  const renderCaption = (text: string): ReactElement => (
    <Text variant="control" color={colors.secondaryText} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
      {text}
    </Text>
  );

  return (
    <Card style={[styles.card, style]}>
      <SegmentedControl
        label="Stage"
        options={STAGE_OPTIONS}
        value={session.stage}
        onChange={stage => dispatch(practiceOptionsChanged({ stage }))}
      />
      <View style={styles.row}>
        {renderCaption('Speed')}
        <SegmentedControl
          label="Speed"
          options={SPEED_OPTIONS}
          value={session.speed}
          onChange={speed => dispatch(practiceOptionsChanged({ speed }))}
          style={styles.choices}
        />
        <PlayButton subject="practice" status={transport.status} onPress={transport.toggle} />
      </View>
      {gonganCount > 1 && (
        <View style={styles.row}>
          {renderCaption('Loop')}
          <FadingRow backgroundColor={colors.surface} style={styles.choices}>
            {scrollProps => (
              <ScrollView {...scrollProps}>
                <View role="radiogroup" aria-label="Loop" style={styles.chips}>
                  {[null, ...createRange(gonganCount)].map(index => (
                    <Chip
                      key={index ?? 'all'}
                      label={index === null ? 'Loop all' : `Loop gongan ${index + 1}`}
                      text={index === null ? 'All' : `${index + 1}`}
                      isSelected={index === session.loopedGonganIndex}
                      onPress={() => selectLoop(index)}
                    />
                  ))}
                </View>
              </ScrollView>
            )}
          </FadingRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  choices: { flex: 1 },
  chips: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
