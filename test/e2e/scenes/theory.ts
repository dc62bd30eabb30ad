import type { Page } from '@playwright/test';

import { chooseOption, pressButton } from '../fixtures';
import { seedLibrary } from '../steps/library';
import { openArticle, openTheory } from '../steps/theory';
import type { Scene } from './scene';

function createArticleScene(
  name: string,
  title: string,
  interact: (page: Page) => Promise<void> = async () => {},
): Scene {
  return {
    name: `theory-${name}`,
    setUp: async page => {
      await openArticle(page, title);
      await interact(page);
    },
  };
}

export const theoryScenes: Scene[] = [
  { name: 'theory', setUp: openTheory },
  {
    name: 'theory-hidden',
    async setUp(page) {
      await seedLibrary(page, { settings: { sidebarOpen: false, hintDismissed: true } });
      await page.getByRole('button', { name: 'Saron 1' }).waitFor();
    },
  },
  createArticleScene('gamelan', 'What is gamelan?'),
  createArticleScene('java-and-bali', 'Java and Bali'),
  createArticleScene('tunings', 'Pélog & Sléndro', page => pressButton(page, 'Pélog 6')),
  createArticleScene('colotomic', 'Colotomic structure', page => chooseOption(page, 'With kenong')),
  createArticleScene('kotekan', 'Kotekan', page => pressButton(page, 'Play Both')),
  createArticleScene('instruments', 'The instrument family'),
  createArticleScene('culture', 'Cultural context'),
  createArticleScene('sources', 'Pélog & Sléndro', page =>
    page.getByRole('heading', { name: 'Sources' }).scrollIntoViewIfNeeded(),
  ),
];
