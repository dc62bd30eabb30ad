import { useCallback, useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A line whose centre is nearer than this to an edge is partly hidden. */
const EDGE_MARGIN = 24;
/** Where a followed line goes, from the top: below its label. */
const LINE_TOP_OFFSET = 64;

interface LineFollower {
  readonly scrollViewProps: {
    readonly ref: RefObject<ComponentRef<typeof ScrollView> | null>;
    readonly onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    readonly scrollEventThrottle: number;
  };
  readonly followLine: (windowY: number) => void;
}

/** Keeps the sounding line in view, unless the user has scrolled away from it to read. */
export function useLineFollower(isPlaying: boolean): LineFollower {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const previousContentY = useRef<number | null>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isPlaying) {
      previousContentY.current = null;
    }
  }, [isPlaying]);

  const followLine = useCallback(
    (windowY: number) => {
      ref.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
        const isInView = (contentY: number, margin: number): boolean =>
          contentY >= scrollOffset.current + margin &&
          contentY <= scrollOffset.current + height - margin;

        const contentY = windowY - top + scrollOffset.current;
        const isWatched =
          previousContentY.current === null || isInView(previousContentY.current, 0);
        previousContentY.current = contentY;
        if (isWatched && !isInView(contentY, EDGE_MARGIN)) {
          ref.current?.scrollTo({ y: contentY - LINE_TOP_OFFSET, animated: !isMotionReduced });
        }
      });
    },
    [isMotionReduced],
  );

  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>): void => {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  };
  return { scrollViewProps: { ref, onScroll, scrollEventThrottle: 32 }, followLine };
}
