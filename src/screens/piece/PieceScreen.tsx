import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { Deferred } from '../../components/Deferred';
import { PracticeSheet } from '../../components/practice/PracticeSheet';
import { Screen } from '../../components/Screen';
import type { LibraryRoutes } from '../../context/routes';
import { useAppStore } from '../../context/store';
import type { Composition } from '../../modules/composition/composition';
import { arrangePiece, parseBuka } from '../../modules/repertoire/arrangePiece';
import { findPiece } from '../../modules/repertoire/pieces';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { PiecePage } from './PiecePage';

type Props = NativeStackScreenProps<LibraryRoutes, 'Piece'>;

export function PieceScreen({ route, navigation }: Props): ReactElement {
  const { getState } = useAppStore();
  const [practiceComposition, setPracticeComposition] = useState<Composition | null>(null);
  const piece = findPiece(route.params.pieceId);
  if (!piece) {
    throw new RangeError(`pieceId is not in the repertoire: ${route.params.pieceId}`);
  }
  return (
    <Screen
      title={<BackButton destination="Library" onPress={() => navigation.popTo('LibraryHome')} />}
    >
      <Deferred>
        <PiecePage
          key={piece.id}
          piece={piece}
          onPractise={() => setPracticeComposition(arrangePiece(piece, selectTuning(getState())))}
        />
      </Deferred>
      {practiceComposition && (
        <PracticeSheet
          composition={practiceComposition}
          shape={piece.form.shape}
          buka={parseBuka(piece)}
          onClose={() => setPracticeComposition(null)}
        />
      )}
    </Screen>
  );
}
