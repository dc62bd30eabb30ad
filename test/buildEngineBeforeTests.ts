import { buildEngineWasm } from '../scripts/wasm/buildEngine';

/** Jest's globalSetup: compiles once, before the workers start and outside any test's timeout. */
export default async function buildEngineBeforeTests() {
  await buildEngineWasm();
}
