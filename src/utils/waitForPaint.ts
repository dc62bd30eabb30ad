/** Resolves once the pending changes are on screen, so that slow work cannot hold them back. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
