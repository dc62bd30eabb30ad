import type { ExampleId } from './examples';

export type Span =
  | { readonly kind: 'text' | 'term'; readonly text: string }
  | { readonly kind: 'sound'; readonly text: string; readonly exampleId: ExampleId };

const SPAN_PATTERN = /\[(.+?)\]\((\w+)\)|\*(.+?)\*|[^[*]+/g;

/** Reads article markup: `*term*` introduces a term, and `[name](exampleId)` sounds when tapped. */
export function parseParagraph(paragraph: string): Span[] {
  return [...paragraph.matchAll(SPAN_PATTERN)].map(([text, name, exampleId, term]) => {
    if (name) {
      return { kind: 'sound', text: name, exampleId: exampleId as ExampleId };
    }
    return term ? { kind: 'term', text: term } : { kind: 'text', text };
  });
}
