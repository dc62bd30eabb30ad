import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the Chromium on PATH, without its background network traffic. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
  };
}
