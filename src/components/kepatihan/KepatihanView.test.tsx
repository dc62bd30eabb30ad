import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { createNotatedTrack, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { renderInApp } from '../../../test/renderInApp';
import { LANCARAN } from '../../modules/cycle/forms';
import { parseSteps } from '../../modules/notation/parseSteps';
import { KepatihanView } from './KepatihanView';

async function renderView(
  gonganCount: number,
  props: Partial<ComponentProps<typeof KepatihanView>> = {},
) {
  const track = createNotatedTrack('saron', KEBO_GIRO_GONGAN.repeat(gonganCount));
  await renderInApp(<KepatihanView track={track} cycle={LANCARAN} {...props} />);
  await fireEventAsync(screen.getByTestId('kepatihan'), 'layout', {
    nativeEvent: { layout: { width: 334 } },
  });
}

test('shows the buka before the first gongan', async () => {
  await renderView(1, { buka: parseSteps('7675') });

  expect(screen.getAllByRole('img').map(section => section.props['aria-label'])).toEqual([
    'Buka, the opening solo: 7, 6, 7, 5 with gong',
    expect.stringMatching(/^Gongan 1: rest, 6, rest, 5 with kenong/),
  ]);
});

test('divides 512 beats into pages', async () => {
  await renderView(32);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Next page' }));

  expect(screen.getByText('Gongan 32')).toBeOnTheScreen();
  expect(screen.queryByText('Gongan 16')).toBeNull();
});

test('turns to the page that is sounding', async () => {
  await renderView(32, { position: makeMutable<number | null>(300) });

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});
