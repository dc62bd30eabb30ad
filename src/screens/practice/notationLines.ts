import {
  createBukaPhrase,
  createPhrase,
  splitPhrase,
  type Phrase,
} from '../../components/kepatihan/phrase';
import { COUNT_IN_STEPS, type Lesson } from '../../modules/practice/lesson';
import { getGonganIndex, type PracticeSession } from '../../modules/practice/session';

const COUNT_IN_PHRASE: Phrase = {
  ...createBukaPhrase(COUNT_IN_STEPS),
  instrument: 'kendhang',
  strokes: COUNT_IN_STEPS.map(() => null),
};

/**
 * Returns the gatra that overlap `startBeat` to `endBeat` of the timeline, with each `startBeat`
 * on that timeline: the lead-in, then the loop repeated without end.
 */
export function getNotationLines(
  session: PracticeSession,
  lesson: Lesson,
  startBeat: number,
  endBeat: number,
): Phrase[] {
  const { shape } = session;
  const phrases = [lesson.buka ? createBukaPhrase(lesson.buka) : COUNT_IN_PHRASE];
  const firstPassIndex = Math.max(0, Math.floor(startBeat / shape.beats));
  for (let passIndex = firstPassIndex; passIndex * shape.beats < endBeat; passIndex++) {
    const gonganStartBeat = getGonganIndex(session, passIndex) * shape.beats;
    const phrase = createPhrase(lesson.track, shape, gonganStartBeat, shape.beats);
    phrases.push({ ...phrase, startBeat: passIndex * shape.beats });
  }
  return phrases
    .flatMap(phrase => splitPhrase(phrase, 1))
    .filter(line => line.startBeat < endBeat && line.startBeat + line.strokes.length > startBeat);
}
