import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconView, type Icon } from '../IconView';
import { Text } from '../Text';
import { colors, CONTROL_FONT_SCALE, fonts, MIN_TOUCH_SIZE, radii } from '../theme';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  /** One or two characters, or an icon. */
  face: string | Icon;
  onPress: () => void;
  /** Makes the button a switch. */
  isOn?: boolean;
  onColor?: string;
}

/** A small square button in a track's header: subdivision, mute, solo or dice. */
export function TrackButton({
  label,
  face,
  onPress,
  isOn,
  onColor = colors.accent,
}: Props): ReactElement {
  const color = isOn ? colors.textOnAccent : colors.secondaryText;
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, isOn && { backgroundColor: onColor }]}>
        {typeof face === 'string' ? (
          <Text
            variant="caption"
            color={color}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            style={styles.text}
          >
            {face}
          </Text>
        ) : (
          <IconView icon={face} size={17} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 37, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  face: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    backgroundColor: colors.raised,
  },
  text: { fontFamily: fonts.bold },
});
