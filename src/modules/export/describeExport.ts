import { formatCount } from '../../utils/text';
import { getAudibleTracks } from '../composition/track';
import { planBounce } from './bouncePlan';
import type { ExportFormat } from './exportFiles';
import type { ExportJob } from './exportJob';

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

export interface FormatDescription {
  readonly contents: string;
  /** null for MIDI, which is too small to matter. */
  readonly size: string | null;
}

/** Returns what each format would hold, for the user to read before exporting. */
export function describeFormats(job: ExportJob): Record<ExportFormat, FormatDescription> {
  const { stems, durationSeconds, fileByteCount } = planBounce(job);
  return {
    audio: {
      contents: `${formatCount(job.loopCount, 'loop')} · WAV · ${formatDuration(durationSeconds)}`,
      size: formatByteCount(fileByteCount),
    },
    stems: {
      contents: `${describeStemSources(job)} · ${formatCount(stems.length, 'WAV file')}`,
      size: formatByteCount(stems.length * fileByteCount),
    },
    midi: { contents: 'This gamelan’s tuning, as pitch bend', size: null },
  };
}
