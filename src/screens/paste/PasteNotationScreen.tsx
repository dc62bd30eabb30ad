import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { useLibraryActions } from '../../components/library/useLibraryActions';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import type { LibraryRoutes, TabRoutes } from '../../context/routes';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { openRecord } from '../../modules/library/compositionActions';
import type { CompositionWithShape } from '../../modules/library/schemas';
import { pastedTextChanged } from '../../modules/notation/notationSlice';
import { AsideList } from './AsideList';
import { MelodyCard } from './MelodyCard';
import { NotationInput } from './NotationInput';
import { PreviewActions } from './PreviewActions';
import { ReadingChoices } from './ReadingChoices';
import { TypingGuide } from './TypingGuide';
import { useNotationPreview } from './useNotationPreview';

const SOURCE_ID = 'pastedNotation';
const MAX_SHOWN_PROBLEM_COUNT = 3;

export function PasteNotationScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<LibraryRoutes & TabRoutes>>();
  const dispatch = useAppDispatch();
  const { confirmReplace } = useLibraryActions();
  const { isWide } = useLayout();
  const text = useAppSelector(state => state.notation.pastedText);
  const preview = useNotationPreview(text);
  const { isEmpty, reading, record } = preview;

  const changeText = (nextText: string): void => {
    dispatch(pastedTextChanged(nextText));
    if (nextText === '') {
      preview.resetChoices();
    }
  };
  const openInCompose = async (confirmedRecord: CompositionWithShape): Promise<void> => {
    if (await confirmReplace()) {
      dispatch(openRecord(confirmedRecord, true));
      dispatch(pastedTextChanged(''));
      navigation.popTo('LibraryHome');
      navigation.navigate('Compose');
    }
  };

  const asideList = !isEmpty && reading.asides.length > 0 && <AsideList asides={reading.asides} />;
  return (
    <Screen
      title={<BackButton destination="Library" onPress={() => navigation.popTo('LibraryHome')} />}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.columns]}
      >
        <View style={[styles.column, isWide && styles.wideColumn]}>
          <NotationInput text={text} onChange={changeText} />
          {!isEmpty &&
            reading.problems
              .slice(0, MAX_SHOWN_PROBLEM_COUNT)
              .map(problem => <Notice key={problem} tone="error" text={problem} />)}
          {reading.doubts.map(doubt => (
            <Notice key={doubt} text={doubt} />
          ))}
          {isWide && asideList}
        </View>
        <View style={[styles.column, isWide && styles.wideColumn]}>
          {isEmpty ? <TypingGuide /> : <ReadingChoices preview={preview} />}
          {record && <MelodyCard record={record} sourceId={SOURCE_ID} />}
          {!isWide && asideList}
        </View>
      </ScrollView>
      {record && (
        <PreviewActions record={record} sourceId={SOURCE_ID} onOpen={() => openInCompose(record)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
});
