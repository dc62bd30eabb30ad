import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import type { AppState } from '../../context/store';
import { useTransport } from '../../context/useTransport';
import type { Tuning } from '../../modules/instruments/tuning';
import type { Schedule } from '../../modules/playback/schedule';
import type { ScheduleSelector } from '../../modules/playback/transport';
import { selectTuning } from '../../modules/settings/settingsSlice';

export interface PreviewSource {
  /** The id of the composition or the shape. */
  readonly itemId: string;
  readonly selectSchedule: ScheduleSelector<AppState>;
}

export function getPreviewSourceId(itemId: string): string {
  return `library/${itemId}`;
}

export function createPreviewSource(
  itemId: string,
  compile: (tuning: Tuning) => Schedule,
): PreviewSource {
  return { itemId, selectSchedule: createSelector([selectTuning], compile) };
}

/** Starts each new `source`, and stops on unmounting. It outlives the rows, which are virtualized. */
export function Preview({ source }: { source: PreviewSource }): null {
  const { start } = useTransport(getPreviewSourceId(source.itemId), source.selectSchedule);
  useEffect(() => {
    start();
  }, [start]);
  return null;
}
