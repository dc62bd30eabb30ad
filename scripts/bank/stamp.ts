import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { RECORDINGS } from './recordings';
import type { RecordingSource } from './sources';

/** Returns a hash of everything that determines the bank: catalog, build code and source. */
export function computeStamp(source: RecordingSource): string {
  const hash = createHash('sha256').update(JSON.stringify(RECORDINGS));
  for (const fileName of readdirSync(__dirname).sort()) {
    if (fileName.endsWith('.ts') && !fileName.endsWith('.test.ts')) {
      hash.update(readFileSync(path.join(__dirname, fileName)));
    }
  }
  return hash.update(source.getFingerprint()).digest('hex');
}
