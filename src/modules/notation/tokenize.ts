import type { Step } from '../composition/track';
import type { Modifier, NotationStyle } from './notationStyles';

const MAX_OCTAVE_MARK_COUNT = 2;

export interface Token {
  step: Step;
  /** 1, or less under a beam. */
  readonly duration: number;
  readonly column: number;
  stroke?: Modifier['stroke'];
}

interface TokenizedText {
  readonly tokens: Token[];
  readonly unreadableSymbols: string[];
}

/** White space, bar lines and repeat brackets. */
export function isSeparator(symbol: string): boolean {
  return /[\s|/:_[\]{};]/.test(symbol);
}

/** Returns false if `modifier` cannot apply to the token, as an octave mark on a rest cannot. */
export function applyModifier(token: Token, { octaveShift, stroke }: Modifier): boolean {
  if (stroke && token.stroke !== 'gong') {
    token.stroke = stroke;
  }
  if (!octaveShift) {
    return true;
  }
  if (!token.step || Math.abs(token.step.octave + octaveShift) > MAX_OCTAVE_MARK_COUNT) {
    return false;
  }
  token.step = { degree: token.step.degree, octave: token.step.octave + octaveShift };
  return true;
}

/** Reads the notes of one normalized line. */
export function tokenize(text: string, style: NotationStyle): TokenizedText {
  const tokens: Token[] = [];
  const unreadableSymbols: string[] = [];
  let prefixSymbols: string[] = [];
  let adjacentToken: Token | null = null;
  /** The beats that remain under each open beam, innermost last. */
  let beams: { duration: number; remaining: number }[] = [];

  const addToken = (step: Step, column: number): Token => {
    const duration = beams.at(-1)?.duration ?? 1;
    beams = beams
      .map(beam => ({ ...beam, remaining: beam.remaining - duration }))
      .filter(beam => beam.remaining > 0);
    const token = { step, duration, column };
    tokens.push(token);
    unreadableSymbols.push(
      ...prefixSymbols.filter(symbol => !applyModifier(token, style.prefixes[symbol])),
    );
    prefixSymbols = [];
    return token;
  };

  for (const [column, symbol] of [...text].entries()) {
    const suffix = style.suffixes[symbol];
    const prefix = style.prefixes[symbol];
    // A closing bracket may stand apart from its note, as in "( 5 )".
    const suffixTarget = symbol === ')' ? tokens.at(-1) : adjacentToken;

    if (symbol in style.steps) {
      adjacentToken = addToken(style.steps[symbol], column);
    } else if (prefix) {
      prefixSymbols.push(symbol);
      if (prefix.beamDuration) {
        beams.push({ duration: prefix.beamDuration, remaining: 2 * prefix.beamDuration });
      }
    } else if (isSeparator(symbol)) {
      adjacentToken = null;
    } else if (!suffix || !suffixTarget || !applyModifier(suffixTarget, suffix)) {
      unreadableSymbols.push(symbol);
    }
  }
  return { tokens, unreadableSymbols: [...unreadableSymbols, ...prefixSymbols] };
}
