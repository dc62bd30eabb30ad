import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { InstrumentPicture } from '../../components/instruments/InstrumentPicture';
import { FigureDrawing } from '../../components/kotekan/FigureDrawing';
import { colors, radii } from '../../components/theme';
import { MiniWheel } from '../../components/wheel/MiniWheel';
import { LANCARAN } from '../../modules/cycle/forms';
import { TUNINGS } from '../../modules/instruments/tuning';
import { getDemoFigure } from '../../modules/kotekan/demo';
import type { ArticleId } from '../../modules/theory/article';
import { getKeyRange, getScaleTones } from '../../modules/theory/scaleComparison';
import { TUNING_COLORS } from './illustrations/tuningColors';

const WIDTH = 92;
const HEIGHT = 68;
const INSET = 10;

function ScalesEmblem(): ReactElement {
  const { lowestKey, highestKey } = getKeyRange();
  const semitoneWidth = (WIDTH - 2 * INSET) / (highestKey - lowestKey);
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {TUNINGS.flatMap((tuning, rowIndex) => {
        const y = (HEIGHT * (rowIndex + 1)) / 3;
        return [
          <Line
            key={tuning}
            x1={INSET}
            x2={WIDTH - INSET}
            y1={y}
            y2={y}
            stroke={colors.selected}
          />,
          ...getScaleTones(tuning).map(({ sample, semitones }) => (
            <Circle
              key={sample.id}
              cx={INSET + (semitones - lowestKey) * semitoneWidth}
              cy={y}
              r={3}
              fill={TUNING_COLORS[tuning]}
            />
          )),
        ];
      })}
    </Svg>
  );
}

function renderDrawing(articleId: ArticleId): ReactElement {
  switch (articleId) {
    case 'whatIsGamelan':
      return <InstrumentPicture instrument="saron" width={WIDTH} height={HEIGHT} />;
    case 'javaAndBali':
      return <InstrumentPicture instrument="bonangBarung" width={WIDTH} height={HEIGHT} />;
    case 'tunings':
      return <ScalesEmblem />;
    case 'colotomicStructure':
      return <MiniWheel cycle={LANCARAN} size={HEIGHT - 4} />;
    case 'kotekan':
      return (
        <FigureDrawing figure={getDemoFigure('telu')} width={WIDTH - INSET} height={HEIGHT - 20} />
      );
    case 'instruments':
      return <InstrumentPicture instrument="kendhang" width={WIDTH} height={HEIGHT} />;
    case 'culture':
      return <InstrumentPicture instrument="gongAgeng" width={WIDTH} height={HEIGHT} />;
  }
}

/** A small picture that stands for an article. */
export const ArticleEmblem = memo(function Emblem({ articleId }: { articleId: ArticleId }) {
  return (
    <View aria-hidden style={styles.emblem}>
      {renderDrawing(articleId)}
    </View>
  );
});

const styles = StyleSheet.create({
  emblem: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.cell,
    backgroundColor: colors.background,
  },
});
