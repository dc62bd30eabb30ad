import Maximize from 'lucide-react-native/icons/maximize-2';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient } from 'react-native-svg';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { clamp } from '../../utils/math';
import { renderGradientStops } from '../renderGradientStops';
import { colors, gradients } from '../theme';
import { Touchable } from '../Touchable';
import { BeatCountReadout, LiveBeatReadout } from './BeatReadout';
import type { WheelGeometry } from './wheelGeometry';

const MIN_ICON_RADIUS = 38;

function HubDisc({ radius }: { radius: number }): ReactElement {
  const id = useId();
  return (
    <Svg width={2 * radius} height={2 * radius} aria-hidden style={styles.disc}>
      <Defs>
        <RadialGradient id={id} cx="38%" cy="30%" r="75%">
          {renderGradientStops(gradients.darkGong)}
        </RadialGradient>
      </Defs>
      <Circle
        cx={radius}
        cy={radius}
        r={radius - 0.5}
        fill={`url(#${id})`}
        stroke={colors.trim}
        strokeOpacity={0.4}
      />
    </Svg>
  );
}

interface Props {
  geometry: WheelGeometry;
  position?: PlaybackPosition;
  onPress?: () => void;
}

/** The centre of the wheel: the sounding beat, or the beat count while stopped. */
export function WheelHub({ geometry, position, onPress }: Props): ReactElement {
  const radius = geometry.hubRadius;
  const offset = geometry.size / 2 - radius;
  const frame = { left: offset, top: offset, width: 2 * radius, height: 2 * radius };

  // The readout lies over the button, not in it, so that the button's label stays constant.
  return (
    <View style={[styles.hub, frame]}>
      {onPress ? (
        <Touchable
          label={`Edit cycle, ${geometry.beatCount} beats`}
          onPress={onPress}
          style={[styles.button, { borderRadius: radius }]}
        >
          <HubDisc radius={radius} />
          {radius >= MIN_ICON_RADIUS && (
            <View style={[styles.icon, { bottom: radius * 0.17 }]}>
              <Maximize size={clamp(radius * 0.22, 10, 16)} color={colors.accent} />
            </View>
          )}
        </Touchable>
      ) : (
        <HubDisc radius={radius} />
      )}
      <View aria-hidden={onPress !== undefined} style={styles.readout}>
        {position ? (
          <LiveBeatReadout geometry={geometry} position={position} />
        ) : (
          <BeatCountReadout geometry={geometry} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hub: { position: 'absolute', pointerEvents: 'box-none' },
  disc: { pointerEvents: 'none' },
  button: { alignItems: 'center' },
  icon: { position: 'absolute' },
  readout: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    pointerEvents: 'none',
  },
});
