import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { TUNING_OPTIONS } from '../../components/TuningToggle';
import { CyclePicker } from '../../components/wheel/CyclePicker';
import { useAppDispatch } from '../../context/store';
import { findBuiltinShape } from '../../modules/cycle/forms';
import { settingsChanged } from '../../modules/settings/settingsSlice';
import type { NotationPreview } from './useNotationPreview';

interface HeaderProps {
  title: string;
  isChosen: boolean;
  isInText: boolean;
}

function ChoiceHeader({ title, isChosen, isInText }: HeaderProps): ReactElement {
  return (
    <SectionHeader title={title}>
      {!isChosen && (
        <Text variant="caption" color={isInText ? colors.secondaryText : colors.accent}>
          {isInText ? 'From the heading' : 'Guessed from the notes'}
        </Text>
      )}
    </SectionHeader>
  );
}

/** The form, tuning and style that the text was read in, to confirm or change. */
export function ReadingChoices({ preview }: { preview: NotationPreview }): ReactElement {
  const dispatch = useAppDispatch();
  const { reading, record, arrangeProblem, choices, choose } = preview;
  const { header, possibleStyles } = reading;

  return (
    <>
      {possibleStyles.length > 1 && (
        <View role="radiogroup" aria-label="Reading" style={styles.chips}>
          {possibleStyles.map(style => (
            <Chip
              key={style.name}
              label={style.name}
              isSelected={style === reading.style}
              onPress={() => choose({ style })}
            />
          ))}
        </View>
      )}
      <Card style={styles.card}>
        <ChoiceHeader title="Form" isChosen={!!choices.cycle} isInText={!!header.cycle} />
        <CyclePicker
          shapeId={(choices.cycle ?? findBuiltinShape(reading.cycle))?.id ?? null}
          onChange={cycle => choose({ cycle })}
        />
        <ChoiceHeader title="Tuning" isChosen={!!choices.tuning} isInText={!!header.tuning} />
        <SegmentedControl
          label="Tuning of this piece"
          options={TUNING_OPTIONS}
          value={reading.tuning}
          onChange={tuning => {
            choose({ tuning });
            dispatch(settingsChanged({ tuning }));
          }}
          style={styles.tuning}
        />
        {record && (
          <SwitchRow
            label="Arrange for the ensemble"
            description={arrangeProblem ?? 'Adds the other players’ parts.'}
            isOn={!arrangeProblem && !choices.isMelodyOnly}
            disabled={arrangeProblem !== null}
            onChange={isOn => choose({ isMelodyOnly: !isOn })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tuning: { marginBottom: spacing.xs },
});
