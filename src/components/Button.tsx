import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconView, type Icon } from './IconView';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: colors.textOnAccent },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  danger: { backgroundColor: colors.danger, color: colors.textOnAccent },
  plain: { backgroundColor: 'transparent', color: colors.accent },
};

interface Props extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'large';
  icon?: Icon;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'large',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor }, style]}
      {...props}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <IconView icon={icon} size={18} color={color} />
      )}
      <Text variant={size === 'large' ? 'strong' : 'control'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  large: { minHeight: 50, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, fontFamily: fonts.bold, textAlign: 'center' },
});
