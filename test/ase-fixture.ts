export type AseEntry =
  { name: string; model: string; components: number[] } | { name: string; entries: AseEntry[] };

function encodeName(name: string) {
  const length = Buffer.alloc(2);
  length.writeUInt16BE(name.length + 1);
  return Buffer.concat([length, Buffer.from(`${name}\0`, 'utf16le').swap16()]);
}

function encodeBlock(type: number, body: Buffer) {
  const header = Buffer.alloc(6);
  header.writeUInt16BE(type);
  header.writeUInt32BE(body.length, 2);
  return Buffer.concat([header, body]);
}

function encodeEntry(entry: AseEntry): Buffer[] {
  if ('entries' in entry) {
    return [
      encodeBlock(0xc001, encodeName(entry.name)),
      ...entry.entries.flatMap(encodeEntry),
      encodeBlock(0xc002, Buffer.alloc(0)),
    ];
  }
  const values = Buffer.alloc(4 * entry.components.length + 2);
  entry.components.forEach((component, index) => values.writeFloatBE(component, 4 * index));
  return [
    encodeBlock(1, Buffer.concat([encodeName(entry.name), Buffer.from(entry.model.padEnd(4)), values])),
  ];
}

/** Encodes an Adobe Swatch Exchange file. An entry with `entries` is a group. */
export function encodeAseFile(entries: AseEntry[]) {
  const blocks = entries.flatMap(encodeEntry);
  const header = Buffer.from('ASEF\0\x01\0\0\0\0\0\0');
  header.writeUInt32BE(blocks.length, 8);
  return Buffer.concat([header, ...blocks]);
}
