import { formatCount } from '../../utils/text';
import { getAudibleTracks } from '../composition/track';
import type { BouncePlan } from './bouncePlan';
import type { ExportFormat } from './exportFiles';
import type { ExportJob } from './exportJob';
import { getMidiInstruments } from './midi/exportMidi';

/** Returns minutes and seconds, such as "1:05". */
export function formatDuration(durationSeconds: number): string {
  const secondCount = Math.round(durationSeconds);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Returns decimal units, as the phone's storage settings show them. */
export function formatByteCount(byteCount: number): string {
  const megabyteCount = byteCount / 1e6;
  if (Math.round(megabyteCount) >= 1000) {
    return `${(byteCount / 1e9).toFixed(1)} GB`;
  }
  return `${megabyteCount.toFixed(megabyteCount < 10 ? 1 : 0)} MB`;
}

function describeStemSources({ composition }: ExportJob): string {
  const trackCount = getAudibleTracks(composition.tracks).length;
  const tracks = formatCount(trackCount, 'track');
  if (composition.baseMuted) {
    return tracks;
  }
  return trackCount === 0 ? 'The base' : `${tracks} and the base`;
}

/** Returns what each format would hold, for the user to read before exporting. */
export function describeFormats(job: ExportJob, plan: BouncePlan): Record<ExportFormat, string> {
  const { stems, durationSeconds, fileByteCount } = plan;
  return {
    audio: [
      formatCount(job.loopCount, 'loop'),
      'WAV',
      formatDuration(durationSeconds),
      formatByteCount(fileByteCount),
    ].join(' · '),
    stems: [
      describeStemSources(job),
      formatCount(stems.length, 'WAV file'),
      formatByteCount(stems.length * fileByteCount),
    ].join(' · '),
    midi: `${formatCount(getMidiInstruments(job).length, 'instrument')} · this gamelan’s tuning, as pitch bend`,
  };
}
