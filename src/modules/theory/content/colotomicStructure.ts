import { SOURCES as PIECE_SOURCES } from '../../repertoire/sources';
import type { Article } from '../article';
import { citeWikipedia } from '../sources';

export const COLOTOMIC_STRUCTURE: Article = {
  id: 'colotomicStructure',
  title: 'Colotomic structure',
  summary: 'How gongs turn time into a circle',
  introduction:
    'Gongs of different sizes divide Javanese music into cycles within cycles. Start with the largest, then add one layer at a time.',
  sections: [
    {
      heading: 'The weight comes last',
      paragraphs: [
        'Much Western music leans on the first beat of a bar. Javanese music leans on the last. Beats come in groups of four, called *gatra*, and the fourth is the strong one, the *seleh*. A whole cycle, a *gongan*, works the same way: everything travels towards the gong on its final beat.',
        'That is why the wheel shows the gong at the top, with beat 1 just after it. Try hearing the gong as an arrival.',
      ],
    },
    {
      heading: 'Four voices',
      paragraphs: [
        'Marking time with particular instruments in this way is called *colotomy*. Say the names aloud: each one imitates the instrument’s sound.',
        'The [gong](gongAgeng) closes the cycle. The [kenong](kenong), a large kettle, closes each main phrase, and always joins the gong on the last. The [kempul](kempul), a smaller hanging gong, falls halfway between kenong strokes. The little [kethuk](kethuk) fills the gaps that remain.',
        'One stroke is left out. Just after the gong, the first place for a kempul stays silent. This rest is the *wela*, and you can see it as a gap on the wheel.',
      ],
    },
    {
      heading: 'Three forms',
      paragraphs: [
        'The pattern of strokes gives a piece its form, and many different melodies share each one.',
        'A [lancaran](lancaran) is quick. It has 16 beats, with four kenong strokes and three on the kempul. Its melody usually has a note on every second beat.',
        'A [ketawang](ketawang) also has 16 beats, but only two kenong strokes and one kempul, so it feels far more spacious.',
        'A [ladrang](ladrang) has phrases as long as a ketawang’s, and twice as many: 32 beats, four kenong strokes and three on the kempul. In these last two forms a small, high kettle, the [kempyang](kempyang), also sounds on every odd beat. The wheel leaves it out.',
        'Kenong and kempul usually take their pitch from the melody. Once you know the pattern, any stroke helps you find your place.',
      ],
    },
  ],
  sources: [
    citeWikipedia('Colotomy'),
    citeWikipedia('Lancaran'),
    citeWikipedia('Ketawang'),
    citeWikipedia('Kempul'),
    citeWikipedia('Kempyang and ketuk'),
    PIECE_SOURCES.ladrang,
    PIECE_SOURCES.gamelanScript,
  ],
};
