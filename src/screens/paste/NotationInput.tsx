import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { useLayout } from '../../context/LayoutProvider';
import { useShowMessage } from '../../context/MessageProvider';

const EXAMPLE_TEXT = `Lancaran Ricik-Ricik, sléndro manyura
.3.5 .6.5 .6.5 .1'.(6) 2x
.3.2 .3.2 .3.2 .1'.(6) 2x`;

interface Props {
  text: string;
  onChange: (text: string) => void;
}

export function NotationInput({ text, onChange }: Props): ReactElement {
  const { isLarge, isShort } = useLayout();
  const showMessage = useShowMessage();
  const clearText = (): void => {
    onChange('');
    showMessage('Notation cleared', { label: 'Undo', onPress: () => onChange(text) });
  };

  return (
    <View>
      <SectionHeader title="Your notation">
        <Button
          variant="plain"
          size="small"
          label={text === '' ? 'Try an example' : 'Clear'}
          onPress={text === '' ? () => onChange(EXAMPLE_TEXT) : clearText}
          style={styles.action}
        />
      </SectionHeader>
      <TextField
        label="Your notation"
        isLabelHidden
        placeholder={'Paste or type a melody in numbers\n\n.6.5 .3.2 .3.2 .6.(5)'}
        value={text}
        onChangeText={onChange}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        style={[styles.input, isLarge && styles.largeInput, isShort && styles.shortInput]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 0, minWidth: 44, justifyContent: 'flex-end' },
  input: {
    height: 180,
    // Dots can be counted, and marks line up under their notes, only in a fixed-width font.
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  largeInput: { height: 340 },
  // Leaves room for a problem or a doubt below it.
  shortInput: { height: 112 },
});
