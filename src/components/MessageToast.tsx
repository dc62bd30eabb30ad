import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessage, useShowMessage } from '../context/MessageProvider';
import { Button } from './Button';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

/** Shows the current message at the top, clear of the keypad, toolbar and keyboard. */
export function MessageToast(): ReactElement | null {
  const message = useMessage();
  const showMessage = useShowMessage();
  const insets = useSafeAreaInsets();
  if (!message) {
    return null;
  }

  const { text, action } = message;
  return (
    <View style={[styles.area, { top: insets.top + spacing.xs }]}>
      <Animated.View
        entering={FadeInUp.duration(160)}
        role="status"
        style={[styles.toast, !action && styles.passive]}
      >
        <Text variant="control" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            variant="plain"
            size="small"
            label={action.label}
            onPress={() => {
              showMessage(null);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 460,
    minHeight: 52,
    borderRadius: radii.card,
    backgroundColor: colors.selected,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
