import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useAppSelector } from '../../context/store';
import { ArticleList } from './ArticleList';
import { ArticleView } from './ArticleView';
import { useStopExample } from './useExample';
import { useOpenArticle } from './useOpenArticle';

/** Theory beside the tabs. Android's back button stays with the focused tab. */
export function TheorySidebar({ onCollapse }: { onCollapse: () => void }): ReactElement {
  const articleId = useAppSelector(state => state.theory.articleId);
  const openArticle = useOpenArticle();
  const stopExample = useStopExample();
  const collapseSidebar = (): void => {
    stopExample();
    onCollapse();
  };

  return (
    <>
      <View style={styles.header}>
        {articleId === null ? (
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.2}>
            Theory
          </Text>
        ) : (
          <BackButton destination="All articles" onPress={() => openArticle(null)} />
        )}
        <IconButton
          icon={PanelRightClose}
          label="Hide Theory"
          color={colors.secondaryText}
          isSlow
          onPress={collapseSidebar}
        />
      </View>
      <Deferred key={articleId}>
        {articleId === null ? <ArticleList /> : <ArticleView articleId={articleId} />}
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
