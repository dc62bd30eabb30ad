import type { Article } from '../article';
import { citeWikipedia, SOURCES } from '../sources';

export const TUNINGS_ARTICLE: Article = {
  id: 'tunings',
  title: 'Pélog & Sléndro',
  summary: 'Two tunings, and neither is a piano’s',
  introduction:
    'A full gamelan is two sets of instruments, one for each tuning, or *laras*. Neither matches a piano. Listen first.',
  sections: [
    {
      heading: 'Five even steps',
      paragraphs: [
        '[Sléndro](slendro) divides the octave into five nearly equal steps. Its tones are numbered 1, 2, 3, 5 and 6. Nothing is missing: there is simply no tone called 4 or 7.',
        'Steps are measured in *cents*. From one piano key to the next is 100 cents, and an octave is 1,200. On this saron, every sléndro step is between 220 and 260 cents: more than two piano keys, and less than three.',
      ],
    },
    {
      heading: 'Seven uneven steps',
      paragraphs: [
        '[Pélog](pelog) has seven tones, with narrow steps and wide ones. Look at the gap between 3 and 4, then at how close 4 is to 5.',
        'A piece mostly keeps to five of the seven. The set 1 2 3 5 6 is called *bem*, and 2 3 5 6 7 is called *barang*. Tone 4 can stand in for one of its neighbours, and some instruments, such as the [gendér](gender), do not have it at all.',
      ],
    },
    {
      heading: 'Where they meet',
      paragraphs: [
        'Tap 6 on both sides. On this set it is the same pitch, and the two tunings part ways on either side of it. Now tap both 1s. They share a number, but they are more than a piano key apart. A digit names a bar, not a fixed pitch.',
        'Each tuning has three modes, called *pathet*. In sléndro they are nem, sanga and manyura. In pélog they are lima, nem and barang. The full title of a piece gives its form, its name, its tuning and its mode: Lancaran Kebo Giro, pélog barang.',
      ],
    },
    {
      heading: 'No two sets alike',
      paragraphs: [
        'There is no standard pélog or sléndro. Each gamelan has its own version, so one piece takes on a different colour from set to set. Even the octave can be a little wide: across thirty sléndro sets that were measured, it averaged 1,208 cents. If these notes sound out of tune at first, keep listening. They are in tune with each other.',
      ],
    },
  ],
  sources: [
    citeWikipedia('Slendro'),
    citeWikipedia('Pelog'),
    citeWikipedia('Pathet'),
    SOURCES.groveGender,
    SOURCES.vetterPalaceGamelans,
    SOURCES.scalaArchive,
    SOURCES.recordings,
  ],
};
