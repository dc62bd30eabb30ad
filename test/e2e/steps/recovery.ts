import type { Page } from '@playwright/test';
import { openTab } from '../fixtures';

/**
 * Opens the Library with date formatting broken, so that a saved composition fails to render.
 * Resolves with the function that undoes that.
 */
export async function crashLibrary(page: Page) {
  await page.getByRole('tab').first().waitFor();
  const restore = await page.evaluateHandle(() => {
    const { toDateString } = Date.prototype;
    const logError = console.error;
    const injectedError = new Error('Injected failure');
    Object.assign(Date.prototype, {
      toDateString() {
        throw injectedError;
      },
    });
    // React logs the error that it contains, and reports one from a low-priority render as a cause.
    // Any other error still fails the test.
    addEventListener(
      'error',
      event => event.error?.cause === injectedError && event.preventDefault(),
    );
    console.error = (...values) => values.includes(injectedError) || logError(...values);
    return () => {
      Object.assign(Date.prototype, { toDateString });
    };
  });
  await openTab(page, 'Library');
  await page.getByText('This screen ran into a problem').waitFor();
  return () => restore.evaluate(restoreDates => restoreDates());
}
