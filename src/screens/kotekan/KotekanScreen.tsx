import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function KotekanScreen(): ReactElement {
  return <Screen title="Kotekan" />;
}
