import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import {
  colors,
  CONTROL_FONT_SCALE,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { settingsChanged } from '../../modules/settings/settingsSlice';

/** Points a newcomer to the keys, the wheel and a piece, until it is dismissed. */
export function FirstRunHint(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isDismissed = useAppSelector(state => state.settings.hintDismissed);
  if (isDismissed) {
    return null;
  }

  const openPiece = (): void =>
    navigation.navigate('Library', {
      screen: 'Piece',
      params: { pieceId: 'kebo-giro' },
      initial: false,
    });

  return (
    <View style={styles.hint}>
      <Text variant="caption" style={styles.text}>
        Tap the keys to play. Start the wheel, and tap a beat to reshape it.
      </Text>
      <Touchable label="Hear a piece" onPress={openPiece} style={styles.link}>
        <Text
          variant="caption"
          color={colors.accent}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={styles.linkText}
        >
          Hear a piece
        </Text>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss hint"
        color={colors.secondaryText}
        onPress={() => dispatch(settingsChanged({ hintDismissed: true }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.md },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: spacing.sm },
  linkText: { fontFamily: fonts.bold },
});
