import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../components/theme';
import { useSamplePlayer } from '../../../context/useSamplePlayer';
import type { Sample } from '../../../modules/instruments/samples';
import { TUNING_NAMES, TUNINGS, type Tuning } from '../../../modules/instruments/tuning';
import { describeSample } from '../../../modules/play/keys';
import { useExample } from '../useExample';
import { ListenButton } from './ListenButton';
import { PIANO_WIDTH, PianoKeys } from './PianoKeys';
import { ScaleColumn } from './ScaleColumn';
import { TUNING_COLORS } from './tuningColors';

function PhraseButton({ tuning }: { tuning: Tuning }): ReactElement {
  const { status, toggle } = useExample(`${tuning}Phrase`);
  return (
    <View style={styles.button}>
      <ListenButton
        subject={TUNING_NAMES[tuning]}
        color={TUNING_COLORS[tuning]}
        status={status}
        onPress={toggle}
      />
    </View>
  );
}

/** Both of the saron's scales on one pitch axis, either side of the piano's keys. */
export function TuningIllustration({ width }: { width: number }): ReactElement {
  const playSample = useSamplePlayer();
  const [struck, setStruck] = useState<{ tuning: Tuning; sample: Sample } | null>(null);
  const columnProps = {
    width: (width - 2 * spacing.md - PIANO_WIDTH) / 2,
    selectedSample: struck?.sample,
    onStrike: (tuning: Tuning, sample: Sample): void => {
      playSample(sample);
      setStruck({ tuning, sample });
    },
  };

  return (
    <Card style={styles.card}>
      <View style={styles.buttons}>
        {TUNINGS.map(tuning => (
          <PhraseButton key={tuning} tuning={tuning} />
        ))}
      </View>
      <Text
        variant="caption"
        color={colors.secondaryText}
        aria-live="polite"
        style={styles.caption}
      >
        {struck
          ? `${TUNING_NAMES[struck.tuning]} ${describeSample(struck.sample)}`
          : 'Tap a bar. Piano keys run up the middle.'}
      </Text>
      <View style={styles.axis}>
        <ScaleColumn tuning="pelog" side="left" {...columnProps} />
        <PianoKeys />
        <ScaleColumn tuning="slendro" side="right" {...columnProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, flexDirection: 'row' },
  axis: { flexDirection: 'row' },
  caption: { textAlign: 'center' },
});
