import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LayoutProvider } from '../context/LayoutProvider';
import { OverlayHost } from './OverlayHost';
import { colors } from './theme';

/** Paints the background, provides the root view's size, and hosts sheets and messages. */
export function RootLayout({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.root}>
      <LayoutProvider
        width={width - insets.left - insets.right}
        height={height - insets.top - insets.bottom}
      >
        <OverlayHost>{children}</OverlayHost>
      </LayoutProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
