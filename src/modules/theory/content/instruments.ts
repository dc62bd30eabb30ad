import type { Article } from '../article';
import { citeWikipedia, SOURCES } from '../sources';

export const INSTRUMENT_FAMILY: Article = {
  id: 'instruments',
  title: 'The instrument family',
  summary: 'Bars, kettles, gongs and drums',
  introduction:
    'A gamelan looks like a crowd, but its instruments fall into a few families, each with its own job. Choose one and play it.',
  sections: [
    {
      heading: 'The core melody',
      paragraphs: [
        'The saron family has thick bronze bars, running from low on the left to high on the right. The large [demung](saronDemung) and the middle-sized [saron](saron) play the core melody, and the small [peking](saronPeking) doubles its notes. The [slenthem](slenthem) plays the same melody low and softly, on thin bars over tubes.',
        'Bronze rings for a long time, so the player stops each bar while striking the next. This damping keeps the melody clear.',
      ],
    },
    {
      heading: 'The decoration',
      paragraphs: [
        'A bonang is two rows of small kettles. The [bonang barung](bonangBarung) leads by anticipating the melody, and often plays the opening solo. The [bonang panerus](bonangPanerus) is an octave higher and twice as fast. The kettles are not in scale order, and can be moved to suit the mode.',
        'The [gendér](gender) has thin bars over tubes and is played with two mallets, in soft patterns that lead towards the melody’s main notes. A full set has three: one for sléndro and two for pélog. The [gambang](gambang) has wooden bars, which need no damping, and plays fast runs in octaves.',
      ],
    },
    {
      heading: 'The punctuation',
      paragraphs: [
        'The [kenong](kenong) are large kettles that rest on cords around their player, with the [kethuk](kethuk) and [kempyang](kempyang) close by. At the back, the [kempul](kempul) hang from a rack beside the gongs. The [gong ageng](gongAgeng) is the largest and lowest instrument of all. In a [lancaran](lancaran), the middle-sized [gong suwukan](gongSuwukan) ends the inner cycles, saving the great gong for the last.',
      ],
    },
    {
      heading: 'The leader, and the rest',
      paragraphs: [
        'The [kendhang](kendhang) are two-headed drums, played with the hands. The drummer sets the tempo and cues each change. A large drum and the small *ketipung* are played as a pair, and the *ciblon* has a livelier style of its own.',
        'A complete ensemble also has the *rebab* (a fiddle), the *suling* (a flute), a zither and singers. They are not among this app’s recordings.',
      ],
    },
  ],
  sources: [
    SOURCES.uncIntroduction,
    SOURCES.worldMusicPeking,
    SOURCES.koizumiSlenthem,
    SOURCES.groveGender,
    SOURCES.groveKendang,
    SOURCES.sumarsamGong,
    citeWikipedia('Lancaran'),
    citeWikipedia('Gambang'),
    citeWikipedia('Kendang'),
  ],
};
