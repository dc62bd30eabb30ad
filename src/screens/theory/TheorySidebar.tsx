import PanelRightClose from 'lucide-react-native/icons/panel-right-close';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';

export function TheorySidebar({ onCollapse }: { onCollapse: () => void }): ReactElement {
  return <IconButton icon={PanelRightClose} label="Hide Theory" onPress={onCollapse} />;
}
