import { FORMS, type Piece } from './piece';
import { SOURCES } from './sources';

const WILUJENG_LABELS = ['Ompak, the main section', 'Ngelik, the higher section'];
const WILUJENG_SECTIONS =
  'It has two gongan. The ompak, the main section, is played twice; after that it takes turns with the ngelik, a higher section that is sung in a full ensemble.';
const LADRANG_FORM =
  'A ladrang has 32 beats from one gong to the next. The kenong divides them into four phrases, and the small kempyang and kethuk keep the pulse between.';

export const PIECES: readonly Piece[] = [
  {
    id: 'gangsaran',
    name: 'Gangsaran',
    form: FORMS.lancaran,
    tuning: 'both',
    pathet: null,
    tagline: 'A single driving tone',
    buka: null,
    gongan: ['.2.2 .2.2 .2.2 .2.(2)'],
    context: [
      'Gangsaran is a lancaran, a quick cycle of 16 beats, on one repeated tone, here 2. With no melody to follow, the ear is free for the cycle itself: four kenong strokes, three kempul strokes and the gong. One Indonesian school course teaches it first.',
      'The name comes from gangsar, “running smoothly”. The piece belongs to the music of wayang, the shadow theatre, and can also close another piece. At the palace of Yogyakarta it is joined to Roning Tawang to accompany Lawung, a men’s warrior dance with long poles.',
    ],
    editorialNote:
      'We found descriptions of Gangsaran but no score, so the tone and its rhythm are our choice. The drumming is borrowed from the lancaran.',
    sources: [
      SOURCES.lancaran,
      SOURCES.gangsaranCourse,
      SOURCES.kratonJogja,
      SOURCES.guntursari,
      SOURCES.lancaranDrumming,
    ],
  },
  {
    id: 'kebo-giro',
    name: 'Kebo Giro',
    form: FORMS.lancaran,
    tuning: 'pelog',
    pathet: 'barang',
    tagline: 'Played at weddings',
    buka: '5672 7372 767(5)',
    gongan: [
      '.6.5 .3.2 .3.2 .6.(5)',
      '.6.5 .3.2 .3.2 .6.(5)',
      '.6.5 .6.7 .6.7 .6.(5)',
      '.6.5 .6.7 .6.7 .6.(5)',
      '.7.6 .3.2 .3.2 .6.(5)',
    ],
    context: [
      'Kebo Giro is heard at Javanese weddings, at temu manten, the meeting of the bride and groom. Kebo means water buffalo.',
      'It is a lancaran: a quick cycle of 16 beats, with a melody note on every second one. Each of its five gongan, or rounds of the cycle, comes home to 5. After the fifth, the players return to the first.',
    ],
    editorialNote: 'Our two scores agree on every note, and on the buka, the opening solo.',
    sources: [SOURCES.letYouKnow, SOURCES.lancaranDrumming, SOURCES.keboGiroMeaning],
  },
  {
    id: 'manyar-sewu',
    name: 'Manyar Sewu',
    form: FORMS.lancaran,
    tuning: 'slendro',
    pathet: 'manyura',
    tagline: 'A common first piece',
    buka: null,
    gongan: [
      '.5.3 .5.3 .5.3 .6.(5)',
      '.6.5 .6.5 .6.5 .3.(2)',
      ".3.2 .3.2 .3.2 .1'.(6)",
      ".1'.6 .1'.6 .1'.6 .5.(3)",
    ],
    context: [
      'Manyar Sewu is often one of the first pieces that a player learns. It is a lancaran: a quick cycle of 16 beats, with a melody note on every second one.',
      'Each gongan, or round of the cycle, plays one pair of notes three times and then a new pair at the gong. That new pair is the one that the next gongan repeats, so the piece always tells you what is coming.',
    ],
    editorialNote: 'We could not read the buka, the opening solo, in our source, and leave it out.',
    sources: [SOURCES.manyarSewu, SOURCES.lancaran, SOURCES.lancaranDrumming],
  },
  {
    id: 'udan-mas',
    name: 'Udan Mas',
    form: FORMS.bubaran,
    tuning: 'pelog',
    pathet: 'barang',
    tagline: '“Golden Rain”',
    buka: '.7,7,7, 5,6,7,2 .7,6,5, 6,7,6,(5,)',
    gongan: [
      '6,5,3,2, 6,5,3,2, .3,2,3, 6,5,3,(2,)',
      '6,5,3,2, 6,5,3,2, .3,2,3, 6,5,3,(2,)',
      '7,5,6,7, 5,6,7,2 .7,6,5, 6,7,6,(5,)',
      '7,5,6,7, 5,6,7,2 .7,6,5, 6,7,6,(5,)',
    ],
    context: [
      'Udan Mas means “Golden Rain”. It is played as the audience leaves.',
      'It is a bubaran. The gong, kenong and kempul fall as they do in a lancaran, but the pace is slower and the melody has a note on most beats. Each of its two lines is played twice.',
    ],
    editorialNote:
      'A bubaran has its own drumming. We found no notation for it, so this version has no drum.',
    sources: [SOURCES.letYouKnow, SOURCES.udanMas, SOURCES.lancaran],
  },
  {
    id: 'wilujeng-slendro',
    name: 'Wilujeng',
    form: FORMS.ladrang,
    tuning: 'slendro',
    pathet: 'manyura',
    tagline: 'Two sections in turn',
    buka: '.132 6,123 1132 .12(6,)',
    gongan: [
      '2123 2126, 33.. 6532 5653 2126, 2123 212(6,)',
      "..6. 1'51'6 3561' 6532 66.. 1'51'6 1'1'32 .12(6,)",
    ],
    gonganLabels: WILUJENG_LABELS,
    repeatsFirstGongan: true,
    context: [
      `Wilujeng is played in both tunings, and this is its sléndro version. ${WILUJENG_SECTIONS}`,
      LADRANG_FORM,
    ],
    editorialNote: 'The scores that we compared agree on this melody.',
    sources: [SOURCES.yale, SOURCES.gamelanScript, SOURCES.karya, SOURCES.ladrang],
  },
  {
    id: 'wilujeng-pelog',
    name: 'Wilujeng',
    form: FORMS.ladrang,
    tuning: 'pelog',
    pathet: 'barang',
    tagline: 'The same piece in pélog',
    buka: '.7,32 6,7,23 7,7,32 .7,5,(6,)',
    gongan: [
      '27,23 27,5,6, 33.. 6532 5653 27,5,6, 27,23 27,5,(6,)',
      '..6. 7576 3567 6532 66.. 7576 7732 .7,5,(6,)',
    ],
    gonganLabels: WILUJENG_LABELS,
    repeatsFirstGongan: true,
    context: [
      'This is Wilujeng carried over into pélog. Compare it with the sléndro version: most of the 1s have become the 7 just below. When musicians change tuning they substitute a tone, and never leave a hole.',
      WILUJENG_SECTIONS,
      LADRANG_FORM,
    ],
    editorialNote: 'This version of the melody rests on a single score, Rainer Schütz’s.',
    sources: [SOURCES.gamelanScript, SOURCES.ladrang],
  },
  {
    id: 'pangkur',
    name: 'Pangkur',
    form: FORMS.ladrang,
    tuning: 'slendro',
    pathet: 'sanga',
    tagline: 'Settles on low 5',
    buka: '.2.1 .2.1 2211 .6,.(5,)',
    gongan: ['2126, 216,5, 6521 3216, 2321 5321 3216, 216,(5,)'],
    context: [
      'Pangkur is a ladrang in sanga, one of the three pathet, or modes, of sléndro. Its melody fills a single gongan, one round of the cycle, and settles on low 5 at the gong. In a night of shadow theatre, the music of sanga comes in the middle, after nem and before manyura.',
      LADRANG_FORM,
    ],
    editorialNote:
      'Our two scores agree on the melody but differ in the buka, the opening solo. We use the one in the Yale corpus.',
    sources: [SOURCES.yale, SOURCES.ladrang, SOURCES.slendro, SOURCES.gamelanScript],
  },
  {
    id: 'asmaradana',
    name: 'Asmaradana',
    form: FORMS.ladrang,
    tuning: 'slendro',
    pathet: 'manyura',
    tagline: 'A note on every beat',
    buka: '.3.2 .3.2 3322 .1.(6,)',
    gongan: ['2126, 2123 5321 3231 6321 3216, 5321 321(6,)'],
    context: [
      'Asmaradana is a ladrang in manyura, the pathet, or mode, of the last part of a night of shadow theatre. Its melody fills a single gongan, one round of the cycle. It has a note on every beat, and comes to rest on low 6.',
      LADRANG_FORM,
    ],
    editorialNote:
      'The melody is from the Yale corpus. Evan Laforge’s score confirms the buka, the opening solo.',
    sources: [SOURCES.yale, SOURCES.karya, SOURCES.ladrang, SOURCES.slendro, SOURCES.gamelanScript],
  },
];

export function findPiece(pieceId: string): Piece | undefined {
  return PIECES.find(piece => piece.id === pieceId);
}
