import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import type { Cycle } from '../../modules/cycle/cycleShape';
import { PreviewButton } from './PreviewButton';
import { useLibraryGrid } from './useLibraryGrid';

export const ROW_WHEEL_SIZE = 56;
const TILE_WHEEL_SIZE = 108;

/** What a card's three buttons do. */
export interface ItemActions<Item> {
  open(item: Item): void | Promise<void>;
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
  const { hasTiles } = useLibraryGrid();
  return (
    <View style={[styles.card, hasTiles ? styles.tile : styles.row, !!status && styles.marked]}>
      <PreviewButton
        itemId={item.id}
        name={item.name}
        cycle={cycle}
        size={hasTiles ? TILE_WHEEL_SIZE : ROW_WHEEL_SIZE}
        onStart={() => actions.startPreview(item)}
        onStop={actions.stopPreview}
      />
      <Touchable
        label={[`Open ${item.name}`, description, status].filter(Boolean).join(', ')}
        isSlow
        onPress={() => actions.open(item)}
        onLongPress={() => actions.showMenu(item)}
        style={[styles.texts, hasTiles ? styles.tileTexts : styles.rowTexts]}
      >
        <Text variant="strong" numberOfLines={3}>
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
        style={hasTiles && styles.tileMenu}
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
  tileTexts: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md },
  tileMenu: { position: 'absolute', top: 0, right: 0 },
});
