import { ensureSampleBank } from './bank/ensureSampleBank';
import { BANK_DIRECTORY } from './bank/paths';

async function main(): Promise<void> {
  const result = await ensureSampleBank();
  if (result.isAvailable) {
    console.log(`The sample bank is up to date in ${BANK_DIRECTORY}`);
  } else {
    // Xcode lists a line that starts with "error:" among the build's issues.
    console.error(`error: ${result.message}`);
    process.exitCode = 1;
  }
}

void main();
