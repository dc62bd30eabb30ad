import { getAudibleTracks, getTrackName, SUBDIVISIONS } from '../composition/track';
import { getSample } from '../instruments/samples';
import { BOUNCE_SAMPLE_RATE, type BounceRequest } from '../playback/audioEngine';
import { BASE_TRACK_IDS } from '../playback/compileBase';
import { getElapsedBeats, getLoopBeatCount, type ExportJob } from './exportJob';
import { createFileName } from './fileName';

const MAX_TAIL_SECONDS = 8;
/** The gong is still loud at the end of the tail, so this last part of it fades out. */
const FADE_FRACTION = 0.4;
const SHORTEST_STEP_BEATS = 1 / Math.max(...SUBDIVISIONS);
const WAV_HEADER_BYTE_COUNT = 44;
const BYTES_PER_FRAME = 4;

interface Stem {
  readonly fileName: string;
  readonly trackIds: readonly string[];
}

/** Everything about the audio export and the stems that is known before rendering. */
interface BouncePlan extends Omit<BounceRequest, 'outputs'> {
  readonly stems: readonly Stem[];
  readonly durationSeconds: number;
  /** The size of the mix, and of each stem. */
  readonly fileByteCount: number;
}

function getStems({ composition }: ExportJob): Stem[] {
  const { name, tracks, baseMuted } = composition;
  const createStem = (part: string, trackIds: readonly string[]): Stem => ({
    fileName: createFileName(name, 'wav', part),
    trackIds,
  });
  return [
    ...getAudibleTracks(tracks).map(track => createStem(getTrackName(tracks, track), [track.id])),
    ...(baseMuted ? [] : [createStem('base', BASE_TRACK_IDS)]),
  ];
}

/** Returns how long the last sample rings on after the last loop. */
function getTailSeconds({ schedule, startsOnGong }: ExportJob): number {
  const loopBeatCount = getLoopBeatCount(schedule);
  let tailSeconds = 0;
  for (const track of schedule.tracks.filter(({ gain }) => gain > 0)) {
    for (const { beat, sampleId } of track.events) {
      const isClosingStroke = startsOnGong && beat === schedule.startBeat;
      const beatsBeforeEnd = isClosingStroke ? 0 : loopBeatCount - getElapsedBeats(schedule, beat);
      const secondsBeforeEnd = (beatsBeforeEnd * 60) / schedule.tempo;
      tailSeconds = Math.max(tailSeconds, getSample(sampleId).durationSeconds - secondsBeforeEnd);
    }
  }
  return Math.min(tailSeconds, MAX_TAIL_SECONDS);
}

export function planBounce(job: ExportJob): BouncePlan {
  const { schedule, loopCount, startsOnGong } = job;
  const beatCount = loopCount * getLoopBeatCount(schedule);
  // Loops that start on the gong end just before it, so one more step closes them with the gong.
  const elapsedBeatLimit = beatCount + (startsOnGong ? SHORTEST_STEP_BEATS : 0);
  const tailSeconds = getTailSeconds(job);
  const durationSeconds = (beatCount * 60) / schedule.tempo + tailSeconds;
  const frameCount = Math.round(durationSeconds * BOUNCE_SAMPLE_RATE);
  return {
    schedule: { ...schedule, elapsedBeatLimit },
    frameCount,
    fadeFrameCount: Math.round(tailSeconds * FADE_FRACTION * BOUNCE_SAMPLE_RATE),
    stems: getStems(job),
    durationSeconds,
    fileByteCount: WAV_HEADER_BYTE_COUNT + frameCount * BYTES_PER_FRAME,
  };
}

interface BouncePaths {
  readonly mixPath?: string;
  readonly stemDirectory?: string;
}

/**
 * Lists the mix and every stem, written or not. A mix and stems that are exported separately
 * therefore share one gain, and the stems sum to the mix.
 */
export function createBounceRequest(plan: BouncePlan, paths: BouncePaths): BounceRequest {
  const { schedule, frameCount, fadeFrameCount, stems } = plan;
  const { mixPath = null, stemDirectory } = paths;
  return {
    schedule,
    frameCount,
    fadeFrameCount,
    outputs: [
      { trackIds: stems.flatMap(stem => stem.trackIds), path: mixPath },
      ...stems.map(({ trackIds, fileName }) => ({
        trackIds,
        path: stemDirectory ? `${stemDirectory}/${fileName}` : null,
      })),
    ],
  };
}
