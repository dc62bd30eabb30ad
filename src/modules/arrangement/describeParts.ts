import { isBubaran, type PartInstrument } from './arrangeMelody';
import type { BonangStyle } from './deriveParts';
import type { Melody } from './melody';

export const BONANG_STYLE_DESCRIPTIONS: Record<BonangStyle, string> = {
  gembyang: 'Octaves on the off-beats announce the note to come.',
  mipil: 'They rock between each pair of notes, ahead of the melody.',
  imbal: 'The two take turns, and are heard as one quick line.',
};

const BONANG_DESCRIPTIONS: Record<BonangStyle, { barung: string; panerus: string }> = {
  gembyang: { barung: 'The coming note, in octaves', panerus: 'Doubles the barung an octave up' },
  mipil: { barung: 'Leads into each pair of notes', panerus: 'The barung’s figure, twice as fast' },
  imbal: { barung: 'The on-beat half of the line', panerus: 'The off-beat half of the line' },
};

/** Returns what a derived part plays, in a few plain words. */
export function describePart(
  melody: Melody,
  instrument: PartInstrument,
  bonangStyle: BonangStyle,
): string {
  switch (instrument) {
    case 'saron':
      return 'The melody, bright and clear';
    case 'saronDemung':
      return 'The melody, an octave lower';
    case 'slenthem':
      return 'The melody, low and soft';
    case 'saronPeking':
      return melody.irama === 'lancar'
        ? 'The melody on top, a stroke on every beat'
        : 'The melody on top, two strokes a beat';
    case 'bonangBarung':
      return BONANG_DESCRIPTIONS[bonangStyle].barung;
    case 'bonangPanerus':
      return BONANG_DESCRIPTIONS[bonangStyle].panerus;
    case 'kempyang':
      return 'A light stroke on every odd beat';
    case 'kendhang':
      return isBubaran(melody)
        ? 'Lancaran drumming, which suits a note on every second beat'
        : 'The usual two-drum pattern of this form';
  }
}
