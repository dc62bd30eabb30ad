import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InstrumentView } from '../../../components/instruments/InstrumentView';
import { colors, radii, spacing } from '../../../components/theme';
import type { InstrumentId } from '../../../modules/instruments/instruments';

const INSTRUMENT_HEIGHT = 208;

type Props = PropsWithChildren<{ instrument: InstrumentId; width: number }>;

/** A playable instrument, with `children` as its caption. */
export function InstrumentCard({ instrument, width, children }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <InstrumentView
        key={instrument}
        instrument={instrument}
        width={width}
        height={INSTRUMENT_HEIGHT}
      />
      <View style={styles.caption}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  caption: { padding: spacing.md },
});
