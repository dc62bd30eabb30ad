import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../context/useRequiredContext';
import { MessageToast } from './MessageToast';

interface SheetStack {
  readonly sheetIds: readonly string[];
  readonly setSheetIds: Dispatch<SetStateAction<readonly string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/** Registers the calling sheet, and returns whether another sheet covers it. */
export function useIsSheetCovered(): boolean {
  const id = useId();
  const { sheetIds, setSheetIds } = useRequiredContext(SheetStackContext, 'OverlayHost');
  useEffect(() => {
    setSheetIds(ids => [...ids, id]);
    return () => setSheetIds(ids => ids.filter(other => other !== id));
  }, [id, setSheetIds]);
  return sheetIds.slice(0, -1).includes(id);
}

/**
 * Draws sheets and messages above `children`. They are ordinary views, not native modals, so that
 * they can stack, follow each other at once, and work inside the plug-in's panel.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={stack}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
      <MessageToast />
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
