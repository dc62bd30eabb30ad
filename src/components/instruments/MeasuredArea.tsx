import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface Props {
  children: (size: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Takes the free space of its parent, and passes that size to a drawing that must fill it. */
export function MeasuredArea({ children, style }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab measures 0, and keeps its last size.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
      style={[styles.area, style]}
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
