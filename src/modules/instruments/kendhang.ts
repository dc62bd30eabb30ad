export interface KendhangStroke {
  /** The value that stands in a note's `degree`. */
  readonly degree: number;
  /** The spoken name, unique among the strokes. */
  readonly name: string;
  /** One or two letters for a narrow cell. */
  readonly symbol: string;
  readonly drum: 'ageng' | 'ketipung' | 'ciblon';
}

export const KENDHANG_STROKES: readonly KendhangStroke[] = [
  { degree: 1, name: 'dha', symbol: 'b', drum: 'ageng' },
  { degree: 2, name: 'dhung', symbol: 'p', drum: 'ketipung' },
  { degree: 3, name: 'tak', symbol: 't', drum: 'ketipung' },
  { degree: 4, name: 'tong', symbol: 'o', drum: 'ciblon' },
  { degree: 5, name: 'thung', symbol: 'th', drum: 'ciblon' },
  { degree: 6, name: 'lung', symbol: 'l', drum: 'ciblon' },
  { degree: 7, name: 'dlang', symbol: 'dl', drum: 'ciblon' },
  { degree: 8, name: 'ciblon tak', symbol: 'tc', drum: 'ciblon' },
];

export function getKendhangStroke(degree: number): KendhangStroke {
  return KENDHANG_STROKES[degree - 1];
}
