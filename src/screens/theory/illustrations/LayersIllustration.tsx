import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import {
  colors,
  CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { CycleWheel } from '../../../components/wheel/CycleWheel';
import { StrokeMarker } from '../../../components/wheel/StrokeMarker';
import { useAppDispatch, useAppSelector } from '../../../context/store';
import { STROKES } from '../../../modules/cycle/cycleShape';
import {
  DEMO_FORMS,
  describeLayer,
  FORM_IDS,
  getLayeredCycle,
} from '../../../modules/theory/formLayers';
import { demoOptionsChanged, selectDemoOptions } from '../../../modules/theory/theorySlice';
import { capitalizeText } from '../../../utils/text';
import { useExample, useExamplePosition } from '../useExample';
import { FormChoice } from './FormChoice';
import { ListenRow } from './ListenRow';

const LAYER_LIST_WIDTH = 100;
const MAX_WHEEL_SIZE = 240;
const MARKER_SIZE = 18;

export function LayersIllustration({ width }: { width: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { formId, layerCount } = useAppSelector(selectDemoOptions);
  const { status, start } = useExample('layers');
  const position = useExamplePosition('layers');
  const cycle = useMemo(() => getLayeredCycle(formId, layerCount), [formId, layerCount]);
  const wheelSize = Math.min(
    MAX_WHEEL_SIZE,
    width - 2 * spacing.md - spacing.sm - LAYER_LIST_WIDTH,
  );

  const playLayers = (count: number): void => {
    dispatch(demoOptionsChanged({ layerCount: count }));
    if (status === 'stopped') {
      start();
    }
  };

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Form to hear" style={styles.forms}>
        {FORM_IDS.map(id => (
          <FormChoice
            key={id}
            shape={DEMO_FORMS[id].shape}
            isSelected={id === formId}
            onPress={() => dispatch(demoOptionsChanged({ formId: id }))}
          />
        ))}
      </View>
      <View style={styles.stage}>
        <CycleWheel cycle={cycle} size={wheelSize} position={position} />
        <View role="radiogroup" aria-label="Layers" style={styles.layers}>
          {STROKES.map((stroke, index) => {
            const isSounding = index < layerCount;
            return (
              <Touchable
                key={stroke}
                role="radio"
                label={index === 0 ? 'Gong alone' : `With ${stroke}`}
                aria-checked={index === layerCount - 1}
                onPress={() => playLayers(index + 1)}
                style={[styles.layer, isSounding && styles.soundingLayer]}
              >
                {isSounding ? (
                  <StrokeMarker stroke={stroke} size={MARKER_SIZE} />
                ) : (
                  <Plus
                    size={MARKER_SIZE}
                    color={index === layerCount ? colors.accent : colors.secondaryText}
                  />
                )}
                <Text
                  variant="control"
                  color={isSounding ? colors.text : colors.secondaryText}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                  style={styles.layerName}
                >
                  {capitalizeText(stroke)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
      <ListenRow
        exampleId="layers"
        title={`${DEMO_FORMS[formId].shape.name} cycle`}
        description={describeLayer(formId, STROKES[layerCount - 1])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  forms: { flexDirection: 'row', gap: spacing.sm },
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
  },
  layers: { width: LAYER_LIST_WIDTH, gap: spacing.xs },
  layer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.selected,
  },
  soundingLayer: {
    borderStyle: 'solid',
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  layerName: { flexShrink: 1 },
});
