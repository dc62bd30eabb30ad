import { memo, useId, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Construction, KeyLayout } from '../../modules/play/keyLayout';
import { GambangStand, GenderStand, SaronStand, type StandProps } from './BarStands';
import { DrumStand } from './DrumStand';
import { GongStand, KettleStand } from './GongStands';
import { LacquerFrame } from './LacquerFrame';
import { createFillGetter, materialColors, Materials } from './Materials';

const STAND_COMPONENTS: Record<Construction, ComponentType<StandProps>> = {
  saron: SaronStand,
  gender: GenderStand,
  gambang: GambangStand,
  bonang: KettleStand,
  kenong: KettleStand,
  gong: GongStand,
  kendhang: DrumStand,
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
  const StandDrawing = STAND_COMPONENTS[construction];
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      aria-hidden
      style={styles.drawing}
    >
      <Materials idPrefix={idPrefix} />
      <LacquerFrame layout={layout} getFill={getFill} />
      {stands.map((stand, index) => (
        <StandDrawing key={index} stand={stand} getFill={getFill} />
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
