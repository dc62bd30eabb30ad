import type { Article } from './article';
import { COLOTOMIC_STRUCTURE } from './content/colotomicStructure';
import { CULTURAL_CONTEXT } from './content/culture';
import { INSTRUMENT_FAMILY } from './content/instruments';
import { JAVA_AND_BALI } from './content/javaAndBali';
import { KOTEKAN } from './content/kotekan';
import { TUNINGS_ARTICLE } from './content/tunings';
import { WHAT_IS_GAMELAN } from './content/whatIsGamelan';

/** In reading order. */
export const ARTICLES: readonly Article[] = [
  WHAT_IS_GAMELAN,
  JAVA_AND_BALI,
  TUNINGS_ARTICLE,
  COLOTOMIC_STRUCTURE,
  KOTEKAN,
  INSTRUMENT_FAMILY,
  CULTURAL_CONTEXT,
];
