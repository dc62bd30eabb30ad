export type Section = 'melody' | 'buka' | 'ending' | 'otherPart';

const MAX_LABEL_WORD_COUNT = 3;
const OTHER_PART =
  /^\W*(kenong(?! ?\d)|kempul|keth?uk|kempyang|kendh?ang|drums?|bonang|bon|b[bp]|peking|pek|gender|gambang|rebab|siter|suling|gerong|vo[ck]al|sindh?en|saron p[ae]nerus)\b/;
/** The first match names the section, so "Buka bonang" is a buka. */
const SECTION_LABELS: readonly (readonly [Section, RegExp])[] = [
  ['buka', /^\W*(s )?((pem)?buk[ao]|bk\b|intro|opening)/],
  ['ending', /^\W*(s )?(suwuk|swk|ending|penutup)\b/],
  ['otherPart', OTHER_PART],
  [
    'melody',
    /^\W*(s )?([ou]mpak|(nge)?lik|merong|m?inggah|balungan|gongan|saron|demung|slenth?em|melody|lagu)\b|[:>]\s*$/,
  ],
];
/** The instruments that may each have a line for the same beats of the melody. */
const MELODY_PART = /^\W*(bal(?=ungan|\b)|saron( ?[12](?=\s*:))?|demung|slent)/;
/** A label whose notes follow its colon, or start the next line. */
const LABELLED_NOTES = /^[^:\n]{1,20}[:\n][^a-z1-7]*[1-7]/;
const DRUM_BUKA = /^\W*buk[ao]\W+(by )?(kendh?ang|drum)/;
/** Words about a part, in brackets or with a verb, which are not the heading of its notes. */
const PART_REMARK =
  /^\s*\(.*\)\s*$|\b(masuk|mlebu|mulai|berhenti|enters?|starts?|stops?|joins?|plays?|comes?|only|saja)\b[^:]*$/;

/** Returns the part that holds the melody: the balungan if a line names it, else the first named. */
export function findMelodyPart(lines: readonly string[]): string | undefined {
  const parts = lines
    .filter((line, index) => LABELLED_NOTES.test(`${line}\n${lines[index + 1] ?? ''}`))
    .flatMap(line => line.match(MELODY_PART)?.[1] ?? []);
  return parts.includes('bal') ? 'bal' : parts.at(0);
}

/** Returns the section that a normalized label names. */
export function findSection(label: string, melodyPart: string | undefined): Section | undefined {
  if (label.trim().split(/\s+/).length > MAX_LABEL_WORD_COUNT && !/:\s*$/.test(label)) {
    return undefined;
  }
  const part = label.match(MELODY_PART)?.[1];
  return part && melodyPart && part !== melodyPart
    ? 'otherPart'
    : SECTION_LABELS.find(([, pattern]) => pattern.test(label))?.[0];
}

/** Returns the section that a line without notes starts. "Kendhang enters" starts none. */
export function findHeadingSection(
  line: string,
  melodyPart: string | undefined,
): Section | undefined {
  // A buka on the drum has no line of notes.
  if (DRUM_BUKA.test(line)) {
    return 'melody';
  }
  return OTHER_PART.test(line) && PART_REMARK.test(line)
    ? undefined
    : findSection(line, melodyPart);
}
