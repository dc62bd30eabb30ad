import type { NavigatorScreenParams } from '@react-navigation/native';

export type LibraryRoutes = {
  LibraryHome: undefined;
  Piece: { pieceId: string };
  PasteNotation: undefined;
};

export type TabRoutes = {
  Play: undefined;
  Kotekan: undefined;
  Compose: undefined;
  Theory: undefined;
  Library: NavigatorScreenParams<LibraryRoutes> | undefined;
};

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends TabRoutes {}
  }
}
