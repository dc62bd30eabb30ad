import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import type { LibraryRoutes } from '../../context/routes';
import { findPiece } from '../../modules/repertoire/pieces';
import { PiecePage } from './PiecePage';

type Props = NativeStackScreenProps<LibraryRoutes, 'Piece'>;

export function PieceScreen({ route, navigation }: Props): ReactElement {
  const piece = findPiece(route.params.pieceId);
  if (!piece) {
    throw new RangeError(`pieceId is not in the repertoire: ${route.params.pieceId}`);
  }
  return (
    <Screen
      title={<BackButton destination="Library" onPress={() => navigation.popTo('LibraryHome')} />}
    >
      <PiecePage key={piece.id} piece={piece} />
    </Screen>
  );
}
