import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { colors } from './theme';

interface Props {
  title: string;
  message: string;
  /** The buttons above Cancel. */
  choices: readonly Pick<
    ComponentProps<typeof Button>,
    'label' | 'variant' | 'onPress' | 'isBusy'
  >[];
  onCancel: () => void;
}

export function ConfirmSheet({ title, message, choices, onCancel }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color={colors.secondaryText}>{message}</Text>
      {choices.map(choice => (
        <Button key={choice.label} isSlow {...choice} />
      ))}
      <Button label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
