import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../context/LayoutProvider';
import type { Cycle } from '../../modules/cycle/cycleShape';
import { PreviewButton } from './PreviewButton';

export const ROW_WHEEL_SIZE = 56;
const TILE_WHEEL_SIZE = 124;

/** What a card's three buttons do. */
export interface ItemActions<Item> {
  open(item: Item): void;
  showMenu(item: Item): void;
  startPreview(item: Item): void;
  stopPreview(): void;
}

interface Props<Item> {
  item: Item;
  cycle: Cycle;
  description: string;
  /** Marks the card, and says why. */
  status?: string;
  actions: ItemActions<Item>;
}

/** A composition or a shape: a row on a phone, a tile on a tablet. */
export function ItemCard<Item extends { id: string; name: string }>({
  item,
  cycle,
  description,
  status,
  actions,
}: Props<Item>): ReactElement {
  const { isLarge } = useLayout();
  return (
    <View style={[styles.card, isLarge ? styles.tile : styles.row, !!status && styles.marked]}>
      <PreviewButton
        itemId={item.id}
        name={item.name}
        cycle={cycle}
        size={isLarge ? TILE_WHEEL_SIZE : ROW_WHEEL_SIZE}
        onStart={() => actions.startPreview(item)}
        onStop={actions.stopPreview}
      />
      <Touchable
        label={`Open ${item.name}`}
        accessibilityHint={status ? `${description}. ${status}` : description}
        onPress={() => actions.open(item)}
        onLongPress={() => actions.showMenu(item)}
        style={[styles.texts, isLarge ? styles.tileTexts : styles.rowTexts]}
      >
        <Text variant={isLarge ? 'heading' : 'strong'} numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" color={colors.secondaryText}>
          {description}
        </Text>
        {status && (
          <Text variant="caption" color={colors.accent}>
            {status}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`More for ${item.name}`}
        color={colors.secondaryText}
        onPress={() => actions.showMenu(item)}
        style={isLarge && styles.tileMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 76,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  tile: { paddingTop: spacing.xl - spacing.xs },
  marked: { borderColor: colors.trim },
  texts: { gap: 2, alignSelf: 'stretch' },
  rowTexts: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  tileTexts: { flexGrow: 1, padding: spacing.lg },
  tileMenu: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
