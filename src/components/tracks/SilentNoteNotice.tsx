import type { ReactElement } from 'react';
import { useAppDispatch } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { selectSilentNoteCount } from '../../modules/editor/editorSelectors';
import { replaceAllSilentNotes } from '../../modules/editor/trackThunks';
import { TUNING_NAMES } from '../../modules/instruments/tuning';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { formatCount } from '../../utils/text';
import { Notice } from '../Notice';

/** Counts the open composition's notes that the tuning lacks, and offers to replace them. */
export function SilentNoteNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const noteCount = useDeferredSelector(selectSilentNoteCount);
  const tuning = useDeferredSelector(selectTuning);
  return noteCount === 0 ? null : (
    <Notice
      text={`${formatCount(noteCount, 'note')} unused in ${TUNING_NAMES[tuning]}`}
      action={{ label: 'Replace', onPress: () => dispatch(replaceAllSilentNotes()) }}
    />
  );
}
