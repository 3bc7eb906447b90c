import { createPaintColor } from '../color/paint-color';
import { readFourCharacterCode } from '../four-character-code';
import { UserFacingError } from '../user-facing-error';
import { convertAseColor } from './ase-color';
import { CatalogCollector, type CatalogImportResult } from './catalog-import-result';

// Adobe Swatch Exchange is big-endian. File header: "ASEF", u16 major version, u16 minor version, u32 block count.
// Block header: u16 type, u32 body length. A color's body: u16 name length, NUL-terminated UTF-16 name,
// 4-character model tag, f32 components, u16 swatch type.
const SIGNATURE = 'ASEF';
const FILE_HEADER_BYTE_COUNT = 12;
const BLOCK_HEADER_BYTE_COUNT = 6;
const COLOR_BLOCK_TYPE = 1;
const MAX_COMPONENT_COUNT = 4;
const TRUNCATED_FILE_MESSAGE = 'This .ase file is incomplete or damaged. Download it again.';

export function hasAseSignature(bytes: Uint8Array): boolean {
  return readFourCharacterCode(bytes, 0) === SIGNATURE;
}

/** Groups are flattened: their start and end blocks enclose ordinary color blocks. */
export function parseAseCatalog(bytes: Uint8Array): CatalogImportResult {
  if (bytes.length < FILE_HEADER_BYTE_COUNT) throw new UserFacingError(TRUNCATED_FILE_MESSAGE);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const majorVersion = view.getUint16(4);
  if (majorVersion !== 1)
    throw new UserFacingError(`This .ase file is version ${majorVersion}. Only version 1 can be read.`);

  const collector = new CatalogCollector();
  let hasCmykColors = false;

  function collectSwatch(swatchNumber: number, bodyStart: number, bodyEnd: number): void {
    const nameStart = bodyStart + 2;
    const nameEnd = nameStart > bodyEnd ? nameStart : nameStart + 2 * view.getUint16(bodyStart);
    if (nameEnd + 4 > bodyEnd) return collector.skipEntry(swatchNumber, 'Damaged.');

    let name = '';
    for (let offset = nameStart; offset < nameEnd && view.getUint16(offset) !== 0; offset += 2) {
      name += String.fromCharCode(view.getUint16(offset));
    }
    const components: number[] = [];
    for (
      let offset = nameEnd + 4;
      offset + 4 <= bodyEnd && components.length < MAX_COMPONENT_COUNT;
      offset += 4
    ) {
      components.push(view.getFloat32(offset));
    }
    const modelTag = readFourCharacterCode(bytes, nameEnd);
    const result = convertAseColor(modelTag, components);
    if (!result.isValid) return collector.skipEntry(swatchNumber, result.reason);
    hasCmykColors ||= modelTag === 'CMYK';
    collector.addColor(swatchNumber, createPaintColor(result.hex, { name }));
  }

  let blockStart = FILE_HEADER_BYTE_COUNT;
  let swatchCount = 0;
  for (let remainingBlockCount = view.getUint32(8); remainingBlockCount > 0; remainingBlockCount--) {
    const bodyStart = blockStart + BLOCK_HEADER_BYTE_COUNT;
    const bodyEnd = bodyStart > bytes.length ? bodyStart : bodyStart + view.getUint32(blockStart + 2);
    if (bodyEnd > bytes.length) throw new UserFacingError(TRUNCATED_FILE_MESSAGE);
    if (view.getUint16(blockStart) === COLOR_BLOCK_TYPE) collectSwatch(++swatchCount, bodyStart, bodyEnd);
    blockStart = bodyEnd;
  }
  return { format: 'ase', colors: collector.colors, skipped: collector.listSkippedEntries(), hasCmykColors };
}
