import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { ARTICLES } from '../../modules/theory/articles';
import { ArticleCard } from './ArticleCard';

export function ArticleList(): ReactElement {
  const { isWide } = useLayout();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="detail" color={colors.secondaryText}>
        Seven short articles, made to be heard as well as read.
      </Text>
      <View style={styles.cards}>
        {ARTICLES.map(article => (
          <ArticleCard
            key={article.id}
            article={article}
            style={isWide ? styles.halfCard : styles.fullCard}
          />
        ))}
      </View>
      <View>
        <SectionHeader title="The recordings" />
        <Text variant="caption" color={colors.secondaryText}>
          The Javanese gamelan of Casa da Música, Porto, recorded by Pedro Augusto and Rui Penha. ©
          2014 Digitópia, Casa da Música, under the Artistic License 2.0. Our copies are modified:
          mono, filtered, trimmed and evened in loudness, with the great gong brightened for small
          speakers. No pitch is changed.
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullCard: { width: '100%' },
  halfCard: { flexGrow: 1, flexBasis: '40%' },
});
