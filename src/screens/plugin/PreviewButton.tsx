import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PlayButton } from '../../components/PlayButton';
import { MIN_TOUCH_SIZE } from '../../components/theme';
import { usePanelDispatch, usePanelSelector, usePanelServices } from '../../context/PanelContext';
import { gonganUnpinned } from '../../modules/editor/editorSlice';
import { selectIsHostInControl } from '../../modules/plugin/pluginSelectors';
import { selectPluginStatus } from '../../modules/plugin/pluginSlice';

export function PreviewButton({ isCompact }: { isCompact: boolean }): ReactElement {
  const dispatch = usePanelDispatch();
  const { instance, link } = usePanelServices();
  const isPreviewing = usePanelSelector(state => selectPluginStatus(state).isPreviewing);
  const isHostInControl = usePanelSelector(selectIsHostInControl);

  const togglePreview = (): void => {
    if (isPreviewing) {
      instance.stopPreview();
    } else {
      dispatch(gonganUnpinned());
      instance.startPreview();
    }
    link.pollStatus();
  };

  return isCompact ? (
    <PlayButton
      subject="preview"
      status={isPreviewing ? 'playing' : 'stopped'}
      size={MIN_TOUCH_SIZE}
      disabled={isHostInControl}
      onPress={togglePreview}
    />
  ) : (
    <Button
      variant="primary"
      size="small"
      icon={isPreviewing ? Square : Play}
      label={isPreviewing ? 'Stop' : 'Preview'}
      aria-label={isPreviewing ? 'Stop preview' : 'Play preview'}
      disabled={isHostInControl}
      onPress={togglePreview}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 116 } });
