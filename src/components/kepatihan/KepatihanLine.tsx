import { memo } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { STROKES } from '../../modules/cycle/cycleShape';
import { colors, fonts, strokeColors } from '../theme';
import { engraveLine } from './engraveLine';
import { getLineWidth, type Metrics } from './metrics';
import type { Phrase } from './phrase';

/** From the centre of a digit to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.37;

interface Props {
  phrase: Phrase;
  metrics: Metrics;
}

/** One line of cipher notation. It is a static drawing: move or light it from outside. */
export const KepatihanLine = memo(function Line({ phrase, metrics }: Props) {
  const { symbols, restPath, octaveDotPath, beamPath, markPaths } = engraveLine(phrase, metrics);
  const { fontSize, noteY, height } = metrics;
  return (
    <Svg width={getLineWidth(phrase, metrics)} height={height}>
      <G fill="none" strokeWidth={fontSize * 0.1} strokeLinecap="round">
        {STROKES.map(stroke => (
          <Path key={stroke} d={markPaths[stroke]} stroke={strokeColors[stroke]} />
        ))}
        <Path d={beamPath} stroke={colors.secondaryText} strokeWidth={1} />
      </G>
      <Path d={restPath} fill={colors.secondaryText} />
      <Path d={octaveDotPath} fill={colors.text} />
      {symbols.map(({ x, text }) => (
        <SvgText
          key={x}
          x={x}
          y={noteY + fontSize * BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={fontSize}
          fill={colors.text}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});
