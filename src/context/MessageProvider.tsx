import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

const MESSAGE_DURATION_MS = 3500;
const ACTION_MESSAGE_DURATION_MS = 7000;

export interface MessageAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface Message {
  readonly text: string;
  readonly action?: MessageAction;
}

/** Shows a brief message in place of the previous one. null hides it. */
type ShowMessage = (text: string | null, action?: MessageAction) => void;

const MessageContext = createContext<Message | null>(null);
const ShowMessageContext = createContext<ShowMessage | null>(null);

export function MessageProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<Message | null>(null);
  const showMessage = useCallback<ShowMessage>(
    (text, action) => setMessage(text === null ? null : { text, action }),
    [],
  );

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.action ? ACTION_MESSAGE_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowMessageContext value={showMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowMessageContext>
  );
}

export function useMessage(): Message | null {
  return useContext(MessageContext);
}

export function useShowMessage(): ShowMessage {
  return useRequiredContext(ShowMessageContext, 'MessageProvider');
}
