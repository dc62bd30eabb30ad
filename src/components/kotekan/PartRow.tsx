import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Step } from '../../modules/composition/track';
import { describeNote } from '../../modules/instruments/note';
import type { Part, PartLabel } from '../../modules/kotekan/pattern';
import { NoteLabel } from '../NoteLabel';
import { Text } from '../Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Touchable } from '../Touchable';
import { AXIS_WIDTH } from './graphGeometry';
import { Highlight } from './Highlight';
import { PartGlyph } from './PartGlyph';
import type { SoundingIndex } from './useSoundingIndex';

const HEADER_HEIGHT = 26;
const CELL_GAP = 4;
const GLYPH_SIZE = 14;

interface Props {
  part: Part;
  label: PartLabel;
  steps: readonly Step[];
  /** The width of the strokes, without the axis. */
  width: number;
  cellHeight: number;
  isMuted: boolean;
  soundingIndex: SoundingIndex;
  onToggleMute?: (part: Part) => void;
}

/** One part in notation, under its name. */
export function PartRow({
  part,
  label,
  steps,
  width,
  cellHeight,
  isMuted,
  soundingIndex,
  onToggleMute,
}: Props): ReactElement {
  const columnWidth = width / steps.length;
  const color = colors[part];
  const notation = steps.map(step => (step ? describeNote(step) : 'rest')).join(', ');
  const MuteIcon = isMuted ? VolumeX : Volume2;

  return (
    <View>
      <View style={styles.header}>
        <Svg width={AXIS_WIDTH} height={GLYPH_SIZE} aria-hidden>
          <PartGlyph part={part} x={GLYPH_SIZE / 2} y={GLYPH_SIZE / 2} radius={5} />
        </Svg>
        <Text
          variant="control"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={styles.name}
        >
          {label.name}
          <Text
            variant="caption"
            color={colors.secondaryText}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          >
            {` · ${isMuted ? 'muted' : label.description}`}
          </Text>
        </Text>
      </View>
      <View accessible role="img" aria-label={`${label.name}: ${notation}`} style={styles.cells}>
        {steps.map((step, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { height: cellHeight },
              step && !isMuted && { backgroundColor: color },
            ]}
          >
            {step ? (
              <NoteLabel
                note={step}
                fontSize={Math.min(20, cellHeight * 0.48)}
                color={isMuted ? colors.secondaryText : colors.textOnAccent}
              />
            ) : (
              <View style={styles.rest} />
            )}
          </View>
        ))}
        {!isMuted && (
          <Highlight
            soundingIndex={soundingIndex}
            points={steps.map(
              (step, index) => step && { x: (index + 0.5) * columnWidth, y: cellHeight / 2 },
            )}
            style={[styles.ring, { width: columnWidth + 3, height: cellHeight + CELL_GAP + 3 }]}
          />
        )}
      </View>
      {onToggleMute && (
        <Touchable
          role="switch"
          label={`Mute ${label.name}`}
          aria-checked={isMuted}
          onPress={() => onToggleMute(part)}
          style={styles.mute}
        >
          <MuteIcon size={18} color={isMuted ? colors.danger : colors.secondaryText} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: HEADER_HEIGHT },
  name: { flex: 1, marginLeft: CELL_GAP / 2, marginRight: spacing.xl },
  cells: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: CELL_GAP / 2,
    borderRadius: radii.cell,
    backgroundColor: colors.raised,
  },
  rest: { width: 3, height: 3, borderRadius: radii.round, backgroundColor: colors.secondaryText },
  ring: { borderWidth: 2, borderRadius: radii.cell + 3, borderColor: colors.text },
  mute: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
});
