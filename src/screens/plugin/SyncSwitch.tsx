import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { usePanelDispatch, usePanelSelector } from '../../context/PanelContext';
import { describeSync } from '../../modules/plugin/describeSync';
import { selectIsSyncEnabled } from '../../modules/plugin/pluginSelectors';
import { selectPluginStatus } from '../../modules/plugin/pluginSlice';
import { settingsChanged } from '../../modules/settings/settingsSlice';

export function SyncSwitch(): ReactElement {
  const dispatch = usePanelDispatch();
  const isOn = usePanelSelector(selectIsSyncEnabled);
  const description = usePanelSelector(state => describeSync(selectPluginStatus(state), isOn));
  return (
    <SwitchRow
      label="Sync sequence to recording"
      description={description}
      isOn={isOn}
      onChange={syncToRecording => dispatch(settingsChanged({ syncToRecording }))}
    />
  );
}
