import { useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { usePanelSelector, usePanelServices } from '../../context/PanelContext';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectIsHostInControl } from '../../modules/plugin/pluginSelectors';
import { selectPluginStatus } from '../../modules/plugin/pluginSlice';

/** Returns the instance's position for animations. It is read each frame, but only while playing. */
export function useInstancePosition(): PlaybackPosition {
  const { getClock } = usePanelServices().instance;
  const isActive = usePanelSelector(
    state => selectPluginStatus(state).isPreviewing || selectIsHostInControl(state),
  );
  const position = useSharedValue<number | null>(null);
  const frameCallback = useFrameCallback(() => {
    const clock = getClock();
    position.set(clock.isPlaying ? clock.positionBeats : null);
  }, false);

  useEffect(() => {
    frameCallback.setActive(isActive);
    if (!isActive) {
      position.set(null);
    }
  }, [frameCallback, isActive, position]);
  return position;
}
