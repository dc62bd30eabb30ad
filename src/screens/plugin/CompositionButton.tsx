import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { MiniWheel } from '../../components/wheel/MiniWheel';
import { useLayout } from '../../context/LayoutProvider';
import { usePanelSelector } from '../../context/PanelContext';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectComposition, selectIsEdited } from '../../modules/composition/compositionSlice';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { TUNING_NAMES } from '../../modules/instruments/tuning';
import { selectTuning } from '../../modules/settings/settingsSlice';

const FONT_SCALE = 1.15;
/** In a narrower panel the name needs both lines. */
const DETAILS_MIN_WIDTH = 380;

interface Props {
  /** Shows a small wheel, in a panel that has no room for the large one. */
  wheelPosition: PlaybackPosition | null;
  onPress: () => void;
}

/** Names the instance's composition, and opens the picker. */
export function CompositionButton({ wheelPosition, onPress }: Props): ReactElement {
  const name = usePanelSelector(state => selectComposition(state).name);
  const shape = usePanelSelector(selectCycleShape);
  const tuning = usePanelSelector(selectTuning);
  const isEdited = useDeferredSelector(selectIsEdited);
  const hasDetails = useLayout().width >= DETAILS_MIN_WIDTH;
  const details = wheelPosition ? [TUNING_NAMES[tuning]] : [shape.name, `${shape.beats} beats`];
  const description = (isEdited ? [...details, 'Edited'] : details).join(' · ');

  return (
    <Touchable
      label={`Composition: ${name}`}
      description={description}
      onPress={onPress}
      style={styles.button}
    >
      {wheelPosition && <MiniWheel cycle={shape} size={MIN_TOUCH_SIZE} position={wheelPosition} />}
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text
            variant="heading"
            numberOfLines={hasDetails ? 1 : 2}
            maxFontSizeMultiplier={FONT_SCALE}
            style={[styles.name, wheelPosition && styles.compactName]}
          >
            {name}
          </Text>
          <View>
            <ChevronDown size={16} color={colors.accent} />
          </View>
        </View>
        {hasDetails && (
          <Text
            variant="caption"
            color={colors.secondaryText}
            numberOfLines={1}
            maxFontSizeMultiplier={FONT_SCALE}
          >
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  compactName: { fontSize: 15, lineHeight: 19 },
});
