import { GestureStateManager, useManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { findEnteredKey, findTouchedKey } from '../../modules/play/keyLayout';
import type { Rect } from '../../modules/play/rect';

/** Calls the worklet `strikeKey` when any finger lands on a key or slides onto another. */
export function useKeyGesture(
  keyBounds: readonly Rect[],
  strikeKey: (keyIndex: number) => void,
): ReturnType<typeof useManualGesture> {
  const keyIndexByTouchId = useSharedValue<Record<number, number>>({});

  const moveTouch = (touchId: number, keyIndex: number): void => {
    'worklet';
    if (keyIndex >= 0) {
      strikeKey(keyIndex);
    }
    keyIndexByTouchId.set({ ...keyIndexByTouchId.get(), [touchId]: keyIndex });
  };

  return useManualGesture({
    onTouchesDown: event => {
      'worklet';
      for (const { id, x, y } of event.changedTouches) {
        moveTouch(id, findTouchedKey(keyBounds, x, y));
      }
      // An active gesture keeps a surrounding scroll view from taking the touch.
      GestureStateManager.activate(event.handlerTag);
    },
    onTouchesMove: event => {
      'worklet';
      for (const { id, x, y } of event.changedTouches) {
        const keyIndex = findEnteredKey(keyBounds, x, y);
        if (keyIndex >= 0 && keyIndex !== keyIndexByTouchId.get()[id]) {
          moveTouch(id, keyIndex);
        }
      }
    },
    onTouchesUp: event => {
      'worklet';
      if (event.numberOfTouches === 0) {
        GestureStateManager.deactivate(event.handlerTag);
      }
    },
  });
}
