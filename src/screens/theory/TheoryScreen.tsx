import type { ReactElement } from 'react';

import { BackButton } from '../../components/BackButton';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { TabBackHandler } from '../../components/TabBackHandler';
import { useAppSelector } from '../../context/store';
import { ArticleList } from './ArticleList';
import { ArticleView } from './ArticleView';
import { useOpenArticle } from './useOpenArticle';

export function TheoryScreen(): ReactElement {
  const articleId = useAppSelector(state => state.theory.articleId);
  const openArticle = useOpenArticle();
  const openList = (): void => openArticle(null);

  return articleId === null ? (
    <Screen title="Theory">
      <Deferred key="list">
        <ArticleList />
      </Deferred>
    </Screen>
  ) : (
    <Screen title={<BackButton destination="Theory" onPress={openList} />}>
      <TabBackHandler onBack={openList} />
      <Deferred key={articleId}>
        <ArticleView articleId={articleId} />
      </Deferred>
    </Screen>
  );
}
