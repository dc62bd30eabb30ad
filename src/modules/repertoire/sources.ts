/** A work that a text or a notation rests on. */
export interface Source {
  /** Absent where the work names no author. */
  readonly author?: string;
  readonly title: string;
  readonly publisher: string;
}

/** Returns a citation such as `Evan Laforge, “Karya”, GitHub`. */
export function formatSource({ author, title, publisher }: Source): string {
  return [author, `“${title}”`, publisher].filter(Boolean).join(', ');
}

export const SOURCES = {
  gamelanScript: { author: 'Rainer Schütz', title: 'gamelanScript', publisher: 'GitHub, 2012' },
  gangsaranCourse: {
    author: 'Tim Guru Pengajar TKD',
    title: 'Memainkan Gending Bentuk Gangsaran',
    publisher: 'Scribd',
  },
  guntursari: { title: 'K.K. Guntursari', publisher: 'Grinnell College' },
  karya: { author: 'Evan Laforge', title: 'Karya', publisher: 'GitHub' },
  keboGiroMeaning: {
    title: 'Makna & Filosofi Gendhing Kebo Giro',
    publisher: 'syehhakediri.blogspot.com',
  },
  kratonJogja: { title: 'Gendhing Gangsaran Roning Tawang', publisher: 'Kraton Jogja' },
  ladrang: { title: 'Ladrang', publisher: 'Indonesian Wikipedia' },
  lancaran: { title: 'Lancaran', publisher: 'Wikipedia' },
  lancaranDrumming: { title: 'Notasi kendang lancaran', publisher: 'salgamelan.wordpress.com' },
  letYouKnow: { author: 'SuraBaka', title: 'Let You Know Karawitan', publisher: 'GitHub' },
  manyarSewu: { title: 'Not angka Manyar Sewu', publisher: 'senijeparaku.blogspot.com' },
  slendro: { title: 'Sléndro', publisher: 'Javanese Wikibooks' },
  udanMas: { title: 'Udan Mas', publisher: 'Wikipedia' },
  yale: { author: 'eyequeue', title: 'Yale balungan corpus', publisher: 'GitHub' },
} as const satisfies Record<string, Source>;
