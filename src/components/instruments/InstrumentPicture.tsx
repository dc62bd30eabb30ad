import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { layOutKeys } from '../../modules/play/keyLayout';
import { Deferred } from '../Deferred';
import { radii } from '../theme';
import { InstrumentDrawing } from './InstrumentDrawing';
import { materialColors } from './Materials';

/** A smaller picture is laid out at this width and scaled down, so that it keeps its detail. */
const MIN_LAYOUT_WIDTH = 360;

interface Props {
  instrument: InstrumentId;
  width: number;
  height: number;
}

function getScale(width: number): number {
  return Math.min(1, width / MIN_LAYOUT_WIDTH);
}

function ScaledDrawing({ instrument, width, height }: Props): ReactElement {
  const scale = getScale(width);
  const layout = useMemo(
    () => layOutKeys({ instrument, tuning: 'pelog', width: width / scale, height: height / scale }),
    [instrument, width, height, scale],
  );
  return <InstrumentDrawing layout={layout} scale={scale} />;
}

/** A picture of an instrument, which cannot be played. A list shows before its pictures do. */
export function InstrumentPicture(props: Props): ReactElement {
  const { width, height } = props;
  const borderRadius = radii.card * getScale(width);
  return (
    <Deferred fallback={<View style={[styles.emptyCase, { width, height, borderRadius }]} />}>
      <ScaledDrawing {...props} />
    </Deferred>
  );
}

const styles = StyleSheet.create({ emptyCase: { backgroundColor: materialColors.rail } });
