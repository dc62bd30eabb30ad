import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { selectSummaries } from '../../modules/library/librarySlice';
import { mirrorLibrary } from '../../modules/plugin/mirrorLibrary';

/**
 * Copies the saved compositions to the plug-in, at the start and after each change. Mount it once
 * the library has loaded. A failure is not the save's, and the next run makes up for it.
 */
export function LibraryMirror(): null {
  const dispatch = useAppDispatch();
  const summaries = useAppSelector(selectSummaries);
  const latestRun = useRef(Promise.resolve());

  useEffect(() => {
    latestRun.current = latestRun.current.then(() => dispatch(mirrorLibrary())).catch(() => {});
  }, [dispatch, summaries]);

  return null;
}
