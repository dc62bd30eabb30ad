import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ComposeScreen(): ReactElement {
  return <Screen title="Compose" />;
}
