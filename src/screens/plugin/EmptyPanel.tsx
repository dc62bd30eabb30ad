import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

const NEW_INSTANCE_TEXTS = {
  title: 'A gamelan for this track',
  description: 'Start from a traditional piece, or from anything you have saved in Laras.',
};

const UNREADABLE_TEXTS = {
  title: 'This project’s gamelan can’t be opened',
  description:
    'It is damaged, or needs a newer version of Laras. It stays in the project until you choose another.',
};

interface Props {
  isUnreadable: boolean;
  onChooseComposition: () => void;
}

export function EmptyPanel({ isUnreadable, onChooseComposition }: Props): ReactElement {
  return (
    <EmptyState {...(isUnreadable ? UNREADABLE_TEXTS : NEW_INSTANCE_TEXTS)}>
      <Button
        variant="primary"
        icon={ListMusic}
        label="Choose a composition"
        onPress={onChooseComposition}
      />
    </EmptyState>
  );
}
