import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Dices from 'lucide-react-native/icons/dices';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrackButton } from '../../components/grid/TrackButton';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { colors, fonts, getInstrumentColor, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch } from '../../context/store';
import type { Track } from '../../modules/composition/track';
import { adjustTrack, randomizeTracks } from '../../modules/editor/trackThunks';
import { isNarrowLayout } from './composeLayout';
import type { OpenSheet } from './composeSheet';

// It takes the track's fields one by one, so that entering a note does not render it.
interface Props extends Pick<Track, 'instrument' | 'subdivision' | 'volume' | 'muted' | 'solo'> {
  trackId: string;
  name: string;
  onOpenSheet: OpenSheet;
}

export const TrackHeader = memo(function Header(props: Props): ReactElement {
  const { trackId, name, instrument, subdivision, volume, muted, solo, onOpenSheet } = props;
  const dispatch = useAppDispatch();
  const pane = useLayout();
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
      <Slider
        label={`${name} volume`}
        value={volume}
        color={color}
        onChange={(next, gestureId) => dispatch(adjustTrack(trackId, { volume: next }, gestureId))}
        style={[
          styles.slider,
          isNarrowLayout(pane) && styles.narrowSlider,
          pane.isWide && styles.wideSlider,
        ]}
      />
      <TrackButton
        label={`${name} subdivision, ${subdivision}×`}
        face={`${subdivision}×`}
        onPress={() => onOpenSheet({ kind: 'subdivision', trackId })}
      />
      <TrackButton
        label={`Mute ${name}`}
        face="M"
        isOn={muted}
        onColor={colors.danger}
        onPress={() => dispatch(adjustTrack(trackId, { muted: !muted }))}
      />
      <TrackButton
        label={`Solo ${name}`}
        face="S"
        isOn={solo}
        onPress={() => dispatch(adjustTrack(trackId, { solo: !solo }))}
      />
      <TrackButton
        label={`Randomize ${name}`}
        face={Dices}
        onPress={() => dispatch(randomizeTracks(Math.random, trackId))}
      />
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
  slider: { width: 62, marginRight: 2 },
  narrowSlider: { width: 52 },
  wideSlider: { width: 140, marginRight: spacing.sm },
});
