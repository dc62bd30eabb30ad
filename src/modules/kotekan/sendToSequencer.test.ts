import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { createAppStore } from '../../context/store';
import { modulo } from '../../utils/math';
import { compositionOpened, editUndone, selectComposition } from '../composition/compositionSlice';
import { createCycle } from '../cycle/cycleShape';
import { customShapesChanged } from '../cycle/cycleShapesSlice';
import { LANCARAN } from '../cycle/forms';
import { parseSteps } from '../notation/parseSteps';
import { compileTrack } from '../playback/compileTrack';
import type { ScheduleTrack } from '../playback/schedule';
import { cellResized, labOptionsChanged, selectLabSchedule } from './kotekanSlice';
import { sendToSequencer } from './sendToSequencer';

function createLab(composition = createPiece([]), shape = LANCARAN) {
  const store = createAppStore(createFakeServices());
  store.dispatch(customShapesChanged(shape.builtin ? [] : [shape]));
  store.dispatch(compositionOpened({ composition }));
  return { store, getComposition: () => selectComposition(store.getState()) };
}

function createTracks(trackCount: number) {
  return Array.from({ length: trackCount }, () => createNotatedTrack());
}

test('repeats both parts to fill the composition', () => {
  const { store, getComposition } = createLab();
  store.dispatch(labOptionsChanged({ style: 'nyogCag' }));

  store.dispatch(sendToSequencer());

  expect(getComposition().tracks.map(track => track.steps)).toEqual([
    parseSteps('1.3.'.repeat(8)),
    parseSteps('.2.5'.repeat(8)),
  ]);
});

test('lands each figure on every second beat, and the last on the gong', () => {
  const { store, getComposition } = createLab();

  store.dispatch(sendToSequencer());

  const [polos] = getComposition().tracks;
  expect(polos.steps.filter((_, index) => index % 8 === 4)).toEqual(parseSteps('1235 1235'));
});

test.each([
  ['nyog cag', { style: 'nyogCag' }, 0],
  ['imbal', { style: 'imbal' }, 0.5],
  ['Javanese imbal', { style: 'imbal', isJavaneseImbal: true }, 0.75],
  ['telu on the gendér', { style: 'telu', voice: 'gender' }, 0.75],
  ['empat', { style: 'empat' }, 0.75],
] as const)('%s sounds as it did in the Lab', (_, options, pickupBeatCount) => {
  const { store, getComposition } = createLab();
  store.dispatch(labOptionsChanged(options));
  const labSchedule = selectLabSchedule(store.getState());
  const describeTrack = ({ instrument, gain, pan, events }: ScheduleTrack, offset: number) => ({
    instrument,
    gain,
    pan,
    strokes: new Set(
      events.map(
        event => `${modulo(event.beat + offset, labSchedule.loopEndBeat)} ${event.sampleId}`,
      ),
    ),
  });

  store.dispatch(sendToSequencer());

  const sentTracks = getComposition().tracks.map(track => compileTrack(track, 'pelog'));
  expect(sentTracks.map(track => describeTrack(track, pickupBeatCount))).toEqual(
    labSchedule.tracks.map(track => describeTrack(track, 0)),
  );
});

test('grows a composition that is shorter than the pattern', () => {
  const shape = {
    ...LANCARAN,
    id: 'six',
    builtin: false,
    ...createCycle([null, null, null, null, null, 'gong']),
  };
  const { store, getComposition } = createLab(
    createPiece([createNotatedTrack('saron', '123565')], {}, shape),
    shape,
  );
  store.dispatch(cellResized(8));

  store.dispatch(sendToSequencer());

  expect(getComposition().gonganCount).toBe(3);
  expect(getComposition().tracks.map(track => track.steps.length)).toEqual([18, 72, 72]);
});

test('is one undo step', () => {
  const composition = createPiece([]);
  const { store, getComposition } = createLab(composition);
  store.dispatch(labOptionsChanged({ tempo: 120 }));
  store.dispatch(sendToSequencer());

  store.dispatch(editUndone());

  expect(getComposition()).toEqual(composition);
});

test('gives every sent track its own id', () => {
  const { store, getComposition } = createLab();

  store.dispatch(sendToSequencer());
  store.dispatch(sendToSequencer());

  expect(new Set(getComposition().tracks.map(track => track.id)).size).toBe(4);
});

test.each([
  ['an empty composition takes the Lab’s tempo', 0, 120],
  ['a composition with tracks keeps its tempo', 1, 80],
])('%s', (_, trackCount, expectedTempo) => {
  const { store, getComposition } = createLab(createPiece(createTracks(trackCount), { tempo: 80 }));
  store.dispatch(labOptionsChanged({ tempo: 120 }));

  store.dispatch(sendToSequencer());

  expect(getComposition().tempo).toBe(expectedTempo);
});

test('takes the last two free tracks', () => {
  const { store, getComposition } = createLab(createPiece(createTracks(10)));

  expect(store.dispatch(sendToSequencer())).toBe(true);
  expect(getComposition().tracks).toHaveLength(12);
});

test('changes nothing with one free track', () => {
  const { store } = createLab(createPiece(createTracks(11)));
  const stateBefore = store.getState();

  expect(store.dispatch(sendToSequencer())).toBe(false);
  expect(store.getState()).toBe(stateBefore);
});
