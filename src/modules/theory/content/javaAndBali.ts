import type { Article } from '../article';
import { citeWikipedia, SOURCES } from '../sources';

export const JAVA_AND_BALI: Article = {
  id: 'javaAndBali',
  title: 'Java and Bali',
  summary: 'Two islands, two ways to play',
  introduction:
    'Java and Bali are neighbours, and both have gamelan. The instruments are related, but the two islands make very different music with them.',
  sections: [
    {
      heading: 'Java: layers around one melody',
      paragraphs: [
        'In Central Java, many versions of one melody sound at once. The [saron](saron) states it simply. The [bonang](bonangBarung) anticipates it, the [gendér](gender) weaves soft patterns towards its main notes, and the wooden [gambang](gambang) runs quickly above. A full ensemble adds a fiddle, a flute, a zither, solo singing and a chorus.',
        'The music can also stretch. When the beat slows down far enough, the decorating instruments double their strokes to fill the new space. These levels of density are called *irama*. The core melody may be moving very slowly while the surface stays busy.',
      ],
    },
    {
      heading: 'Bali: one line, shared',
      paragraphs: [
        'Balinese music favours speed, and parts that are fixed in advance. Its signature is [kotekan](telu), in which two groups play incomplete patterns that lock into a single, very fast line. Underneath moves a slower melody, the *pokok*.',
        'The most popular Balinese ensemble is the *gong kebyar*, which appeared around 1915 and uses five tones. Its name means to flare up or burst open, after its sudden changes of speed and loudness. Wooden mallets strike bronze-keyed *gangsa*, beside a row of small gongs called the *reyong*, and two drums lead.',
      ],
    },
    {
      heading: 'Still or shimmering',
      paragraphs: [
        'You can often tell the islands apart from one long note. Balinese instruments are made in pairs, with one tuned slightly higher than its partner. Struck together, the two pitches beat against each other, and the sound shimmers. The instruments of a Javanese set agree closely, so their notes blend.',
      ],
    },
    {
      heading: 'What you hear in this app',
      paragraphs: [
        'These instruments are Javanese, and so are the forms and the traditional pieces. The Kotekan Lab borrows Balinese patterns and plays them on the same Javanese bronze. It shows how the parts fit, but it does not have the shimmer or the attack of a Balinese ensemble. Java has an interlocking technique of its own, [imbal](javaneseImbal), and the Lab plays that too.',
      ],
    },
  ],
  sources: [
    SOURCES.allMusicGamelan,
    SOURCES.vitaleKotekan,
    SOURCES.uncIntroduction,
    SOURCES.balineseGamelan,
    citeWikipedia('Irama'),
    citeWikipedia('Pelog'),
    citeWikipedia('Imbal'),
    citeWikipedia('Gamelan gong kebyar'),
  ],
};
