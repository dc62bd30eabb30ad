import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createUuid } from '../utils/createUuid';
import { clamp } from '../utils/math';
import { getAdjustableProps } from './adjustableProps';
import { colors, MIN_TOUCH_SIZE, radii } from './theme';

const THUMB_SIZE = 16;
const TRACK_HEIGHT = 4;
const SCREEN_READER_STEP = 0.1;

interface Props {
  label: string;
  /** From 0 to 1, or from -1 to 1 if `isCentered`. */
  value: number;
  /** Every call during one drag has the same `gestureId`. */
  onChange: (value: number, gestureId: string) => void;
  isCentered?: boolean;
  valueText?: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  onChange,
  isCentered = false,
  valueText = `${Math.round(value * 100)}%`,
  color = colors.accent,
  style,
}: Props): ReactElement {
  const travel = useRef(1);
  const gestureId = useRef('');
  const minimum = isCentered ? -1 : 0;

  const getPercent = (of: number): number => (100 * (of - minimum)) / (1 - minimum);
  const changeValue = (next: number): void =>
    onChange(Math.round(clamp(next, minimum, 1) * 100) / 100, gestureId.current);
  const moveThumb = ({ x }: { x: number }): void =>
    changeValue(minimum + ((x - THUMB_SIZE / 2) / travel.current) * (1 - minimum));
  const beginGesture = (): void => {
    gestureId.current = createUuid();
  };

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: beginGesture,
    onUpdate: moveThumb,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: 8, onActivate: moveThumb });
  const gesture = useCompetingGestures(pan, tap);

  const fill: ViewStyle = {
    left: `${Math.min(getPercent(0), getPercent(value))}%`,
    width: `${Math.abs(getPercent(value) - getPercent(0))}%`,
    backgroundColor: color,
  };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({
          label,
          value: Math.round(value * 100),
          minimum: minimum * 100,
          maximum: 100,
          valueText,
          onAdjust: direction => {
            beginGesture();
            changeValue(value + direction * SCREEN_READER_STEP);
          },
        })}
        onLayout={event => {
          travel.current = Math.max(1, event.nativeEvent.layout.width - THUMB_SIZE);
        }}
        style={[styles.slider, style]}
      >
        <View style={styles.track}>
          <View style={[styles.fill, fill]} />
          <View style={[styles.thumb, { left: `${getPercent(value)}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radii.round },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    marginLeft: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
