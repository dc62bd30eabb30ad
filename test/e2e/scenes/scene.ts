import type { Page } from '@playwright/test';

/** One state of the app, for the screenshots and the accessibility check. */
export interface Scene {
  /** In kebab-case, starting with the screen's name. */
  readonly name: string;
  /** The state includes a spinner. The other scenes are pictured once every spinner is gone. */
  readonly hasSpinner?: boolean;
  /** Reaches the state from a newly installed app, at any window size. */
  readonly setUp: (page: Page) => Promise<void>;
}
