import type { ComponentType, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SourceList } from '../../components/repertoire/SourceList';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import type { ArticleId } from '../../modules/theory/article';
import { ARTICLES } from '../../modules/theory/articles';
import { ArticleCard } from './ArticleCard';
import { EnsembleIllustration } from './illustrations/EnsembleIllustration';
import { FamilyIllustration } from './illustrations/FamilyIllustration';
import { GongIllustration } from './illustrations/GongIllustration';
import { IslandsIllustration } from './illustrations/IslandsIllustration';
import { KotekanIllustration } from './illustrations/KotekanIllustration';
import { LayersIllustration } from './illustrations/LayersIllustration';
import { TuningIllustration } from './illustrations/TuningIllustration';
import { Paragraph } from './Paragraph';

const MAX_COLUMN_WIDTH = 560;

const ILLUSTRATIONS: Record<ArticleId, ComponentType<{ width: number }>> = {
  whatIsGamelan: EnsembleIllustration,
  javaAndBali: IslandsIllustration,
  tunings: TuningIllustration,
  colotomicStructure: LayersIllustration,
  kotekan: KotekanIllustration,
  instruments: FamilyIllustration,
  culture: GongIllustration,
};

export function ArticleView({ articleId }: { articleId: ArticleId }): ReactElement {
  const width = Math.min(MAX_COLUMN_WIDTH, useLayout().width - 2 * spacing.lg);
  const articleIndex = ARTICLES.findIndex(({ id }) => id === articleId);
  const { title, introduction, sections, sources } = ARTICLES[articleIndex];
  const isLast = articleIndex === ARTICLES.length - 1;
  const Illustration = ILLUSTRATIONS[articleId];

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role="article" style={[styles.article, { width }]}>
        <View style={styles.section}>
          <View>
            <Text variant="overline" color={colors.secondaryText}>
              Theory · {articleIndex + 1} of {ARTICLES.length}
            </Text>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          </View>
          <Paragraph markup={introduction} />
          <Illustration width={width} />
        </View>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text variant="heading" role="heading">
              {heading}
            </Text>
            {paragraphs.map(paragraph => (
              <Paragraph key={paragraph} markup={paragraph} />
            ))}
          </View>
        ))}
        <ArticleCard
          article={ARTICLES[isLast ? 0 : articleIndex + 1]}
          overline={isLast ? 'Start again' : 'Next'}
        />
        <SourceList sources={sources} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingBottom: spacing.xxl },
  article: { gap: spacing.xl },
  section: { gap: spacing.md },
});
