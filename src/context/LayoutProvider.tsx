import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useRequiredContext } from './useRequiredContext';

const WIDE_MIN_WIDTH = 600;
const SHORT_MAX_HEIGHT = 500;
/** A narrower pane keeps the upright layouts, which scroll, however low it is. */
const SHORT_MIN_WIDTH = 480;

interface Size {
  readonly width: number;
  readonly height: number;
}

/** The pane that a view is in: the window less its side insets and the sidebar, or the sidebar. */
export interface Layout extends Size {
  /** Room for two columns: a tablet, or a phone in landscape. */
  readonly isWide: boolean;
  /** A phone in landscape. */
  readonly isShort: boolean;
  /** Wide and tall: controls and drawings scale up. */
  readonly isLarge: boolean;
}

function getLayout({ width, height }: Size): Layout {
  const isWide = width >= WIDE_MIN_WIDTH;
  const isShort = height <= SHORT_MAX_HEIGHT && width >= SHORT_MIN_WIDTH;
  return { width, height, isWide, isShort, isLarge: isWide && !isShort };
}

const LayoutContext = createContext<Layout | null>(null);

export function LayoutProvider({ width, height, children }: PropsWithChildren<Size>): ReactElement {
  const layout = useMemo(() => getLayout({ width, height }), [width, height]);
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  return useRequiredContext(LayoutContext, 'LayoutProvider');
}
