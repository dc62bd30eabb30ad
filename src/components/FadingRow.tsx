import { memo, useId, useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from './theme';

const FADE_WIDTH = 24;

interface Props {
  /** Returns a `ScrollView` or `FlatList` that has these props. */
  children: (scrollProps: ScrollViewProps) => ReactElement;
  /** Reports the visible width of the row. */
  onWidthChange?: (width: number) => void;
  backgroundColor?: string;
  style?: StyleProp<ViewStyle>;
}

const Fade = memo(function Edge({ side, color }: { side: 'left' | 'right'; color: string }) {
  const id = useId();
  return (
    <Svg aria-hidden width={FADE_WIDTH} height="100%" style={[styles.fade, styles[side]]}>
      <Defs>
        <LinearGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={side === 'left' ? 1 : 0} />
          <Stop offset={1} stopColor={color} stopOpacity={side === 'left' ? 0 : 1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
});

/** A row that scrolls sideways, and fades out at each end that hides more. */
export function FadingRow(props: Props): ReactElement {
  const { children, onWidthChange, backgroundColor = colors.background, style } = props;
  const metrics = useRef({ offset: 0, width: 0, contentWidth: 0 });
  const [hasLeftFade, setHasLeftFade] = useState(false);
  const [hasRightFade, setHasRightFade] = useState(false);

  const updateFades = (changes: Partial<typeof metrics.current>): void => {
    const { offset, width, contentWidth } = Object.assign(metrics.current, changes);
    setHasLeftFade(offset > 1);
    setHasRightFade(contentWidth - width - offset > 1);
  };

  return (
    <View style={style}>
      {children({
        horizontal: true,
        showsHorizontalScrollIndicator: false,
        scrollEventThrottle: 32,
        onScroll: event => updateFades({ offset: event.nativeEvent.contentOffset.x }),
        onContentSizeChange: contentWidth => updateFades({ contentWidth }),
        onLayout: ({ nativeEvent: { layout } }) => {
          updateFades({ width: layout.width });
          onWidthChange?.(layout.width);
        },
      })}
      {hasLeftFade && <Fade side="left" color={backgroundColor} />}
      {hasRightFade && <Fade side="right" color={backgroundColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, pointerEvents: 'none' },
  left: { left: 0 },
  right: { right: 0 },
});
