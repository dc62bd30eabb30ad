import { UNTITLED_NAME } from '../composition/composition';

/** File systems allow 255 bytes. The rest is room for a receiver's " (2)" and decomposed accents. */
const MAX_FILE_NAME_BYTE_COUNT = 200;

const SEPARATORS = /[/\\:|]+/g;
/** What Windows forbids, control characters, unpaired surrogates and text direction overrides. */
const FORBIDDEN_CHARACTERS = /[*?<>\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
/** A leading dot hides a file, and a leading dash reads as a command-line option. */
const EDGE_PUNCTUATION = /^[ .-]+|[ .-]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

const textEncoder = new TextEncoder();

function replaceUnsafeCharacters(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/: /g, ' - ')
    .replace(SEPARATORS, '-')
    .replace(/"/g, "'")
    .replace(/ +/g, ' ')
    .replace(EDGE_PUNCTUATION, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  const codePoints = [...text];
  while (textEncoder.encode(codePoints.join('')).length > maxByteCount) {
    codePoints.pop();
  }
  return codePoints.join('').trimEnd();
}

/**
 * Returns "title.extension" or "title - part.extension", valid on iOS, Android, macOS and Windows.
 * Every script and emoji is kept. Only `title` is shortened, so distinct parts give distinct names.
 */
export function createFileName(title: string, extension: string, part?: string): string {
  const suffix = `${part ? ` - ${replaceUnsafeCharacters(part)}` : ''}.${extension}`;
  const maxTitleByteCount = MAX_FILE_NAME_BYTE_COUNT - textEncoder.encode(suffix).length;
  const safeTitle = truncateToByteCount(replaceUnsafeCharacters(title), maxTitleByteCount);
  return `${safeTitle || UNTITLED_NAME}${suffix}`;
}
