import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InstrumentRow } from '../../components/instruments/InstrumentRow';
import { Sheet } from '../../components/Sheet';
import {
  INSTRUMENTS,
  MORE_INSTRUMENT_IDS,
  type InstrumentId,
} from '../../modules/instruments/instruments';

interface Props {
  selectedId: InstrumentId;
  onSelect: (instrument: InstrumentId) => void;
  onClose: () => void;
}

export function MoreInstrumentsSheet({ selectedId, onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet title="More instruments" subtitle="The rest of the same gamelan" onClose={onClose}>
      <View role="radiogroup" aria-label="More instruments">
        {MORE_INSTRUMENT_IDS.map(id => (
          <InstrumentRow
            key={id}
            instrument={id}
            name={INSTRUMENTS[id].name}
            label={INSTRUMENTS[id].name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
