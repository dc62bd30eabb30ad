import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNameError, getNameLength, MAX_NAME_LENGTH } from '../../modules/library/names';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { colors, spacing } from '../theme';

export interface NameRequest {
  readonly title: string;
  readonly initialName: string;
  readonly submitLabel: string;
}

interface Props extends NameRequest {
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

function NameForm({
  initialName,
  submitLabel,
  onSubmit,
}: Omit<Props, 'title' | 'onCancel'>): ReactElement {
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = getNameError(text);
  const length = getNameLength(text);
  const isTooLong = length > MAX_NAME_LENGTH;

  const submitName = (): void => (error ? setWasSubmitted(true) : onSubmit(text));

  return (
    <>
      <View>
        <TextField
          label="Name"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitName}
          error={wasSubmitted || isTooLong ? error : null}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
        />
        <Text
          variant="caption"
          color={isTooLong ? colors.danger : colors.secondaryText}
          aria-hidden
          style={styles.counter}
        >
          {length} / {MAX_NAME_LENGTH}
        </Text>
      </View>
      <Button variant="primary" label={submitLabel} onPress={submitName} style={styles.submit} />
    </>
  );
}

/** Asks for the name of a composition or a shape. It submits only a valid name. */
export function NameSheet({ title, onCancel, ...formProps }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: 0, right: spacing.xs },
  submit: { marginTop: spacing.xs },
});
