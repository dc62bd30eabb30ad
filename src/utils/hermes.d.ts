// Hermes has TextEncoder, but React Native's types do not declare it.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
