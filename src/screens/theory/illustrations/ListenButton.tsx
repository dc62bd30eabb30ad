import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import {
  colors,
  CONTROL_FONT_SCALE,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import type { TransportStatus } from '../../../modules/playback/playbackSlice';

interface Props {
  /** The visible text. The label becomes "Play <subject>" or "Stop <subject>". */
  subject: string;
  color: string;
  status: TransportStatus;
  onPress: () => void;
}

/** One of a row of named Play buttons. */
export function ListenButton({ subject, color, status, onPress }: Props): ReactElement {
  const isStopped = status === 'stopped';
  const StatusIcon = isStopped ? Play : Square;
  return (
    <Touchable
      label={`${isStopped ? 'Play' : 'Stop'} ${subject}`}
      onPress={onPress}
      style={[styles.button, !isStopped && { borderColor: color }]}
    >
      {status === 'loading' ? (
        <Spinner color={color} />
      ) : (
        <StatusIcon size={13} color={color} fill={color} />
      )}
      <Text
        variant="control"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.subject}
      >
        {subject}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  subject: { flexShrink: 1, fontFamily: fonts.bold },
});
