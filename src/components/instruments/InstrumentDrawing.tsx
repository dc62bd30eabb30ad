import { memo, useId, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Construction, KeyLayout } from '../../modules/play/keyLayout';
import { GambangStand, GenderStand, SaronStand } from './BarStands';
import { DrumStand } from './DrumStand';
import { GongStand, KettleStand } from './GongStands';
import { LacquerFrame } from './LacquerFrame';
import { createFillGetter, materialColors, Materials, type Material } from './Materials';
import type { StandProps } from './stand';

const STANDS: Record<Construction, { Drawing: ComponentType<StandProps>; materials: Material[] }> =
  {
    saron: { Drawing: SaronStand, materials: ['bronze', 'sheen'] },
    gender: { Drawing: GenderStand, materials: ['bronze', 'sheen', 'bamboo'] },
    gambang: { Drawing: GambangStand, materials: ['rosewood', 'sheen'] },
    bonang: { Drawing: KettleStand, materials: ['kettle', 'polishedBoss'] },
    kenong: { Drawing: KettleStand, materials: ['kettle', 'polishedBoss'] },
    gong: {
      Drawing: GongStand,
      materials: ['forgedBronze', 'polishedBoss', 'gilt', 'bronze', 'boss'],
    },
    kendhang: { Drawing: DrumStand, materials: ['barrel', 'skin'] },
  };

interface Props {
  layout: KeyLayout;
  scale?: number;
}

/** An instrument as its player sees it, without labels. */
export const InstrumentDrawing = memo(function InstrumentDrawingView({ layout, scale = 1 }: Props) {
  const idPrefix = useId();
  const getFill = createFillGetter(idPrefix);
  const { width, height, construction, stands, keys } = layout;
  const { Drawing, materials } = STANDS[construction];
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      aria-hidden
      style={styles.drawing}
    >
      <Materials idPrefix={idPrefix} materials={materials} />
      <LacquerFrame layout={layout} getFill={getFill} />
      {stands.map((stand, index) => (
        <Drawing key={index} stand={stand} getFill={getFill} />
      ))}
      {keys
        .filter(key => !key.sample)
        .map(({ body }, index) => (
          <Rect key={index} {...body} rx={body.width / 2} fill={materialColors.silentKey} />
        ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
