import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../context/store';
import { TUNING_NAMES, TUNINGS } from '../modules/instruments/tuning';
import { selectTuning, settingsChanged } from '../modules/settings/settingsSlice';
import { SegmentedControl } from './SegmentedControl';

export const TUNING_OPTIONS = TUNINGS.map(value => ({ value, label: TUNING_NAMES[value] }));

export const TuningToggle = memo(function Toggle() {
  const dispatch = useAppDispatch();
  const activeTuning = useAppSelector(selectTuning);
  return (
    <SegmentedControl
      label="Tuning"
      tone="accent"
      isSlow
      options={TUNING_OPTIONS}
      value={activeTuning}
      onChange={tuning => dispatch(settingsChanged({ tuning }))}
      style={styles.toggle}
    />
  );
});

const styles = StyleSheet.create({ toggle: { width: 152 } });
