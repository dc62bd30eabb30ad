import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function LibraryScreen(): ReactElement {
  return <Screen title="Library" />;
}
