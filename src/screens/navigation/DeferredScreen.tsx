import { useDeferredValue, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';

interface Props {
  title: string;
  children: ReactElement;
}

/** Answers the first tap on a tab with its header, and mounts the screen after that paint. */
export function DeferredScreen({ title, children }: Props): ReactElement {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : <Screen title={title} />;
}
