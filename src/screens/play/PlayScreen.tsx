import type { ReactElement } from 'react';
import { useAppSelector } from '../../context/store';
import { PracticeScreen } from '../practice/PracticeScreen';
import { FreePlay } from './FreePlay';

export function PlayScreen(): ReactElement {
  const session = useAppSelector(state => state.practice.session);
  if (!session) {
    return <FreePlay />;
  }
  // The key clears the previous part's results.
  return <PracticeScreen key={`${session.composition.id} ${session.part.id}`} session={session} />;
}
