import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrackButton } from '../../components/grid/TrackButton';
import { Text } from '../../components/Text';
import { colors, fonts, getInstrumentColor, MIN_TOUCH_SIZE } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { TrackMixControls, type TrackMixProps } from '../../components/tracks/TrackMixControls';
import type { Subdivision } from '../../modules/composition/track';
import type { OpenSheet } from './composeSheet';

// It takes the track's fields one by one, so that entering a note does not render it.
interface Props extends TrackMixProps {
  subdivision: Subdivision;
  onOpenSheet: OpenSheet;
}

export const TrackHeader = memo(function Header(props: Props): ReactElement {
  const { subdivision, onOpenSheet, ...mixProps } = props;
  const { trackId, name, instrument } = mixProps;
  const color = getInstrumentColor(instrument);

  return (
    <View style={styles.header}>
      <Touchable
        label={`${name} options`}
        onPress={() => onOpenSheet({ kind: 'trackOptions', trackId })}
        style={styles.nameButton}
      >
        <Text
          variant="control"
          color={color}
          maxFontSizeMultiplier={1.2}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        <View>
          <ChevronDown size={14} color={colors.secondaryText} />
        </View>
      </Touchable>
      <TrackMixControls {...mixProps}>
        <TrackButton
          label={`${name} subdivision, ${subdivision}×`}
          face={`${subdivision}×`}
          onPress={() => onOpenSheet({ kind: 'subdivision', trackId })}
        />
      </TrackMixControls>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE },
  nameButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    paddingLeft: 2,
  },
  name: { flexShrink: 1, fontFamily: fonts.bold, lineHeight: 16 },
});
