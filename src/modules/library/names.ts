import { UNTITLED_NAME } from '../composition/composition';

export const MAX_NAME_LENGTH = 60;

const COPY_NUMBER_PATTERN = / \((\d{1,3})\)$/;

/** Composes accents, trims, and turns each run of spaces and control characters into one space. */
function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function getNameLength(text: string): number {
  return Array.from(normalizeName(text)).length;
}

function truncateName(name: string, maxLength: number): string {
  return Array.from(name).slice(0, maxLength).join('').trimEnd();
}

/** Returns what to tell the user about a typed name, or null if it is valid. */
export function getNameError(text: string): string | null {
  const length = getNameLength(text);
  if (length === 0) {
    return 'Enter a name.';
  }
  return length > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer.` : null;
}

/** Makes any text a valid name that none of `items` has, adding " (2)", " (3)" and so on. */
export function createUniqueName(text: string, items: readonly { name: string }[]): string {
  const takenNames = new Set(items.map(item => item.name));
  const requestedName = truncateName(normalizeName(text), MAX_NAME_LENGTH) || UNTITLED_NAME;
  const stem = requestedName.replace(COPY_NUMBER_PATTERN, '');
  let copyNumber = Number(COPY_NUMBER_PATTERN.exec(requestedName)?.[1] ?? 1);
  let name = requestedName;
  while (takenNames.has(name)) {
    const suffix = ` (${++copyNumber})`;
    name = truncateName(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
