import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompositionTempo } from '../../components/CompositionTempo';
import { Deferred } from '../../components/Deferred';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { usePanelDispatch, usePanelSelector } from '../../context/PanelContext';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { toggleBaseMuted } from '../../modules/editor/compositionThunks';
import { COUNT_IN_BAR_COUNTS } from '../../modules/plugin/panelDocument';
import { selectIsSyncEnabled } from '../../modules/plugin/pluginSelectors';
import {
  instanceSettingsChanged,
  selectInstanceSettings,
  selectPluginStatus,
} from '../../modules/plugin/pluginSlice';
import { formatCount } from '../../utils/text';

const COUNT_IN_OPTIONS = COUNT_IN_BAR_COUNTS.map(value => ({
  value,
  label: value === 0 ? 'None' : formatCount(value, 'bar'),
}));

function CountInControl(): ReactElement {
  const dispatch = usePanelDispatch();
  const barCount = usePanelSelector(state => selectInstanceSettings(state).countInBarCount);
  return (
    <View style={styles.countIn}>
      <View style={styles.texts}>
        <Text variant="control">Count-in</Text>
        <Text variant="caption" color={colors.secondaryText}>
          Set it if the piece comes in early
        </Text>
      </View>
      <SegmentedControl
        label="Count-in"
        options={COUNT_IN_OPTIONS}
        value={barCount}
        onChange={countInBarCount => dispatch(instanceSettingsChanged({ countInBarCount }))}
      />
    </View>
  );
}

/** Appears once a take has given the piece a start. */
function StartLockSwitch(): ReactElement | null {
  const dispatch = usePanelDispatch();
  const startBar = usePanelSelector(state => selectPluginStatus(state).startBar);
  const isOn = usePanelSelector(state => selectInstanceSettings(state).isStartLocked);
  return startBar === 0 ? null : (
    <SwitchRow
      label={`Keep the start at bar ${startBar}`}
      description="For recording other tracks over it"
      isOn={isOn}
      onChange={isStartLocked => dispatch(instanceSettingsChanged({ isStartLocked }))}
    />
  );
}

function SyncOptions(): ReactElement | null {
  const canSync = usePanelSelector(
    state => selectIsSyncEnabled(state) && selectPluginStatus(state).hostState !== 'noTransport',
  );
  return canSync ? (
    <Deferred>
      <CountInControl />
      <StartLockSwitch />
    </Deferred>
  ) : null;
}

/** The settings below the sync switch, for the sidebar and for a narrow panel's sheet. */
export function InstanceOptions(): ReactElement {
  const dispatch = usePanelDispatch();
  const startsOnGong = usePanelSelector(state => selectInstanceSettings(state).startsOnGong);
  const isBaseMuted = usePanelSelector(state => selectComposition(state).baseMuted);

  return (
    <>
      <SyncOptions />
      <SwitchRow
        label="Gong on the downbeat"
        description="Start on the gong before beat 1"
        isOn={startsOnGong}
        onChange={isOn => dispatch(instanceSettingsChanged({ startsOnGong: isOn }))}
      />
      <SwitchRow
        label="Mute base"
        description="The gongs that mark the cycle"
        isOn={isBaseMuted}
        onChange={() => dispatch(toggleBaseMuted())}
      />
      <View style={styles.tempo}>
        <Text variant="control" style={styles.tempoLabel}>
          Preview tempo
        </Text>
        <CompositionTempo />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countIn: { gap: spacing.sm },
  texts: { gap: 2 },
  tempo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tempoLabel: { flex: 1 },
});
