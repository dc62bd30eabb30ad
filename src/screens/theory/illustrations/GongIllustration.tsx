import type { ReactElement } from 'react';

import { InstrumentCard } from './InstrumentCard';
import { ListenRow } from './ListenRow';

export function GongIllustration({ width }: { width: number }): ReactElement {
  return (
    <InstrumentCard instrument="gongAgeng" width={width}>
      <ListenRow
        exampleId="gongAgeng"
        title="Gong ageng"
        description="The great gong. Headphones bring out its depth."
      />
    </InstrumentCard>
  );
}
