const CIRCLED_ONE = 0x2460;

/** Returns a line in lower case, with one spelling for each symbol that has several. */
export function normalizeLine(line: string): string {
  return (
    line
      .replace(/[①-⑦]/g, circled => `(${circled.charCodeAt(0) - CIRCLED_ONE + 1})`)
      .replace(/[‘’′`´ʼ]/g, "'")
      .replace(/["“”″]/g, "''")
      .normalize('NFKD')
      .toLowerCase()
      // Accents, but not the combining octave dots U+0307 and U+0323.
      .replace(/[\u0300-\u0306\u0308-\u0322]/g, '')
      // Invisible characters, and a font's stray placeholder.
      .replace(/[\u200b-\u200f\u2060\ufeff\u00ad¤]/g, '')
      .replace(/[‐-―−]/g, '-')
      .replace(/[·•∙⋅●]/g, '.')
      .replace(/[‖│]/g, '|')
      .replace(/×/g, 'x')
  );
}
