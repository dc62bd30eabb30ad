import type { ReactElement } from 'react';

import { useAppSelector } from '../../../context/store';
import { describePieceTuning } from '../../../modules/repertoire/describePiece';
import { selectTuning } from '../../../modules/settings/settingsSlice';
import { ENSEMBLE_PIECES } from '../../../modules/theory/examples';
import { InstrumentCard } from './InstrumentCard';
import { ListenRow } from './ListenRow';

export function EnsembleIllustration({ width }: { width: number }): ReactElement {
  const piece = ENSEMBLE_PIECES[useAppSelector(selectTuning)];
  return (
    <InstrumentCard instrument="saron" width={width}>
      <ListenRow
        exampleId="ensemble"
        title="The whole ensemble"
        description={`${piece.name} · ${describePieceTuning(piece)}`}
      />
    </InstrumentCard>
  );
}
