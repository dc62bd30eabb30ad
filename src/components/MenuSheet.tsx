import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './IconView';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { colors, fonts, spacing } from './theme';
import { Touchable } from './Touchable';

export interface MenuItem {
  readonly label: string;
  readonly description?: string;
  readonly icon: Icon;
  readonly onPress: () => void;
  readonly isDestructive?: boolean;
  readonly disabled?: boolean;
}

export function MenuRow({ item }: { item: MenuItem }): ReactElement {
  const { label, description, icon: ItemIcon, onPress, isDestructive, disabled } = item;
  return (
    <Touchable
      label={label}
      description={description}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      <ItemIcon size={20} color={isDestructive ? colors.danger : colors.accent} />
      <View style={styles.texts}>
        <Text color={isDestructive ? colors.danger : colors.text} style={styles.label}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color={colors.secondaryText}>
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  /** Also called just before a pressed item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ items, ...sheetProps }: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map(item => {
          const onPress = (): void => {
            sheetProps.onClose();
            item.onPress();
          };
          return <MenuRow key={item.label} item={{ ...item, onPress }} />;
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 50,
    paddingVertical: spacing.sm - 2,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
  label: { fontFamily: fonts.semiBold },
});
