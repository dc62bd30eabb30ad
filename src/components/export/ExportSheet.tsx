import { useMemo, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../context/store';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { planBounce } from '../../modules/export/bouncePlan';
import { describeFormats } from '../../modules/export/describeExport';
import { EXPORT_FORMATS, NOTHING_AUDIBLE_MESSAGE } from '../../modules/export/exportFiles';
import {
  createExportJob,
  DEFAULT_EXPORT_OPTIONS,
  hasAudibleEvents,
  type ExportOptions,
} from '../../modules/export/exportJob';
import { getMidiTracks } from '../../modules/export/midi/exportMidi';
import { TUNING_NAMES } from '../../modules/instruments/tuning';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { ExportFooter, isSaving } from './ExportFooter';
import { ExportOptionRows } from './ExportOptionRows';
import { FormatCard } from './FormatCard';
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
  const descriptions = useMemo(() => describeFormats(job, planBounce(job)), [job]);
  const controls = useExport(job);

  const { state } = controls;
  const isRunning = state?.status === 'running';
  const hasAudio = hasAudibleEvents(job.schedule.tracks);
  const hasMidi = hasAudibleEvents(getMidiTracks(job));

  function changeOptions(changes: Partial<ExportOptions>): void {
    controls.resetExport();
    setOptions(current => ({ ...current, ...changes }));
  }

  return (
    <Sheet
      title="Export"
      subtitle={`${composition.name} · ${TUNING_NAMES[tuning]} · ${composition.tempo} BPM`}
      onClose={onClose}
      footer={state && <ExportFooter controls={controls} />}
    >
      {!hasAudio && <Notice text={NOTHING_AUDIBLE_MESSAGE} />}
      {EXPORT_FORMATS.map(format => (
        <FormatCard
          key={format}
          format={format}
          description={descriptions[format]}
          state={state?.format === format ? state : null}
          disabled={isRunning || isSaving(state) || !(format === 'midi' ? hasMidi : hasAudio)}
          onPress={() => controls.startExport(format)}
        />
      ))}
      {hasAudio && !hasMidi && (
        <Notice text="For MIDI, add some notes or include the gong cycle." />
      )}
      {hasAudio && !isRunning && !isSaving(state) && (
        <ExportOptionRows
          options={options}
          isBaseMuted={composition.baseMuted}
          onChange={changeOptions}
        />
      )}
    </Sheet>
  );
}
