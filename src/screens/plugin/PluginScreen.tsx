import { startTransition, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePanelSelector } from '../../context/PanelContext';
import { CompositionSheet } from './CompositionSheet';
import { EmptyPanel } from './EmptyPanel';
import { PanelWorkspace } from './PanelWorkspace';

export function PluginScreen(): ReactElement {
  const content = usePanelSelector(state => state.plugin.content);
  const [isChoosing, setIsChoosing] = useState(false);
  const openSheet = useCallback(() => startTransition(() => setIsChoosing(true)), []);

  return (
    <SafeAreaView style={styles.screen}>
      {content === 'composition' ? (
        <PanelWorkspace onChooseComposition={openSheet} />
      ) : (
        <EmptyPanel isUnreadable={content === 'unreadable'} onChooseComposition={openSheet} />
      )}
      {isChoosing && <CompositionSheet onClose={() => setIsChoosing(false)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
