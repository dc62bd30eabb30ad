import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import {
  MAX_CYCLE_BEAT_COUNT,
  MIN_CYCLE_BEAT_COUNT,
  type Cycle,
} from '../../modules/cycle/cycleShape';
import { advanceMarker, resizeCycle } from '../../modules/cycle/editCycle';
import { clamp } from '../../utils/math';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { colors, spacing } from '../theme';
import { CycleWheel } from './CycleWheel';
import { StrokeLegend } from './StrokeLegend';

const MIN_WHEEL_SIZE = 160;
const MAX_WHEEL_SIZE = 460;
/** The sheet's title, picker, legend, beat count and footer, which share the height with the wheel. */
const SURROUNDING_HEIGHT = 340;

interface Props {
  cycle: Cycle;
  onChange: (cycle: Cycle) => void;
  position?: PlaybackPosition;
  /** More controls, which follow the beat count. */
  children?: ReactNode;
}

/** A large wheel with its beat count and legend, sized for a `Sheet`. */
export function CycleEditor({ cycle, onChange, position, children }: Props): ReactElement {
  const { width, height, isShort } = useLayout();
  const freeHeight = Math.min(height * 0.5, isShort ? height : height - SURROUNDING_HEIGHT);
  const wheelSize = clamp(
    Math.min(width - 2 * spacing.lg, freeHeight),
    MIN_WHEEL_SIZE,
    MAX_WHEEL_SIZE,
  );

  return (
    <View style={[styles.editor, isShort && styles.shortEditor]}>
      <CycleWheel
        cycle={cycle}
        size={wheelSize}
        position={position}
        onBeatPress={beat => onChange(advanceMarker(cycle, beat))}
      />
      <View style={[styles.controls, isShort && styles.shortControls]}>
        <StrokeLegend />
        <View style={styles.lengthRow}>
          <Text variant="caption" color={colors.secondaryText} style={styles.help}>
            Tap a beat to change its stroke. The gong closes the cycle.
          </Text>
          <Stepper
            label="beat count"
            value={cycle.beats}
            minimum={MIN_CYCLE_BEAT_COUNT}
            maximum={MAX_CYCLE_BEAT_COUNT}
            unit="beats"
            onChange={beatCount => onChange(resizeCycle(cycle, beatCount))}
          />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md },
  shortEditor: { flexDirection: 'row', gap: spacing.xl },
  controls: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.md },
  shortControls: { flex: 1 },
  lengthRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  help: { flex: 1 },
});
