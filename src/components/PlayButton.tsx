import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TransportStatus } from '../modules/playback/playbackSlice';
import { IconView } from './IconView';
import { Spinner } from './Spinner';
import { colors, radii } from './theme';
import { Touchable } from './Touchable';

interface Props {
  status: TransportStatus;
  onPress: () => void;
  /** What is played. The label becomes "Play <subject>" or "Stop <subject>". */
  subject: string;
  size?: number;
  disabled?: boolean;
}

export function PlayButton({ status, onPress, subject, size = 52, disabled }: Props): ReactElement {
  return (
    <Touchable
      label={`${status === 'stopped' ? 'Play' : 'Stop'} ${subject}`}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { width: size, height: size }]}
    >
      {status === 'loading' ? (
        <Spinner color={colors.textOnAccent} />
      ) : (
        <IconView
          icon={status === 'stopped' ? Play : Square}
          size={size * 0.38}
          color={colors.textOnAccent}
          fill={colors.textOnAccent}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
