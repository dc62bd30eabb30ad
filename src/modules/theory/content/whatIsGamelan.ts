import type { Article } from '../article';
import { citeWikipedia, SOURCES } from '../sources';

export const WHAT_IS_GAMELAN: Article = {
  id: 'whatIsGamelan',
  title: 'What is gamelan?',
  summary: 'An orchestra of bronze, learned by ear',
  introduction:
    'Gamelan is an orchestra from Indonesia, made mostly of tuned bronze. Strike a few bars, then hear the whole ensemble. Any underlined name will sound when you tap it.',
  sections: [
    {
      heading: 'One set, many players',
      paragraphs: [
        'The name comes from *gamel*, to hammer. It means the ensemble, and also the set of instruments itself. The instruments of a set are tuned to one another and to no outside standard, so no two sets sound quite alike. Some even have a personal name.',
        'Every sound in this app was recorded from a single Javanese set, kept at Casa da Música in Porto, and its tuning is left as it is.',
      ],
    },
    {
      heading: 'Four things to listen for',
      paragraphs: [
        'Start in the middle. The [saron](saron) plays a plain, even melody called the *balungan*, the skeleton of the piece. The deeper [demung](saronDemung) and the soft [slenthem](slenthem) play it too.',
        'Above it, other instruments fill the time between its notes. The [peking](saronPeking) doubles each one, while the [bonang](bonangBarung) runs a little ahead and announces what is coming.',
        'Below it, gongs divide the melody as punctuation divides a sentence. The [kenong](kenong) ends each phrase, and the great [gong ageng](gongAgeng) ends the whole cycle.',
        'Through it all runs the [kendhang](kendhang), the drum. There is no conductor. The drummer sets the speed and signals the changes and the ending, sharing the lead with the player of the *rebab*, a bowed fiddle.',
      ],
    },
    {
      heading: 'Music that goes round',
      paragraphs: [
        'A piece opens with a short solo, the *buka*, which arrives on a stroke of the gong. From there the music travels from gong to gong. The number of repeats is left open, so the players keep listening for the signal to move on or to finish.',
        'Gamelan is learned mainly by ear. When Javanese musicians do write a melody down, they use *kepatihan*, a notation devised in Surakarta around 1900. Each digit is a tone. A dot above or below it means a higher or lower octave, and a dot on its own is a beat with no new stroke. Those are the numbers that you see throughout this app.',
      ],
    },
  ],
  sources: [
    SOURCES.uncIntroduction,
    SOURCES.unescoGamelan,
    SOURCES.vetterPalaceGamelans,
    SOURCES.groveKendang,
    citeWikipedia('Balungan'),
    citeWikipedia('Gamelan notation'),
    SOURCES.recordings,
  ],
};
