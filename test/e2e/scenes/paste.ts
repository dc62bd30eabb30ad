import { CLASS_NOTATION, pasteNotation } from '../steps/paste';
import type { Scene } from './scene';

const TEXTS = {
  'paste-empty': '',
  'paste-reading': CLASS_NOTATION,
  'paste-problem': 'Lancaran\n.6.5 .3.2 .3.2 .6.5\n.6.5 .3.2 3.2 .6.5\n.6.5 .3.? .3.2 .6.5',
  'paste-doubt': '6- 5- 3- 2- 3- 2- 6- 5-\n6- 5- 3- 2- 3- 2- 6- 5-',
};

export const pasteScenes: Scene[] = Object.entries(TEXTS).map(([name, text]) => ({
  name,
  setUp: page => pasteNotation(page, text),
}));
