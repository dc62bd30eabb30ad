import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { colors, fonts } from '../../components/theme';
import type { ExampleId } from '../../modules/theory/examples';
import { parseParagraph } from '../../modules/theory/parseParagraph';
import { useExample } from './useExample';

/** Softer than `colors.text`, so that headings and terms stand out of a long text. */
const BODY_COLOR = '#DDD3C1';

/** Has the link role, the only one that TalkBack can reach inside a paragraph. */
function SoundLink({ text, exampleId }: { text: string; exampleId: ExampleId }): ReactElement {
  const { status, toggle } = useExample(exampleId);
  const isActive = status !== 'stopped';
  return (
    <Text
      role="link"
      aria-label={`${isActive ? 'Stop' : 'Hear'} ${text}`}
      onPress={toggle}
      color={isActive ? colors.textOnAccent : colors.accent}
      style={[styles.link, isActive && styles.activeLink]}
    >
      {text}
    </Text>
  );
}

/** A paragraph of an article. A name that can be heard is underlined, and lit while it sounds. */
export function Paragraph({ markup }: { markup: string }): ReactElement {
  return (
    <Text color={BODY_COLOR}>
      {parseParagraph(markup).map((span, index) => {
        switch (span.kind) {
          case 'sound':
            return <SoundLink key={index} text={span.text} exampleId={span.exampleId} />;
          case 'term':
            return (
              <Text key={index} style={styles.term}>
                {span.text}
              </Text>
            );
          case 'text':
            return span.text;
        }
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  term: { fontFamily: fonts.bold },
  link: {
    fontFamily: fonts.semiBold,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  activeLink: { backgroundColor: colors.accent, textDecorationLine: 'none' },
});
