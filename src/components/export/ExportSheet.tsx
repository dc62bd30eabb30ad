import { useMemo, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../context/store';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { describeFormats } from '../../modules/export/describeExport';
import { EXPORT_FORMATS } from '../../modules/export/exportFiles';
import {
  createExportJob,
  DEFAULT_EXPORT_OPTIONS,
  hasAudibleEvents,
  type ExportOptions,
} from '../../modules/export/exportJob';
import { getMidiTracks } from '../../modules/export/midi/exportMidi';
import { TUNING_NAMES } from '../../modules/instruments/tuning';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { ExportFooter, isSaving } from './ExportFooter';
import { ExportOptionRows } from './ExportOptionRows';
import { FormatCard } from './FormatCard';
import { NothingAudible } from './NothingAudible';
import { useExport } from './useExport';

/** Exports the open composition. Closing the sheet cancels a running export. */
export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const composition = useAppSelector(selectComposition);
  const shape = useAppSelector(selectCycleShape);
  const tuning = useAppSelector(selectTuning);
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const job = useMemo(
    () => createExportJob(composition, shape, tuning, options),
    [composition, shape, tuning, options],
  );
  const descriptions = useMemo(() => describeFormats(job), [job]);
  const controls = useExport(job);

  const { state } = controls;
  const isBusy = state?.status === 'running' || isSaving(state);
  const hasMidi = hasAudibleEvents(getMidiTracks(job));

  function changeOptions(changes: Partial<ExportOptions>): void {
    controls.resetExport();
    setOptions(current => ({ ...current, ...changes }));
  }

  const sheetProps = {
    title: 'Export',
    subtitle: `${composition.name} · ${TUNING_NAMES[tuning]} · ${composition.tempo} BPM`,
    onClose,
  };
  if (!hasAudibleEvents(job.schedule.tracks)) {
    return (
      <Sheet {...sheetProps} footer={<Button label="Back to Compose" onPress={onClose} />}>
        <NothingAudible />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} footer={state && <ExportFooter controls={controls} />}>
      {EXPORT_FORMATS.map(format => (
        <FormatCard
          key={format}
          format={format}
          description={descriptions[format]}
          state={state?.format === format ? state : null}
          disabled={isBusy || (format === 'midi' && !hasMidi)}
          onPress={() => controls.startExport(format)}
        />
      ))}
      {!hasMidi && <Notice text="For MIDI, add notes or include the gong cycle." />}
      <ExportOptionRows
        options={options}
        isBaseMuted={composition.baseMuted}
        disabled={isBusy}
        onChange={changeOptions}
      />
    </Sheet>
  );
}
