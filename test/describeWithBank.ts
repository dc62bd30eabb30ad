import { isSampleBankCurrent } from '../scripts/bank/ensureSampleBank';

/** Groups tests that need the real recordings. They are skipped until `npm run build:bank` has run. */
export const describeWithBank = isSampleBankCurrent() ? describe : describe.skip;
