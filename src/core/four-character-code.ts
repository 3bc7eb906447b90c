/** Reads the four-byte ASCII tag at `offset`. The result is shorter where `bytes` ends first. */
export function readFourCharacterCode(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}
