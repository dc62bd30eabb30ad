import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { spacing } from '../theme';
import { LibraryContext, type LibraryContextValue } from './LibraryContext';
import { useAutosave } from './useAutosave';
import { usePrompts } from './usePrompts';

const AUTOSAVE_FAILURE_TEXT = 'Your latest changes could not be stored.';

interface Failure {
  readonly text: string;
  readonly retry: () => void;
  readonly dismiss?: () => void;
}

/** Puts the notice above `children`, which then need no inset for the status bar. */
function FailureFrame({
  failure,
  children,
}: PropsWithChildren<{ failure: Failure | null }>): ReactElement {
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (failure ? { ...insets, top: 0 } : insets),
    [failure, insets],
  );
  return (
    <>
      {failure && (
        <Notice
          tone="error"
          text={`${failure.text} Free up some space, then retry.`}
          action={{ label: 'Retry', onPress: failure.retry }}
          onDismiss={failure.dismiss}
          style={{
            marginTop: insets.top + spacing.sm,
            marginLeft: insets.left + spacing.sm,
            marginRight: insets.right + spacing.sm,
          }}
        />
      )}
      <SafeAreaInsetsContext.Provider value={contentInsets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </>
  );
}

/** Loads the stored data before `children` show, autosaves, and hosts the library's prompts. */
export function LibraryProvider({ children }: PropsWithChildren): ReactElement {
  const { autosave, hasFailed } = useAutosave();
  const [prompts, promptSheet] = usePrompts();
  const [writeFailure, setWriteFailure] = useState<Failure | null>(null);

  const context = useMemo((): LibraryContextValue => {
    const dismissFailure = (): void => setWriteFailure(null);
    const attemptWrite: LibraryContextValue['attemptWrite'] = async (text, write) => {
      dismissFailure();
      try {
        await write();
        return true;
      } catch {
        setWriteFailure({ text, retry: () => attemptWrite(text, write), dismiss: dismissFailure });
        return false;
      }
    };
    return { ...prompts, attemptWrite, dismissFailure };
  }, [prompts]);

  if (!autosave) {
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  }
  const autosaveFailure = { text: AUTOSAVE_FAILURE_TEXT, retry: () => autosave.flush() };
  return (
    <LibraryContext value={context}>
      <FailureFrame failure={writeFailure ?? (hasFailed ? autosaveFailure : null)}>
        {children}
      </FailureFrame>
      {promptSheet}
    </LibraryContext>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
