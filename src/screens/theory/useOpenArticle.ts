import { useAppDispatch } from '../../context/store';
import type { ArticleId } from '../../modules/theory/article';
import { articleOpened } from '../../modules/theory/theorySlice';
import { useStopExample } from './useExample';

/** Returns a function that opens an article, or the list for null. */
export function useOpenArticle(): (articleId: ArticleId | null) => void {
  const dispatch = useAppDispatch();
  const stopExample = useStopExample();
  return articleId => {
    stopExample();
    dispatch(articleOpened(articleId));
  };
}
