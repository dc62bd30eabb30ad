import type { Page } from '@playwright/test';
import { chooseOption, pressButton } from '../fixtures';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the page coordinates of the centre of a key or a beat. */
export async function getButtonCenter(page: Page, name: string) {
  const { x, y, width, height } = (await getButton(page, name).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a function that sends raw touch events, with one point per finger. */
export async function openTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', points: { x: number; y: number }[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
}

export async function chooseMoreInstrument(page: Page, name: string) {
  await pressButton(page, 'More instruments');
  await chooseOption(page, name);
}

export async function openCycleEditor(page: Page) {
  await page.getByRole('button', { name: /^Edit cycle/ }).click();
  await page.getByRole('dialog', { name: 'Shape the cycle' }).waitFor();
}

/** Returns the number that shows in the running wheel's centre, where the others are clipped. */
export async function readSoundingBeat(page: Page) {
  const caption = page.getByRole('group', { name: 'Cycle wheel' }).getByText(/^of \d+$/);
  return caption.evaluate(({ previousElementSibling: clip }) => {
    const { top } = clip!.getBoundingClientRect();
    return [...clip!.firstElementChild!.children].find(
      number => Math.abs(number.getBoundingClientRect().top - top) < 1,
    )?.textContent;
  });
}
