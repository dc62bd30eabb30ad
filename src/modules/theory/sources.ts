import type { Source } from '../repertoire/sources';

export function citeWikipedia(title: string): Source {
  return { title, publisher: 'Wikipedia' };
}

export const SOURCES = {
  allMusicGamelan: { title: 'Gamelan', publisher: 'AllMusic' },
  balineseGamelan: { title: 'Balinese gamelan', publisher: 'lukisanwayangkaca.blogspot.com' },
  groveGender: { title: 'Gender', publisher: 'Grove Dictionary of Music' },
  groveKendang: { title: 'Kendang', publisher: 'Grove Dictionary of Music' },
  koizumiSlenthem: {
    author: 'Koizumi collection',
    title: 'Gendèr panembung',
    publisher: 'Tokyo University of the Arts',
  },
  recordings: {
    author: 'Digitópia',
    title: 'Casa da Música’s Virtual Gamelan',
    publisher: 'Casa da Música',
  },
  rootsKettleGongs: { title: 'Kettle gongs on stand', publisher: 'Roots.gov.sg' },
  scalaArchive: {
    author: 'Surjodiningrat and others',
    title: 'slendro_av',
    publisher: 'Scala scale archive',
  },
  sumarsamGong: {
    author: 'Sumarsam',
    title: 'Gong',
    publisher: 'Wesleyan Virtual Instrument Museum',
  },
  uncIntroduction: {
    author: 'Gamelan Nyai Saraswati',
    title: 'A Brief Introduction to Gamelan Music',
    publisher: 'University of North Carolina',
  },
  unescoGamelan: { title: 'Decision 16.COM 8.b.16', publisher: 'UNESCO' },
  vetterPalaceGamelans: { title: 'Types of Palace Gamelans', publisher: 'Grinnell College' },
  vitaleKotekan: {
    author: 'Wayne Vitale',
    title: 'Kotekan: the technique of interlocking parts in Balinese music',
    publisher: 'American Gamelan Institute, 1990',
  },
  worldMusicPeking: {
    title: 'Instruments of the Central Javanese Gamelan: Peking',
    publisher: 'Center for World Music',
  },
} as const satisfies Record<string, Source>;
