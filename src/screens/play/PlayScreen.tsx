import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PlayScreen(): ReactElement {
  return <Screen title="Play" />;
}
