import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TrackButton } from '../../components/grid/TrackButton';
import { colors, MIN_TOUCH_SIZE } from '../../components/theme';
import { TrackMixControls, type TrackMixProps } from '../../components/tracks/TrackMixControls';
import { TrackNameButton } from '../../components/tracks/TrackNameButton';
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

  return (
    <View style={styles.header}>
      <TrackNameButton
        label={`${name} options`}
        onPress={() => onOpenSheet({ kind: 'trackOptions', trackId })}
        name={name}
        instrument={instrument}
        accessory={<ChevronDown size={14} color={colors.secondaryText} />}
      />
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
});
