import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PieceScreen(): ReactElement {
  return <Screen title="Piece" />;
}
