import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function TheoryScreen(): ReactElement {
  return <Screen title="Theory" />;
}
