import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { useBackButton } from '../../components/useBackButton';
import { useAppSelector } from '../../context/store';
import { ArticleList } from './ArticleList';
import { ArticleView } from './ArticleView';
import { useOpenArticle } from './useOpenArticle';

export function TheoryScreen(): ReactElement {
  const articleId = useAppSelector(state => state.theory.articleId);
  const openArticle = useOpenArticle();
  const openList = (): void => openArticle(null);
  useBackButton(openList, useIsFocused() && articleId !== null);

  return articleId === null ? (
    <Screen title="Theory">
      <ArticleList />
    </Screen>
  ) : (
    <Screen title={<BackButton destination="Theory" onPress={openList} />}>
      <ArticleView key={articleId} articleId={articleId} />
    </Screen>
  );
}
