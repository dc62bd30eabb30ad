import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Save from 'lucide-react-native/icons/save';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useLibraryActions } from '../../components/library/useLibraryActions';
import { Text } from '../../components/Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { selectComposition, selectIsEdited } from '../../modules/composition/compositionSlice';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import type { OpenSheet } from './composeSheet';
import { useNeedsShortLabels } from './useNeedsShortLabels';

const DETAIL_PROPS = {
  variant: 'caption',
  color: colors.secondaryText,
  numberOfLines: 1,
  maxFontSizeMultiplier: CONTROL_FONT_SCALE,
} as const;

interface Props {
  onOpenSheet: OpenSheet;
}

function CompositionTitle({ onOpenSheet }: Props): ReactElement {
  const name = useAppSelector(state => selectComposition(state).name);
  const shape = useAppSelector(selectCycleShape);
  const isEdited = useDeferredSelector(selectIsEdited);
  const cycleText = useNeedsShortLabels() ? shape.name : `${shape.name} · ${shape.beats} beats`;

  return (
    <Touchable
      label={`${name}, ${cycleText}${isEdited ? ' · Edited' : ''}`}
      accessibilityHint="Changes the cycle"
      onPress={() => onOpenSheet({ kind: 'cycle' })}
      style={styles.texts}
    >
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        {name}
      </Text>
      <View style={styles.details}>
        <Text {...DETAIL_PROPS} style={styles.cycle}>
          {cycleText}
        </Text>
        <Text {...DETAIL_PROPS} style={styles.edited}>
          {isEdited && '\u00A0· Edited'}
        </Text>
      </View>
    </Touchable>
  );
}

/** The composition's name and form, with Save, Export and the menu. */
export const CompositionSummary = memo(function Summary({ onOpenSheet }: Props): ReactElement {
  const { saveOpenComposition } = useLibraryActions();
  const hasShortLabels = useNeedsShortLabels();

  return (
    <View style={styles.summary}>
      <CompositionTitle onOpenSheet={onOpenSheet} />
      {hasShortLabels ? (
        <IconButton
          isSlow
          isFilled
          icon={Save}
          label="Save"
          onPress={() => saveOpenComposition()}
        />
      ) : (
        <Button
          isSlow
          size="small"
          label="Save"
          onPress={() => saveOpenComposition()}
          style={styles.save}
        />
      )}
      <IconButton
        isFilled
        icon={Share}
        label="Export"
        onPress={() => onOpenSheet({ kind: 'export' })}
      />
      <IconButton
        icon={EllipsisVertical}
        label="Composition actions"
        color={colors.secondaryText}
        onPress={() => onOpenSheet({ kind: 'compositionMenu' })}
        style={styles.menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  texts: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  details: { flexDirection: 'row' },
  cycle: { flexShrink: 1 },
  edited: { flexShrink: 0 },
  save: { paddingHorizontal: spacing.md + 1 },
  // The icon is narrow, so its touch target overlaps the screen's margin.
  menu: { width: 36, marginLeft: -6, marginRight: -spacing.sm },
});
