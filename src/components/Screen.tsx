import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../context/LayoutProvider';
import { Text } from './Text';
import { colors, spacing } from './theme';
import { TuningToggle } from './TuningToggle';

const NARROW_MAX_WIDTH = 350;

type Props = PropsWithChildren<{
  /** The screen's name, or a `BackButton`. */
  title: string | ReactElement;
  /** Goes between the title and the tuning toggle. */
  headerAccessory?: ReactNode;
}>;

/** A screen with the standard header. The app's frame keeps it clear of the system bars. */
export function Screen({ title, headerAccessory, children }: Props): ReactElement {
  const { width, isShort } = useLayout();
  const isCompact = isShort || width <= NARROW_MAX_WIDTH;
  return (
    <View style={styles.screen}>
      <View style={[styles.header, isShort && styles.shortHeader]}>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              variant="title"
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={isCompact && styles.compactTitle}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {headerAccessory}
        <TuningToggle />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  shortHeader: { paddingVertical: spacing.xs },
  title: { flex: 1 },
  compactTitle: { fontSize: 24 },
});
