import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import type { Article } from '../../modules/theory/article';
import { ArticleEmblem } from './ArticleEmblem';
import { useOpenArticle } from './useOpenArticle';

interface Props {
  article: Article;
  /** Goes before the title, such as "Next". */
  overline?: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens an article. */
export function ArticleCard({ article, overline, style }: Props): ReactElement {
  const openArticle = useOpenArticle();
  return (
    <Touchable
      label={`${overline ? `${overline}: ` : ''}${article.title}, ${article.summary}`}
      isSlow
      onPress={() => openArticle(article.id)}
      style={[styles.card, style]}
    >
      <View style={styles.texts}>
        {overline && (
          <Text variant="overline" color={colors.accent}>
            {overline}
          </Text>
        )}
        <Text variant="heading" style={styles.title}>
          {article.title}
        </Text>
        <Text variant="caption" color={colors.secondaryText}>
          {article.summary}
        </Text>
      </View>
      <ArticleEmblem articleId={article.id} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 18, lineHeight: 23 },
});
