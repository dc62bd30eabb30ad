import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PasteNotationScreen(): ReactElement {
  return <Screen title="Notation" />;
}
