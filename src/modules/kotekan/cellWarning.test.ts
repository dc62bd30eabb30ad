import { getCellWarning } from './cellWarning';

test.each([
  ['bonang', 'pelog', null],
  ['bonang', 'slendro', '2 notes unused in Sléndro'],
  ['gender', 'slendro', '2 notes unused in Sléndro'],
  ['gender', 'pelog', 'The gendér has no 4, so it plays 5'],
] as const)('a cell with 4 and 7 on the %s in %s warns %p', (voice, tuning, expectedWarning) => {
  expect(getCellWarning({ cell: [4, 7, null, 2], technique: 'telu', voice }, tuning)).toBe(
    expectedWarning,
  );
});
