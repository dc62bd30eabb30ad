import { SOURCES as PIECE_SOURCES } from '../../repertoire/sources';
import type { Article } from '../article';
import { citeWikipedia, SOURCES } from '../sources';

export const KOTEKAN: Article = {
  id: 'kotekan',
  title: 'Kotekan',
  summary: 'Two players, one very fast melody',
  introduction:
    'Kotekan is the Balinese art of splitting one fast melody between two parts. Here it is demonstrated on Javanese instruments. Hear each part alone, then both.',
  sections: [
    {
      heading: 'Polos and sangsih',
      paragraphs: [
        'The basic part, [polos](polos), keeps mainly to the beat. Its partner, [sangsih](sangsih), fills the gaps. Alone, each is a broken rhythm, full of holes. Together they make an unbroken line that can seem too fast for anyone to play.',
        'In Bali, kotekan belongs to the *gangsa*, which have bronze keys, and the *reyong*, a row of small gongs. It decorates a slower melody, the *pokok*. In the Kotekan Lab, your cell is the melody that the two parts work from.',
      ],
    },
    {
      heading: 'Three ways to interlock',
      paragraphs: [
        '[Nyog cag](nyogCag) is the simplest to describe. The two parts take alternate notes of one line, like two feet walking.',
        '[Kotekan telu](telu) is named for the number three. It uses three neighbouring tones. One part has the low and the middle tone, the other has the middle and the high, and both strike the middle one together. Because a pattern of three tones is turning against a beat of four strokes, the accents keep shifting.',
        '[Kotekan empat](empat) is named for four. One part has the lower two tones and the other has the upper two, so none is shared. The lowest and the highest sound together, about a fifth apart, and that ringing interval picks out a rhythm of its own.',
        'Telu and empat can each be played in more than one way. The Lab uses one figure of each, and moves it to land on every note of your cell.',
      ],
    },
    {
      heading: 'Java’s own: imbal',
      paragraphs: [
        'Javanese musicians interlock too. In [imbal](javaneseImbal), two bonang or two saron strike in strict alternation. Each player keeps to two tones, and the line that they make ends on an important note of the melody. On the bonang, a flourish called a *sekaran* usually follows. The names polos and sangsih belong to Bali, and are not used for these parts.',
        'The Lab begins with a simplified imbal of two notes each. Turn on “As played in Java” to hear the single strokes.',
      ],
    },
  ],
  sources: [
    SOURCES.vitaleKotekan,
    citeWikipedia('Kotekan'),
    citeWikipedia('Imbal'),
    PIECE_SOURCES.karya,
  ],
};
