import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../context/store';
import { createCycle } from '../../modules/cycle/cycleShape';
import { selectCustomShapes } from '../../modules/cycle/cycleShapesSlice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { colors, spacing } from '../theme';
import { Touchable } from '../Touchable';
import type { ShapeChoiceProps } from './FormControl';
import { MiniWheel } from './MiniWheel';

const GONG_ONLY_CYCLE = createCycle([null, null, null, 'gong']);

type Props = ShapeChoiceProps & { onClose: () => void };

/** Lists the user's own cycle shapes. Choosing one closes it. */
export function CustomShapeSheet({ shapeId, onChange, onClose }: Props): ReactElement {
  const shapes = useAppSelector(selectCustomShapes);
  return (
    <Sheet title="My cycle shapes" onClose={onClose}>
      {shapes.length === 0 ? (
        <View style={styles.empty}>
          <MiniWheel cycle={GONG_ONLY_CYCLE} size={96} />
          <Text variant="strong">No custom cycles</Text>
          <Text variant="detail" color={colors.secondaryText} style={styles.emptyText}>
            Tap a beat on the wheel to shape your own, then press Save shape.
          </Text>
        </View>
      ) : (
        <View role="radiogroup" aria-label="My cycle shapes">
          {shapes.map(shape => (
            <Touchable
              key={shape.id}
              role="radio"
              label={shape.name}
              aria-checked={shape.id === shapeId}
              onPress={() => {
                onClose();
                onChange(shape);
              }}
              style={styles.row}
            >
              <MiniWheel cycle={shape} size={52} />
              <View style={styles.texts}>
                <Text variant="strong" numberOfLines={2}>
                  {shape.name}
                </Text>
                <Text variant="detail" color={colors.secondaryText}>
                  {shape.beats} beats
                </Text>
              </View>
              {shape.id === shapeId && <Check size={20} color={colors.accent} />}
            </Touchable>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  emptyText: { maxWidth: 280, textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
