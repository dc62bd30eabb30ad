import type { Step } from '../composition/track';
import { STANDARD_STYLE } from './notationStyles';
import { tokenize } from './tokenize';

/** Reads notation in the app's own style, such as `.6.5 .1'.(6,)`, as one step per symbol. */
export function parseSteps(text: string): Step[] {
  const { tokens, unreadableSymbols } = tokenize(text, STANDARD_STYLE);
  if (unreadableSymbols.length > 0) {
    throw new SyntaxError(`text has the unknown symbol "${unreadableSymbols[0]}": ${text}`);
  }
  return tokens.map(token => token.step);
}
