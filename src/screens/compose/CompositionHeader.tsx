import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { SilentNoteNotice } from '../../components/tracks/SilentNoteNotice';
import { getScreenMargin, isTabletLayout } from '../../components/tracks/trackLayout';
import { TrackRuler } from '../../components/tracks/TrackRuler';
import { CycleWheel } from '../../components/wheel/CycleWheel';
import { MiniWheel } from '../../components/wheel/MiniWheel';
import { useLayout } from '../../context/LayoutProvider';
import { useAppSelector } from '../../context/store';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectSoundingCycle, selectHasTracks } from '../../modules/editor/editorSelectors';
import type { OpenSheet } from './composeSheet';
import { CompositionSummary } from './CompositionSummary';
import { GonganBar } from './GonganBar';

const MINI_WHEEL_SIZE = 46;
const MAX_WHEEL_SIZE = 148;

interface Props {
  position: PlaybackPosition;
  onOpenSheet: OpenSheet;
}

/** What is above the tracks: the wheel, name and actions, the gongan, and the stroke ruler. */
export function CompositionHeader({ position, onOpenSheet }: Props): ReactElement {
  const pane = useLayout();
  const soundingCycle = useAppSelector(selectSoundingCycle);
  const hasTracks = useAppSelector(selectHasTracks);

  const isTablet = isTabletLayout(pane);
  const gonganBar = hasTracks && <GonganBar position={position} onOpenSheet={onOpenSheet} />;
  return (
    <View style={[styles.header, { paddingHorizontal: getScreenMargin(pane) }]}>
      <View style={[styles.row, isTablet && styles.largeRow]}>
        <Touchable label="Change cycle" onPress={() => onOpenSheet({ kind: 'cycle' })}>
          {isTablet ? (
            <View aria-hidden>
              <CycleWheel
                cycle={soundingCycle}
                size={Math.min(MAX_WHEEL_SIZE, pane.width / 4.5)}
                position={position}
              />
            </View>
          ) : (
            <MiniWheel cycle={soundingCycle} size={MINI_WHEEL_SIZE} position={position} />
          )}
        </Touchable>
        <View style={styles.details}>
          <CompositionSummary onOpenSheet={onOpenSheet} />
          {isTablet && gonganBar}
        </View>
      </View>
      {!isTablet && gonganBar}
      <SilentNoteNotice />
      {hasTracks && <TrackRuler position={position} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.sm - 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md - 2 },
  largeRow: { gap: spacing.lg, paddingBottom: spacing.xs },
  details: { flex: 1, gap: spacing.sm },
});
