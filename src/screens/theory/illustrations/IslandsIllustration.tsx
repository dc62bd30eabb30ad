import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FigureDrawing } from '../../../components/kotekan/FigureDrawing';
import { getGraphGeometry } from '../../../components/kotekan/graphGeometry';
import { Highlight } from '../../../components/kotekan/Highlight';
import { useSoundingIndex } from '../../../components/kotekan/useSoundingIndex';
import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../components/theme';
import { MiniWheel } from '../../../components/wheel/MiniWheel';
import { LANCARAN } from '../../../modules/cycle/forms';
import { DEMO_CELL, getDemoFigure } from '../../../modules/kotekan/demo';
import type { ExampleId } from '../../../modules/theory/examples';
import { useExample, useExamplePosition } from '../useExample';
import { ListenButton } from './ListenButton';

const DRAWING_HEIGHT = 112;

type PanelProps = PropsWithChildren<{
  island: string;
  description: string;
  exampleId: ExampleId;
  color: string;
}>;

function IslandPanel({
  island,
  description,
  exampleId,
  color,
  children,
}: PanelProps): ReactElement {
  const { status, toggle } = useExample(exampleId);
  return (
    <Card style={styles.panel}>
      <View style={styles.drawing}>{children}</View>
      <Text variant="caption" color={colors.secondaryText} style={styles.description}>
        {description}
      </Text>
      <View style={styles.row}>
        <ListenButton subject={island} color={color} status={status} onPress={toggle} />
      </View>
    </Card>
  );
}

/** The telu figure, whose shape is the same on every step of the cell. */
function KotekanDrawing({ width }: { width: number }): ReactElement {
  const figure = useMemo(() => getDemoFigure('telu'), []);
  const height = DRAWING_HEIGHT - spacing.xl;
  const { strokeXs, columnWidth } = getGraphGeometry(figure, width, height);
  const points = DEMO_CELL.flatMap(() => strokeXs.map(x => ({ x, y: height / 2 })));
  const soundingIndex = useSoundingIndex(
    useExamplePosition('telu'),
    { startBeat: 0, beatCount: DEMO_CELL.length * figure.beatCount },
    points.length,
  );
  return (
    <View>
      <Highlight
        soundingIndex={soundingIndex}
        points={points}
        style={[styles.column, { width: columnWidth, height }]}
      />
      <View>
        <FigureDrawing figure={figure} width={width} height={height} />
      </View>
    </View>
  );
}

export function IslandsIllustration({ width }: { width: number }): ReactElement {
  const ensemblePosition = useExamplePosition('ensemble');
  return (
    <View style={styles.row}>
      <IslandPanel
        island="Java"
        description="Many layers inside one gong cycle"
        exampleId="ensemble"
        color={colors.accent}
      >
        <MiniWheel cycle={LANCARAN} size={DRAWING_HEIGHT} position={ensemblePosition} />
      </IslandPanel>
      <IslandPanel
        island="Bali"
        description="A Balinese pattern, on Javanese bonang"
        exampleId="telu"
        color={colors.sangsih}
      >
        <KotekanDrawing width={(width - spacing.sm) / 2 - 2 * spacing.md} />
      </IslandPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  panel: { flex: 1, gap: spacing.md },
  drawing: { height: DRAWING_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  description: { flexGrow: 1, textAlign: 'center' },
  column: { borderRadius: radii.cell, backgroundColor: colors.border },
});
