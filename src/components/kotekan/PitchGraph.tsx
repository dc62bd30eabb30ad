import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneIndexes, type Figure } from '../../modules/kotekan/figures';
import { PARTS, type Part } from '../../modules/kotekan/pattern';
import { NoteLabel } from '../NoteLabel';
import { Text } from '../Text';
import { colors, radii } from '../theme';
import { FigureDrawing } from './FigureDrawing';
import { AXIS_WIDTH, getGraphGeometry } from './graphGeometry';
import { Highlight } from './Highlight';
import type { SoundingIndex } from './useSoundingIndex';

const TONE_FONT_SIZE = 12;

interface Props {
  figure: Figure;
  /** The width of the strokes, without the axis. */
  width: number;
  height: number;
  mutedParts: readonly Part[];
  soundingIndex: SoundingIndex;
}

export function PitchGraph({
  figure,
  width,
  height,
  mutedParts,
  soundingIndex,
}: Props): ReactElement {
  const { columnWidth, noteRadius, strokeXs, toneYs } = getGraphGeometry(figure, width, height);
  if (figure.tones.length === 0) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.silence]}>
        <Text variant="detail" color={colors.secondaryText}>
          Nothing sounds here. Tap a step to give it a note.
        </Text>
      </View>
    );
  }

  const haloSize = noteRadius * 3.3;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {figure.tones.map((tone, index) => (
        <View key={index} style={[styles.tone, { top: toneYs[index] - TONE_FONT_SIZE * 0.6 }]}>
          <NoteLabel note={tone} fontSize={TONE_FONT_SIZE} color={colors.secondaryText} />
        </View>
      ))}
      <View style={styles.plot}>
        <Highlight
          soundingIndex={soundingIndex}
          points={strokeXs.map(x => ({ x, y: height / 2 }))}
          style={[styles.column, { width: columnWidth - 4, height }]}
        />
        {PARTS.filter(part => !mutedParts.includes(part)).map(part => (
          <Highlight
            key={part}
            testID="note-highlight"
            soundingIndex={soundingIndex}
            points={getToneIndexes(figure, part).map((toneIndex, strokeIndex) =>
              toneIndex === null ? null : { x: strokeXs[strokeIndex], y: toneYs[toneIndex] },
            )}
            style={[styles.halo, styles[part], { width: haloSize, height: haloSize }]}
          />
        ))}
        <View>
          <FigureDrawing figure={figure} width={width} height={height} mutedParts={mutedParts} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  silence: { alignItems: 'center', justifyContent: 'center' },
  tone: { position: 'absolute', left: 0, width: AXIS_WIDTH - 8 },
  plot: { marginLeft: AXIS_WIDTH },
  column: { borderRadius: radii.cell, backgroundColor: colors.raised },
  halo: { opacity: 0.36 },
  polos: { borderRadius: radii.round, backgroundColor: colors.polos },
  sangsih: {
    borderRadius: 5,
    backgroundColor: colors.sangsih,
    transform: [{ rotate: '45deg' }, { scale: 0.88 }],
  },
});
