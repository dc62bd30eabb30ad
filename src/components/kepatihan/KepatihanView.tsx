import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { usePlaybackStep, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { GATRA_BEAT_COUNT } from '../../modules/arrangement/gatra';
import type { Step, Track } from '../../modules/composition/track';
import type { Cycle } from '../../modules/cycle/cycleShape';
import { createRange } from '../../utils/arrays';
import { clamp } from '../../utils/math';
import { textStyles } from '../theme';
import { KepatihanSection } from './KepatihanSection';
import { layOutPage, type Section } from './layOutPage';
import { fitLine, getLineWidth } from './metrics';
import { NoteCursor } from './NoteCursor';
import { PageControl } from './PageControl';
import { createBukaPhrase, createPhrase } from './phrase';

/** The longest gongan: 64 beats at 4x. Longer tracks turn pages, which bounds the cost. */
const MAX_PAGE_STEP_COUNT = 256;
const MAX_FONT_SCALE = 2;

interface Props {
  track: Track;
  cycle: Cycle;
  /** Lights the sounding note and turns the pages. */
  position?: PlaybackPosition;
  /** One step per beat, ending on the gong. It lights at negative positions. */
  buka?: readonly Step[] | null;
  /** Replaces "Gongan 1", "Gongan 2" and so on. */
  gonganLabels?: readonly string[];
  /** Tints these gongan. Both indexes are inclusive. */
  selectedRange?: { readonly firstIndex: number; readonly lastIndex: number } | null;
  onGonganPress?: (gonganIndex: number) => void;
}

/** Shows a track as cipher notation, as wide as its parent. It does not scroll by itself. */
export const KepatihanView = memo(function Kepatihan(props: Props) {
  const { track, cycle, position, buka, gonganLabels, selectedRange, onGonganPress } = props;
  const [width, setWidth] = useState(0);
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const labelHeight = textStyles.caption.lineHeight * fontScale;

  const gonganStepCount = cycle.beats * track.subdivision;
  const gonganCount = Math.ceil(track.steps.length / gonganStepCount);
  const pageGonganCount = Math.floor(MAX_PAGE_STEP_COUNT / gonganStepCount);
  const pageCount = Math.ceil(gonganCount / pageGonganCount);

  const stoppedPosition = useSharedValue<number | null>(null);
  const soundingPageIndex = usePlaybackStep(
    position ?? stoppedPosition,
    pageGonganCount * cycle.beats,
  );
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  useEffect(() => {
    if (soundingPageIndex !== null) {
      setRequestedPageIndex(soundingPageIndex);
    }
  }, [soundingPageIndex]);
  const pageIndex = clamp(requestedPageIndex, 0, pageCount - 1);

  const page = useMemo(() => {
    const hasLabels = gonganCount > 1 || Boolean(buka?.length);
    const sections: Section[] = createRange(gonganCount)
      .slice(pageIndex * pageGonganCount, (pageIndex + 1) * pageGonganCount)
      .map(gonganIndex => ({
        gonganIndex,
        label: gonganLabels?.[gonganIndex] ?? (hasLabels ? `Gongan ${gonganIndex + 1}` : null),
        phrase: createPhrase(track, cycle, gonganIndex * cycle.beats, cycle.beats),
      }));
    if (buka?.length && pageIndex === 0) {
      const label = 'Buka, the opening solo';
      sections.unshift({ gonganIndex: null, label, phrase: createBukaPhrase(buka) });
    }
    const gatraCount = Math.ceil(cycle.beats / GATRA_BEAT_COUNT);
    return layOutPage(
      sections,
      phrase => fitLine(width, phrase.subdivision, gatraCount, fontScale),
      labelHeight,
    );
  }, [
    track,
    cycle,
    buka,
    gonganLabels,
    gonganCount,
    pageGonganCount,
    pageIndex,
    width,
    fontScale,
    labelHeight,
  ]);

  const contentWidth = Math.max(
    ...page.sections.map(({ lines, metrics }) => getLineWidth(lines[0], metrics)),
  );
  const isSelected = ({ gonganIndex }: Section): boolean =>
    gonganIndex !== null &&
    Boolean(selectedRange) &&
    gonganIndex >= selectedRange!.firstIndex &&
    gonganIndex <= selectedRange!.lastIndex;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {pageCount > 1 && (
        <PageControl pageIndex={pageIndex} pageCount={pageCount} onChange={setRequestedPageIndex} />
      )}
      {width > 0 && (
        <View style={[styles.page, { width: contentWidth }]}>
          {page.sections.map(section => (
            <KepatihanSection
              key={section.phrase.startBeat}
              section={section}
              labelHeight={labelHeight}
              isSelected={isSelected(section)}
              onGonganPress={onGonganPress}
            />
          ))}
          {position && (
            <NoteCursor
              position={position}
              path={page.cursorPath}
              metrics={page.sections.at(-1)!.metrics}
            />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { alignSelf: 'center', maxWidth: '100%' },
});
