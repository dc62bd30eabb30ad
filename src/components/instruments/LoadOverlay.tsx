import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { colors, CONTROL_FONT_SCALE, radii, spacing } from '../theme';

/** Most loads finish within this delay and show nothing. */
const SHOW_DELAY_MS = 300;

/** Lets touches through, because a key that is struck while loading sounds once it has loaded. */
export function LoadingOverlay({ name }: { name: string }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) {
    return null;
  }

  return (
    <View style={styles.loading}>
      <View style={styles.badge}>
        <Spinner />
        <Text variant="control" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
          Loading the {name.toLowerCase()}
        </Text>
      </View>
    </View>
  );
}

export function LoadFailureOverlay(props: { name: string; onRetry: () => void }): ReactElement {
  return (
    <View role="alert" style={styles.failure}>
      <Text variant="strong" maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.failureText}>
        The {props.name.toLowerCase()} could not be loaded
      </Text>
      <Button label="Try again" variant="primary" size="small" onPress={props.onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.md,
    pointerEvents: 'none',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  failure: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: 'rgba(19, 16, 13, 0.86)',
  },
  failureText: { textAlign: 'center' },
});
