import { memo, useCallback, useMemo, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { GATRA_BEAT_COUNT } from '../../modules/arrangement/gatra';
import { clamp } from '../../utils/math';
import { textStyles } from '../theme';
import { KepatihanSection } from './KepatihanSection';
import { layOutPage } from './layOutPage';
import { fitLine, getLineWidth } from './metrics';
import { NoteCursor } from './NoteCursor';
import { PageControl } from './PageControl';
import { createSections, splitIntoPages, type Score } from './pages';
import { usePageIndex } from './usePageIndex';

const MAX_FONT_SCALE = 2;

interface Props extends Score {
  /** Lights the sounding note and turns the pages. */
  position?: PlaybackPosition;
  /** Called when the light enters a line, with that line's y in the window. */
  onLineChange?: (windowY: number) => void;
}

/** Shows a track as cipher notation, as wide as its parent. It does not scroll by itself. */
export const KepatihanView = memo(function Kepatihan(props: Props) {
  const { track, cycle, buka, gonganLabels, position, onLineChange } = props;
  const [width, setWidth] = useState(0);
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const labelHeight = textStyles.caption.lineHeight * fontScale;

  const pages = splitIntoPages(props);
  const pageBeatCount = pages[0].length * cycle.beats;
  const [pageIndex, setPageIndex] = usePageIndex(position, pageBeatCount, pages.length);
  const { sections, cursorPath } = useMemo(() => {
    const gatraCount = Math.ceil(cycle.beats / GATRA_BEAT_COUNT);
    return layOutPage(
      createSections({ track, cycle, buka, gonganLabels }, pageIndex),
      phrase => fitLine(width, phrase.subdivision, gatraCount, fontScale),
      labelHeight,
    );
  }, [track, cycle, buka, gonganLabels, pageIndex, width, fontScale, labelHeight]);
  const contentWidth = Math.max(
    ...sections.map(({ lines, metrics }) => getLineWidth(lines[0], metrics)),
  );

  const pageRef = useRef<ComponentRef<typeof View>>(null);
  const reportLine = useCallback(
    (y: number) => pageRef.current?.measureInWindow((_, pageY) => onLineChange?.(pageY + y)),
    [onLineChange],
  );

  return (
    <View testID="kepatihan" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {pages.length > 1 && (
        <PageControl pageIndex={pageIndex} pageCount={pages.length} onChange={setPageIndex} />
      )}
      {width > 0 && (
        <View ref={pageRef} collapsable={false} style={[styles.page, { width: contentWidth }]}>
          {sections.map(section => (
            <KepatihanSection
              key={section.phrase.startBeat}
              section={section}
              labelHeight={labelHeight}
            />
          ))}
          {position && (
            <NoteCursor
              position={position}
              path={cursorPath}
              metrics={sections.at(-1)!.metrics}
              onLineChange={reportLine}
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
