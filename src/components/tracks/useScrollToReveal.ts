import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A vertical span of a list's content. */
export interface Span {
  readonly top: number;
  readonly bottom: number;
}

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> & {
  ref: RefObject<FlatList<Item> | null>;
};

/**
 * Returns the props that make a `FlatList` scroll just enough to show `span`, whenever that or the
 * list's height changes. If both ends do not fit, the bottom is shown.
 */
export function useScrollToReveal<Item>(span: Span | null): ListProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const { top, bottom } = span ?? {};

  useEffect(() => {
    if (top === undefined || bottom === undefined || viewportHeight === 0) {
      return;
    }
    const offset = Math.max(Math.min(scrollOffset.current, top), bottom - viewportHeight);
    if (offset !== scrollOffset.current) {
      ref.current?.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  }, [top, bottom, viewportHeight, isMotionReduced]);

  return {
    ref,
    scrollEventThrottle: 32,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
