/** What a chat app, a mail program or Markdown adds to a text. No style uses any of it. */
const DECORATIONS: readonly RegExp[] = [
  // "[10/01/27, 19:32] Budi:" and "10/01/27, 19.32 - Budi:".
  /^\u200e?\[?(?=.{0,12}\d\/\d)[\d/.:, ]{8,24}(\s?[ap]m)?(\]| -) [^:]{1,40}:/gi,
  /(https?:\/\/|www\.)\S+/gi,
  /\(?\b(\d{1,2}[./-]\d{1,2}[./-](19|20)\d\d|(19|20)\d\d-\d\d-\d\d)\b\)?/g,
  // A time of day on its own line.
  /^\s*\d{1,2}:\d\d(\s?[ap]m)?\s*$/gi,
  // A quotation sign, a code fence, or a bullet before a whole gatra.
  /^\s*(>+\s|```|[•*]\s+(?=\S{4}))/g,
  // Emoji, with their modifiers.
  /[\u2600-\u27bf\u{1f000}-\u{1faff}]\ufe0f?/gu,
];
/** Text between quotation marks, or between Markdown's marks for emphasis and code. */
const ENCLOSED_TEXT = /(?<!\S)([*`"“]{1,2})([^*`"“”]{4,})([*`"”]{1,2})(?!\S)/g;

/** Returns as many spaces as `text` has code points, which keeps the columns after it. */
export function blankOut(text: string): string {
  return ' '.repeat([...text].length);
}

export function removeDecoration(line: string): string {
  return DECORATIONS.reduce((text, pattern) => text.replace(pattern, blankOut), line).replace(
    ENCLOSED_TEXT,
    (_, opening, text, closing) => blankOut(opening) + text + blankOut(closing),
  );
}
