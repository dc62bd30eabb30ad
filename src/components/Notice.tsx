import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MessageAction } from '../context/MessageProvider';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { IconView } from './IconView';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from './theme';

const TONES = {
  info: { icon: Info, color: colors.accent, backgroundColor: colors.accentTint },
  error: { icon: CircleAlert, color: colors.danger, backgroundColor: colors.dangerTint },
};

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  action?: MessageAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in the layout for as long as it is true. */
export function Notice({ text, tone = 'info', action, onDismiss, style }: Props): ReactElement {
  const { icon, color, backgroundColor } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }, style]}
    >
      <View>
        <IconView icon={icon} size={18} color={color} />
      </View>
      <Text variant="detail" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="plain" size="small" {...action} />}
      {onDismiss && (
        <IconButton icon={X} label="Dismiss" color={colors.secondaryText} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
  },
  text: { flex: 1, paddingHorizontal: spacing.md - 2, paddingVertical: spacing.sm },
});
