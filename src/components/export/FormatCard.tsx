import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormatDescription } from '../../modules/export/describeExport';
import type { ExportFormat } from '../../modules/export/exportFiles';
import { Text } from '../Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Touchable } from '../Touchable';
import type { ExportState } from './useExport';

const FORMATS = {
  audio: { title: 'Audio', FormatIcon: AudioWaveform },
  stems: { title: 'Stems', FormatIcon: Layers },
  midi: { title: 'MIDI', FormatIcon: KeyboardMusic },
};

interface Props {
  format: ExportFormat;
  description: FormatDescription;
  /** null unless the latest export is of this format. */
  state: ExportState | null;
  disabled: boolean;
  onPress: () => void;
}

function StatusMark({ state }: Pick<Props, 'state'>): ReactElement {
  switch (state?.status) {
    case 'running':
      return (
        <Text variant="strong" color={colors.accent} style={styles.percent}>
          {state.percent}%
        </Text>
      );
    case 'ready':
      return <Check size={20} color={colors.accent} />;
    default:
      return <ChevronRight size={20} color={colors.secondaryText} />;
  }
}

function CardRow({ format, description, state }: Props): ReactElement {
  const { title, FormatIcon } = FORMATS[format];
  return (
    <View style={styles.row}>
      <View style={styles.badge}>
        <FormatIcon size={22} color={colors.accent} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="strong">{title}</Text>
          {description.size !== null && (
            <Text variant="caption" color={colors.secondaryText}>
              {description.size}
            </Text>
          )}
        </View>
        <Text variant="detail" color={colors.secondaryText}>
          {description.contents}
        </Text>
      </View>
      <StatusMark state={state} />
    </View>
  );
}

/** A button that exports one format, and becomes its progress bar meanwhile. */
export function FormatCard(props: Props): ReactElement {
  const { format, description, state, disabled, onPress } = props;
  const { title } = FORMATS[format];

  if (state?.status === 'running') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Exporting ${title}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={state.percent}
        style={[styles.card, styles.active]}
      >
        <CardRow {...props} />
        <View style={styles.progressTrack}>
          <View style={[styles.progressFill, { width: `${state.percent}%` }]} />
        </View>
      </View>
    );
  }
  return (
    <Touchable
      label={[title, description.size, description.contents].filter(Boolean).join(', ')}
      disabled={disabled}
      isSlow
      onPress={onPress}
      style={[styles.card, state && (state.status === 'failed' ? styles.failed : styles.active)]}
    >
      <CardRow {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  active: { borderColor: colors.accent },
  failed: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // Wide enough for "100%", so that the description does not rewrap as the number grows.
  percent: { minWidth: MIN_TOUCH_SIZE, textAlign: 'right', fontVariant: ['tabular-nums'] },
  progressTrack: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  progressFill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
});
