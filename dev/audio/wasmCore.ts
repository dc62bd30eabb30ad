import type { InstrumentId } from '../../src/modules/instruments/instruments';

export const WASM_FILE_NAME = 'engine.wasm';

export type ReadInstrumentFile = (instrument: InstrumentId) => Promise<Uint8Array>;

/** The functions of native/wasm. Pointers are numbers, and a bool is 0 or 1. */
type WasmFunctions = Record<string, (...parameters: number[]) => number>;

const WASI_NOT_SUPPORTED = 58;

/** The C library links a few system calls. The core makes none of them. */
function createWasiStubs(module: WebAssembly.Module): WebAssembly.ModuleImports {
  const names = WebAssembly.Module.imports(module).map(({ name }) => name);
  return Object.fromEntries(names.map(name => [name, () => WASI_NOT_SUPPORTED]));
}

/** One instance of the C++ core, with a sample bank. It also runs in an AudioWorklet. */
export class WasmCore {
  readonly functions: WasmFunctions;
  readonly bankPointer: number;
  private readonly memory: WebAssembly.Memory;

  constructor(module: WebAssembly.Module) {
    const { exports } = new WebAssembly.Instance(module, {
      wasi_snapshot_preview1: createWasiStubs(module),
    });
    this.functions = exports as WasmFunctions;
    this.memory = exports.memory as WebAssembly.Memory;
    this.functions._initialize();
    this.bankPointer = this.functions.createBank();
  }

  /** Any later call into the module can grow the memory, which detaches this buffer. */
  get buffer(): ArrayBuffer {
    return this.memory.buffer;
  }

  allocateBytes(byteCount: number): number {
    const pointer = this.functions.allocateBytes(byteCount);
    if (pointer <= 0) {
      throw new RangeError(`Cannot allocate ${byteCount} bytes of WebAssembly memory`);
    }
    return pointer;
  }

  /** Calls `callback` with a temporary copy of `bytes` in the module's memory. */
  withBytes<Result>(
    bytes: Uint8Array,
    callback: (pointer: number, byteCount: number) => Result,
  ): Result {
    const pointer = this.copyBytes(bytes);
    try {
      return callback(pointer, bytes.length);
    } finally {
      this.functions.freeBytes(pointer);
    }
  }

  /** For instrument and sample ids, which are ASCII. An AudioWorklet has no TextEncoder. */
  withAscii<Result>(text: string, callback: (pointer: number, length: number) => Result): Result {
    return this.withBytes(
      Uint8Array.from(text, character => character.charCodeAt(0)),
      callback,
    );
  }

  addInstrument(instrument: InstrumentId, fileBytes: Uint8Array): void {
    const isValid = this.withAscii(instrument, (name, nameLength) =>
      this.functions.addInstrument(
        this.bankPointer,
        name,
        nameLength,
        this.copyBytes(fileBytes),
        fileBytes.length,
      ),
    );
    if (!isValid) {
      throw new Error(`The instrument file of ${instrument} is invalid`);
    }
  }

  private copyBytes(bytes: Uint8Array): number {
    const pointer = this.allocateBytes(bytes.length);
    new Uint8Array(this.buffer).set(bytes, pointer);
    return pointer;
  }
}
