import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { getFontScalingProps } from './fontScaling';
import { colors, textStyles } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export function Text({
  variant = 'body',
  color = colors.text,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      {...getFontScalingProps()}
      {...props}
      style={[textStyles[variant], { color }, style]}
    />
  );
}
