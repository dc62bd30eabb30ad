import { SOURCES as PIECE_SOURCES } from '../../repertoire/sources';
import type { Article } from '../article';
import { citeWikipedia, SOURCES } from '../sources';

export const CULTURAL_CONTEXT: Article = {
  id: 'culture',
  title: 'Cultural context',
  summary: 'Weddings, palaces and shadow plays',
  introduction:
    'Gamelan is played at rituals, ceremonies, theatre and concerts, by men, women and children. At its heart hangs the great gong.',
  sections: [
    {
      heading: 'Music for an occasion',
      paragraphs: [
        'Many pieces have a particular job. At a Javanese wedding, [Kebo Giro](keboGiro) is played for the meeting of the bride and groom. At the palace of Yogyakarta, [Gangsaran](gangsaran), a piece on one repeated tone, is part of the music for Lawung, a warrior dance in which men carry long poles. [Udan Mas](udanMas), “Golden Rain”, is played as an audience leaves.',
        'Puspawarna, “kinds of flowers”, is a [ketawang](ketawang) for the entrance of a prince. It is attributed to Mangkunegara IV, who reigned from 1853 to 1881. It has travelled a long way: a recording is on the Golden Record aboard the Voyager spacecraft.',
      ],
    },
    {
      heading: 'A night of shadows',
      paragraphs: [
        'In *wayang kulit*, the shadow theatre, a single puppeteer called the *dalang* tells stories from the Ramayana and the Mahabharata. The gamelan accompanies the play, which can last all night.',
        'The music also marks the passing hours. It moves through the three modes of [sléndro](slendro) in a set order: first nem, then sanga, and finally manyura. UNESCO proclaimed wayang a masterpiece of humanity’s heritage in 2003.',
      ],
    },
    {
      heading: 'Good manners',
      paragraphs: [
        'The instruments are treated with respect, and a set may have a name of its own. The [gong ageng](gongAgeng) is the most honoured of them, and may be offered flowers and incense.',
        'If you are invited to play, remember two things. Take off your shoes, and never step over an instrument. Walk around it, even if that is the long way.',
      ],
    },
    {
      heading: 'Old, and very much alive',
      paragraphs: [
        'Early forms of these instruments appear in the stone reliefs of Borobudur, in Central Java. In 2021, UNESCO added gamelan to its list of the Intangible Cultural Heritage of Humanity.',
        'An app can teach your ears the tunings and the cycles. The rest comes from sitting among other players and listening to them. If there is a group near you, ask to visit.',
      ],
    },
  ],
  sources: [
    SOURCES.unescoGamelan,
    PIECE_SOURCES.kratonJogja,
    PIECE_SOURCES.guntursari,
    PIECE_SOURCES.keboGiroMeaning,
    SOURCES.rootsKettleGongs,
    PIECE_SOURCES.slendro,
    citeWikipedia('Wayang'),
    citeWikipedia('Wayang kulit'),
    citeWikipedia('Puspawarna'),
    citeWikipedia('Udan Mas'),
    citeWikipedia('Gong ageng'),
  ],
};
