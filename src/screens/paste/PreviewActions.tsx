import { createSelector } from '@reduxjs/toolkit';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PlayButton } from '../../components/PlayButton';
import { colors, spacing } from '../../components/theme';
import { useAppDispatch } from '../../context/store';
import { useTransport } from '../../context/useTransport';
import type { CompositionWithShape } from '../../modules/library/schemas';
import { compileSchedule } from '../../modules/playback/compileSchedule';
import { selectTuning, settingsChanged } from '../../modules/settings/settingsSlice';

interface Props {
  record: CompositionWithShape;
  sourceId: string;
  onOpen: () => void;
}

export function PreviewActions({ record, sourceId, onOpen }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { composition, cycleShape } = record;
  const selectSchedule = useMemo(
    () => createSelector(selectTuning, tuning => compileSchedule(composition, cycleShape, tuning)),
    [composition, cycleShape],
  );
  const { status, toggle } = useTransport(sourceId, selectSchedule);

  const togglePlayback = (): void => {
    if (status === 'stopped') {
      dispatch(settingsChanged({ tuning: composition.tuning }));
    }
    toggle();
  };

  return (
    <View style={styles.bar}>
      <PlayButton status={status} subject="this reading" size={50} onPress={togglePlayback} />
      <Button
        isSlow
        variant="primary"
        label="Open in Compose"
        onPress={onOpen}
        style={styles.open}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  open: { flex: 1, maxWidth: 360 },
});
