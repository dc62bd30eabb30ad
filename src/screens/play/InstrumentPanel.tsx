import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InstrumentArea } from '../../components/instruments/InstrumentArea';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { colors, CONTROL_FONT_SCALE, spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { INSTRUMENTS } from '../../modules/instruments/instruments';
import { getArticulations } from '../../modules/instruments/samples';
import { describeSample, type Key } from '../../modules/play/keys';
import {
  articulationSelected,
  selectArticulation,
  selectInstrument,
} from '../../modules/play/playSlice';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { capitalizeText } from '../../utils/text';

const NAMED_CAPTION_MIN_WIDTH = 380;

/** The selected instrument, with its role and the pitch of the last note beneath. */
export function InstrumentPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const { width, isLarge } = useLayout();
  const instrument = useDeferredSelector(selectInstrument);
  const articulation = useDeferredSelector(selectArticulation);
  const tuning = useDeferredSelector(selectTuning);

  // The last note is forgotten when the keys under it change.
  const keyboardId = `${instrument} ${tuning}`;
  const [lastStrike, setLastStrike] = useState<{ keyboardId: string; key: Key } | null>(null);
  const handleStrike = useCallback((key: Key) => setLastStrike({ keyboardId, key }), [keyboardId]);
  const lastKey = lastStrike?.keyboardId === keyboardId ? lastStrike.key : null;

  const { name, role } = INSTRUMENTS[instrument];
  const articulations = getArticulations(instrument);
  const hasArticulations = articulations.length > 1;
  const textProps = {
    variant: isLarge ? 'body' : 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: CONTROL_FONT_SCALE,
  } as const;

  return (
    <>
      <InstrumentArea instrument={instrument} articulation={articulation} onStrike={handleStrike} />
      <View style={[styles.caption, hasArticulations && styles.tightCaption]}>
        <View style={[styles.texts, !hasArticulations && styles.textRow]}>
          <Text {...textProps} color={colors.secondaryText} style={styles.role}>
            {width >= NAMED_CAPTION_MIN_WIDTH ? `${name} · ${role}` : capitalizeText(role)}
          </Text>
          {lastKey && (
            <Text {...textProps} color={colors.accent}>
              {lastKey.sample ? describeSample(lastKey.sample) : '4 and 7 are Pélog only'}
            </Text>
          )}
        </View>
        {hasArticulations && (
          <SegmentedControl
            label="Stroke"
            options={articulations.map(value => ({ value, label: capitalizeText(value) }))}
            value={articulation}
            onChange={value => dispatch(articulationSelected(value))}
            style={styles.articulations}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  tightCaption: { paddingVertical: spacing.xs },
  texts: { flex: 1 },
  textRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  role: { flexShrink: 1 },
  articulations: { width: 132 },
});
