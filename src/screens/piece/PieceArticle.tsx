import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SourceList } from '../../components/repertoire/SourceList';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { describeArrangement } from '../../modules/repertoire/describePiece';
import type { Piece } from '../../modules/repertoire/piece';

export const PieceArticle = memo(function Article({ piece }: { piece: Piece }) {
  const sections = [
    { title: 'About the piece', paragraphs: piece.context },
    { title: 'This version', paragraphs: [piece.editorialNote, describeArrangement(piece)] },
  ];
  return (
    <View style={styles.article}>
      {sections.map(({ title, paragraphs }) => (
        <View key={title} style={styles.section}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      ))}
      <SourceList sources={piece.sources} />
    </View>
  );
});

const styles = StyleSheet.create({
  article: { gap: spacing.xl, paddingTop: spacing.md },
  section: { gap: spacing.sm },
});
