import type { Source } from '../repertoire/sources';

export type ArticleId =
  | 'whatIsGamelan'
  | 'javaAndBali'
  | 'tunings'
  | 'colotomicStructure'
  | 'kotekan'
  | 'instruments'
  | 'culture';

export interface Section {
  readonly heading: string;
  /** In the markup that `parseParagraph` reads. */
  readonly paragraphs: readonly string[];
}

export interface Article {
  readonly id: ArticleId;
  readonly title: string;
  /** One line for the list of articles. */
  readonly summary: string;
  /** The paragraph above the illustration. */
  readonly introduction: string;
  readonly sections: readonly Section[];
  readonly sources: readonly Source[];
}
