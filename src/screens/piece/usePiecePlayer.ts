import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { usePlaybackPosition, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { useTransport } from '../../context/useTransport';
import type { TransportStatus } from '../../modules/playback/playbackSlice';
import {
  compilePerformance,
  getNextGongLimit,
  getRepeatedBeatCount,
  getWrittenPosition,
} from '../../modules/repertoire/performance';
import { getPieceTuning, type Piece } from '../../modules/repertoire/piece';
import { selectTuning, settingsChanged } from '../../modules/settings/settingsSlice';

export interface PiecePlayer {
  readonly status: TransportStatus;
  /** The position in the written piece. */
  readonly position: PlaybackPosition;
  /** Whether playback will end at the next gong. */
  readonly isFinishing: boolean;
  readonly listen: () => void;
  readonly stop: () => void;
  readonly finish: () => void;
  /** Sets the app's tuning to the piece's. */
  readonly restoreTuning: () => void;
}

export function usePiecePlayer(piece: Piece): PiecePlayer {
  const sourceId = `piece:${piece.id}`;
  const dispatch = useAppDispatch();
  const { audioEngine } = useServices();
  const currentTuning = useAppSelector(selectTuning);
  const [elapsedBeatLimit, setElapsedBeatLimit] = useState<number | null>(null);

  const selectPerformance = useMemo(
    () => createSelector([selectTuning], tuning => compilePerformance(piece, tuning)),
    [piece],
  );
  const selectSchedule = useMemo(
    () => createSelector([selectPerformance], schedule => ({ ...schedule, elapsedBeatLimit })),
    [selectPerformance, elapsedBeatLimit],
  );
  const { status, start, stop } = useTransport(sourceId, selectSchedule);
  useEffect(() => {
    if (status === 'stopped') {
      setElapsedBeatLimit(null);
    }
  }, [status]);

  const performedPosition = usePlaybackPosition(sourceId);
  const repeatedBeatCount = getRepeatedBeatCount(piece);
  const position = useDerivedValue(() => {
    const beat = performedPosition.get();
    return beat === null ? null : getWrittenPosition(beat, repeatedBeatCount);
  });

  const restoreTuning = (): void => {
    dispatch(settingsChanged({ tuning: getPieceTuning(piece, currentTuning) }));
  };
  const listen = (): void => {
    restoreTuning();
    start();
  };
  const finish = (): void => {
    const { shape, tempo } = piece.form;
    setElapsedBeatLimit(getNextGongLimit(audioEngine.getClock(), shape, tempo));
  };

  const isFinishing = elapsedBeatLimit !== null;
  return { status, position, isFinishing, listen, stop, finish, restoreTuning };
}
