import { memo, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { createRange } from '../../utils/arrays';
import { Chip } from '../Chip';
import { FadingRow } from '../FadingRow';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

const ITEM_WIDTH = MIN_TOUCH_SIZE + spacing.sm - 2;

interface Props {
  gonganCount: number;
  shownIndex: number;
  soundingIndex: number | null;
  onPress: (gonganIndex: number, isSounding: boolean) => void;
}

interface ChipProps extends Pick<Props, 'onPress'> {
  index: number;
  isShown: boolean;
  isSounding: boolean;
}

const GonganChip = memo(function Item({ index, isShown, isSounding, onPress }: ChipProps) {
  return (
    <View style={styles.item}>
      <Chip
        label={`Gongan ${index + 1}`}
        text={`${index + 1}`}
        isSelected={isShown}
        onPress={() => onPress(index, isSounding)}
        style={styles.chip}
      />
      {isSounding && <View style={styles.soundingDot} />}
    </View>
  );
});

/** One chip per gongan, scrolled to keep the shown one in view. A dot marks the sounding one. */
export const GonganChips = memo(function Chips(props: Props) {
  const { gonganCount, shownIndex, soundingIndex, onPress } = props;
  const list = useRef<FlatList<number>>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (width === 0) {
      return;
    }
    const offset = Math.max(0, (shownIndex + 0.5) * ITEM_WIDTH - width / 2);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [shownIndex, width]);

  return (
    <FadingRow onWidthChange={setWidth} style={[styles.row, { width: gonganCount * ITEM_WIDTH }]}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          ref={list}
          role="radiogroup"
          aria-label="Gongan"
          data={createRange(gonganCount)}
          keyExtractor={String}
          windowSize={5}
          getItemLayout={(_, index) => ({ index, offset: index * ITEM_WIDTH, length: ITEM_WIDTH })}
          renderItem={({ index }) => (
            <GonganChip
              index={index}
              isShown={index === shownIndex}
              isSounding={index === soundingIndex}
              onPress={onPress}
            />
          )}
        />
      )}
    </FadingRow>
  );
});

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  item: { width: ITEM_WIDTH, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { width: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  soundingDot: {
    position: 'absolute',
    left: MIN_TOUCH_SIZE / 2 - 2,
    bottom: spacing.sm,
    width: 4,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
