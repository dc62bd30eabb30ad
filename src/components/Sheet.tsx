import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { LayoutProvider, useLayout } from '../context/LayoutProvider';
import { IconButton } from './IconButton';
import { useIsSheetCovered } from './OverlayHost';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { useBackButton } from './useBackButton';

const MAX_WIDTH = 560;
const ENTRY_DISTANCE = 96;
const CLOSE_DRAG_DISTANCE = 90;
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}>;

function SheetFrame({ title, subtitle, onClose, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, isLarge } = useLayout();
  const isCovered = useIsSheetCovered();
  useBackButton(onClose);

  const scrollView = useRef<ScrollView>(null);
  const entry = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  useEffect(() => entry.set(withTiming(1, TIMING)), [entry]);

  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, TIMING));
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: entry.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, entry.get() * 2),
    transform: [{ translateY: (1 - entry.get()) * ENTRY_DISTANCE + dragDistance.get() }],
  }));

  const sheetWidth = Math.min(width, MAX_WIDTH);
  const paddingBottom = spacing.lg + (isLarge ? 0 : insets.bottom);
  return (
    <Animated.View
      exiting={FadeOut.duration(140)}
      role="dialog"
      aria-label={title}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.area,
          isLarge && styles.centeredArea,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            isLarge && styles.centeredPanel,
            { width: sheetWidth, paddingBottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="detail" color={colors.secondaryText}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton
                isSlow
                icon={X}
                label="Close"
                color={colors.secondaryText}
                onPress={onClose}
              />
            </View>
          </GestureDetector>
          {!isLarge && <View style={styles.handle} />}
          <LayoutProvider width={sheetWidth} height={height}>
            <ScrollView
              ref={scrollView}
              onLayout={() => scrollView.current?.flashScrollIndicators()}
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </LayoutProvider>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/**
 * A bottom sheet, or a centred dialog on a tablet. It is open while mounted. Its children render
 * under `OverlayHost` one commit later, so keep a text field's state in a child component.
 */
export function Sheet(props: Props): ReactElement {
  return (
    <Portal>
      <SheetFrame {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredArea: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  centeredPanel: { marginVertical: spacing.xl, borderRadius: radii.sheet },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
    pointerEvents: 'none',
  },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, gap: 2, paddingTop: spacing.sm },
  title: { fontSize: 23, lineHeight: 29 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
