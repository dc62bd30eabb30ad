import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { spacing } from '../../components/theme';
import type { TransportControls } from '../../context/useTransport';

/** Play and Stop beside a sheet's action, since the sheet covers the toolbar. */
export function TransportFooter({
  transport,
  children,
}: PropsWithChildren<{ transport: TransportControls }>): ReactElement {
  return (
    <View style={styles.footer}>
      <PlayButton
        subject="composition"
        status={transport.status}
        size={50}
        onPress={transport.toggle}
      />
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  action: { flex: 1 },
});
