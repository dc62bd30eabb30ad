import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuRow, type MenuItem } from '../../components/MenuSheet';
import { Sheet } from '../../components/Sheet';
import { INSTRUMENTS } from '../../modules/instruments/instruments';
import { capitalizeText } from '../../utils/text';
import type { OpenSheet, TrackSheetKind, TrackSheetProps } from './composeSheet';
import { TrackEditButtons } from './TrackEditButtons';
import { TrackSoundControls } from './TrackSoundControls';
import { useNotationSharing } from './useNotationSharing';

interface Props extends TrackSheetProps {
  onOpenSheet: OpenSheet;
}

export function TrackOptionsSheet({ track, name, onClose, onOpenSheet }: Props): ReactElement {
  const shareNotation = useNotationSharing();
  const createOpener = (kind: TrackSheetKind) => () => onOpenSheet({ kind, trackId: track.id });
  const items: MenuItem[] = [
    { label: 'Change instrument', icon: ArrowLeftRight, onPress: createOpener('changeInstrument') },
    {
      label: 'Arrange from melody',
      description: 'Write the other players’ parts from this track',
      icon: WandSparkles,
      onPress: createOpener('arrange'),
    },
    { label: 'Show as notation', icon: ScrollText, onPress: createOpener('notation') },
    {
      label: 'Share as notation',
      icon: Send,
      onPress: () => {
        onClose();
        void shareNotation(track);
      },
    },
    {
      label: 'Practise',
      description: 'Play one part yourself, with the others',
      icon: GraduationCap,
      onPress: () => onOpenSheet({ kind: 'practice' }),
    },
  ];

  return (
    <Sheet
      title={name}
      subtitle={capitalizeText(INSTRUMENTS[track.instrument].role)}
      onClose={onClose}
    >
      <TrackSoundControls track={track} />
      <TrackEditButtons track={track} name={name} onClose={onClose} />
      <View>
        {items.map(item => (
          <MenuRow key={item.label} item={item} />
        ))}
      </View>
    </Sheet>
  );
}
