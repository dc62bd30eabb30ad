import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { Text } from '../Text';
import { fonts, getInstrumentColor } from '../theme';
import { Touchable, type TouchableProps } from '../Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  name: string;
  instrument: InstrumentId;
  /** A small icon after the name. */
  accessory: ReactNode;
}

/** A track's name in its instrument's colour. It takes the free width of the track's header. */
export function TrackNameButton({ name, instrument, accessory, ...props }: Props): ReactElement {
  return (
    <Touchable {...props} style={styles.button}>
      <Text
        variant="control"
        color={getInstrumentColor(instrument)}
        maxFontSizeMultiplier={1.2}
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
      <View>{accessory}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    paddingLeft: 2,
  },
  name: { flexShrink: 1, fontFamily: fonts.bold, lineHeight: 16 },
});
