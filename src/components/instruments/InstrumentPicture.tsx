import { useMemo, type ReactElement } from 'react';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { layOutKeys } from '../../modules/play/keyLayout';
import { InstrumentDrawing } from './InstrumentDrawing';

/** A smaller picture is laid out at this width and scaled down, so that it keeps its detail. */
const MIN_LAYOUT_WIDTH = 360;

interface Props {
  instrument: InstrumentId;
  width: number;
  height: number;
}

/** A picture of an instrument, which cannot be played. */
export function InstrumentPicture({ instrument, width, height }: Props): ReactElement {
  const scale = Math.min(1, width / MIN_LAYOUT_WIDTH);
  const layout = useMemo(
    () => layOutKeys({ instrument, tuning: 'pelog', width: width / scale, height: height / scale }),
    [instrument, width, height, scale],
  );
  return <InstrumentDrawing layout={layout} scale={scale} />;
}
