import { buf as computeCrc32 } from 'crc-32';
import { z } from 'zod';

import { type DataFileKind, MIGRATIONS } from './migrations';

export interface DataFileType<Data> {
  readonly kind: DataFileKind;
  readonly schema: z.ZodType<Data>;
}

type DecodeResult<Data> =
  | { readonly status: 'valid'; readonly data: Data }
  | { readonly status: 'damaged' | 'newer-format'; readonly data: null };

const envelopeSchema = z.object({ formatVersion: z.int().positive(), data: z.unknown() });
const DAMAGED: DecodeResult<never> = { status: 'damaged', data: null };
const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** The header opens the JSON object and holds the CRC-32 of `body`, the bytes after it. */
function createHeader(body: Uint8Array): string {
  return `{"checksum":"${(computeCrc32(body) >>> 0).toString(16).padStart(8, '0')}",`;
}

const HEADER_LENGTH = createHeader(new Uint8Array()).length;

export function encodeDataFile(data: unknown, migrations = MIGRATIONS): Uint8Array {
  const body = `"formatVersion":${migrations.length + 1},"data":${JSON.stringify(data)}}`;
  const bytes = textEncoder.encode(' '.repeat(HEADER_LENGTH) + body);
  bytes.set(textEncoder.encode(createHeader(bytes.subarray(HEADER_LENGTH))));
  return bytes;
}

/** Verifies, migrates and validates a file. Null `bytes` stand for a missing file. */
export function decodeDataFile<Data>(
  { kind, schema }: DataFileType<Data>,
  bytes: Uint8Array | null,
  migrations = MIGRATIONS,
): DecodeResult<Data> {
  if (!bytes) return DAMAGED;
  const text = textDecoder.decode(bytes);
  if (!text.startsWith(createHeader(bytes.subarray(HEADER_LENGTH)))) return DAMAGED;
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.formatVersion > migrations.length + 1) return { status: 'newer-format', data: null };
    const migratedData = migrations
      .slice(envelope.formatVersion - 1)
      .reduce((data, migration) => migration[kind]?.(data) ?? data, envelope.data);
    return { status: 'valid', data: schema.parse(migratedData) };
  } catch {
    return DAMAGED;
  }
}
