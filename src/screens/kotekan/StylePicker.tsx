import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { labOptionsChanged } from '../../modules/kotekan/kotekanSlice';
import {
  getTechnique,
  KOTEKAN_STYLES,
  STYLE_NAMES,
  TECHNIQUE_EXPLANATIONS,
  type KotekanStyle,
} from '../../modules/kotekan/pattern';
import { StyleCard } from './StyleCard';

const STYLE_OPTIONS = KOTEKAN_STYLES.map(value => ({ value, label: STYLE_NAMES[value] }));

export function StylePicker({ hasCards }: { hasCards: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const selectedStyle = useAppSelector(state => state.kotekan.style);
  const isJavaneseImbal = useAppSelector(state => state.kotekan.isJavaneseImbal);
  const selectStyle = useCallback(
    (style: KotekanStyle) => dispatch(labOptionsChanged({ style })),
    [dispatch],
  );

  return (
    <>
      {hasCards ? (
        <View role="radiogroup" aria-label="Style" style={styles.cards}>
          {KOTEKAN_STYLES.map(style => (
            <StyleCard
              key={style}
              kotekanStyle={style}
              technique={getTechnique(style, isJavaneseImbal)}
              isSelected={style === selectedStyle}
              onSelect={selectStyle}
            />
          ))}
        </View>
      ) : (
        <>
          <SegmentedControl
            label="Style"
            tone="accent"
            options={STYLE_OPTIONS}
            value={selectedStyle}
            onChange={selectStyle}
          />
          <Text variant="detail" color={colors.secondaryText}>
            {TECHNIQUE_EXPLANATIONS[getTechnique(selectedStyle, isJavaneseImbal)]}
          </Text>
        </>
      )}
      {selectedStyle === 'imbal' && (
        <SwitchRow
          label="As played in Java"
          description="Each player keeps to two tones"
          isOn={isJavaneseImbal}
          onChange={isOn => dispatch(labOptionsChanged({ isJavaneseImbal: isOn }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: spacing.sm, marginTop: spacing.sm },
});
