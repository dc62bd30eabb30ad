import { createFakeServices } from '../../../test/fakeServices';
import { createAppStore } from '../../context/store';
import { TUNINGS } from '../instruments/tuning';
import { formatSource } from '../repertoire/sources';
import { settingsChanged } from '../settings/settingsSlice';
import { ARTICLES } from './articles';
import { createExampleSelector } from './examples';
import { parseParagraph } from './parseParagraph';

test('there are seven articles', () => {
  expect(new Set(ARTICLES.map(article => article.id)).size).toBe(7);
});

describe.each(ARTICLES)('$title', ({ introduction, sections, sources }) => {
  const paragraphs = [introduction, ...sections.flatMap(section => section.paragraphs)].map(
    parseParagraph,
  );
  const exampleIds = paragraphs
    .flat()
    .flatMap(span => (span.kind === 'sound' ? [span.exampleId] : []));

  test('has 300 to 500 words', () => {
    const text = paragraphs.map(spans => spans.map(span => span.text).join('')).join(' ');
    const wordCount = text.split(' ').length;

    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(500);
  });

  test('cites distinct works, by name and not by address', () => {
    const citations = sources.map(formatSource);

    expect(citations.length).toBeGreaterThan(2);
    expect(new Set(citations).size).toBe(citations.length);
    expect(citations.join()).not.toMatch(/https?:|www\./);
  });

  test.each(TUNINGS)('every tappable name sounds and then ends, in %s', tuning => {
    const store = createAppStore(createFakeServices());
    store.dispatch(settingsChanged({ tuning }));

    expect(exampleIds).not.toEqual([]);
    for (const exampleId of exampleIds) {
      const { tracks, elapsedBeatLimit } = createExampleSelector(exampleId)(store.getState());
      expect(tracks.some(track => track.gain > 0 && track.events.length > 0)).toBe(true);
      expect(elapsedBeatLimit).toBeGreaterThan(0);
    }
  });
});
