import { test as base, expect, type Page } from '@playwright/test';
import { installAudioRecorder } from './audioRecorder';

/** Opens the app, and fails the test on any console error or request that leaves the preview. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        problems.push(`Request outside the preview: ${url}`);
      }
    });

    await page.addInitScript(installAudioRecorder);
    await page.goto('/');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Matches a control's label, with or without the description that follows it. */
export function matchLabel(label: string) {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|, )`);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name: matchLabel(name) }).click();
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name: matchLabel(name) }).click();
}
