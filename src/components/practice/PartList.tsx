import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Part } from '../../modules/practice/parts';
import { InstrumentRow } from '../instruments/InstrumentRow';
import { SectionHeader } from '../SectionHeader';

interface Props {
  title: string;
  parts: readonly Part[];
  onSelect: (part: Part) => void;
}

export function PartList({ title, parts, onSelect }: Props): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      {parts.map(part => (
        <InstrumentRow
          isSlow
          key={part.id}
          instrument={part.instrument}
          name={part.name}
          label={`Practise ${part.name}`}
          onPress={() => onSelect(part)}
        />
      ))}
    </View>
  );
}
