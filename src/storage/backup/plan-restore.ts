import { buf as computeCrc32 } from 'crc-32';

import { MAX_DESIGN_NAME_LENGTH, MAX_NAME_LENGTH } from '../../core/design/defaults';
import { replaceTextureIds } from '../../core/library/design-references';
import { appendNameSuffix } from '../../core/library/names';
import type { FileStore } from '../../platform/types';
import type { Database } from '../database';
import {
  BACKUP_TABLE_IDS,
  type BackupItem,
  getItemDirectory,
  type ProgressListener,
  readItemContents,
} from './backup-items';
import type { Archive } from './open-archive';

export interface Addition {
  readonly item: BackupItem;
  /** The id and name in the library. They differ from the archive's for a copy. */
  readonly id: string;
  readonly name: string;
}

export interface RestorePlan {
  readonly additions: Addition[];
  /** The copy's id for each archived texture whose image differs from the library's. */
  readonly textureIdReplacements: Map<string, string>;
}

interface ItemSource extends Pick<FileStore, 'readFile'> {
  getChecksum(path: string): Promise<number | null>;
}

/** Two items are identical if both parts are equal. Ids, dates and the name belong to neither part. */
interface Fingerprint {
  readonly data: string;
  readonly checksums: string;
}

async function computeFingerprint(
  source: ItemSource,
  item: BackupItem,
  textureIdReplacements: ReadonlyMap<string, string> = new Map(),
): Promise<Fingerprint | null> {
  const contents = await readItemContents(source, item);
  if (!contents) return null;
  const { design, paths } = contents;
  const checksums: (number | null)[] = [];
  // A design file also holds an id and dates, so its content is compared instead of its bytes.
  for (const path of paths.filter((candidate) => !(design && candidate.endsWith('.json')))) {
    checksums.push(await source.getChecksum(`${getItemDirectory(item)}/${path}`));
  }
  const data = [
    design && replaceTextureIds(design.content, textureIdReplacements),
    item.tableId === 'palettes' &&
      item.row.colors.map(({ hex, name, brand, code }) => [hex, name, brand, code]),
    item.tableId === 'textures' && [item.row.category, item.row.widthMeters],
  ];
  return { data: JSON.stringify(data), checksums: checksums.join() };
}

/** Copy 0 is the item itself. Deterministic ids let a repeated restore recognize its earlier copies. */
function getCopy(item: BackupItem, copyNumber: number): Addition {
  if (copyNumber === 0) return { item, id: item.id, name: item.row.name };
  const maxLength = item.tableId === 'designs' ? MAX_DESIGN_NAME_LENGTH : MAX_NAME_LENGTH;
  return {
    item,
    id: `${item.id}-r${copyNumber}`,
    name: appendNameSuffix(item.row.name, ' (restored)', maxLength),
  };
}

export async function planRestore(
  { files, tables }: Database,
  archive: Archive,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const archiveSource: ItemSource = {
    ...archive,
    getChecksum: async (path) => archive.getEntry(path).checksum,
  };
  const librarySource: ItemSource = {
    ...files,
    getChecksum: (path) => files.readFile(path).then((bytes) => bytes && computeCrc32(bytes)),
  };
  const archivedDirectories = new Set(archive.items.map(getItemDirectory));
  const plan: RestorePlan = { additions: [], textureIdReplacements: new Map() };

  async function planItem(item: BackupItem): Promise<void> {
    const { tableId } = item;
    const archived = await computeFingerprint(archiveSource, item, plan.textureIdReplacements);
    let hasDifferentFiles = false;
    for (let copyNumber = 0; ; copyNumber += 1) {
      const copy = getCopy(item, copyNumber);
      if (copyNumber > 0 && archivedDirectories.has(getItemDirectory({ tableId, id: copy.id }))) continue;
      if (tableId === 'textures' && hasDifferentFiles) plan.textureIdReplacements.set(item.id, copy.id);
      const row = tables.findRow(tableId, copy.id);
      if (!row) {
        plan.additions.push(copy);
        return;
      }
      const stored = await computeFingerprint(librarySource, { tableId, id: copy.id, row } as BackupItem);
      const hasSameFiles = stored?.checksums === archived?.checksums;
      if (hasSameFiles && stored?.data === archived?.data && row.name === copy.name) return;
      if (copyNumber === 0) hasDifferentFiles = !hasSameFiles;
    }
  }

  const items = BACKUP_TABLE_IDS.flatMap((tableId) =>
    archive.items.filter((item) => item.tableId === tableId),
  );
  for (const [index, item] of items.entries()) {
    onProgress({ phase: 'comparing', fraction: index / items.length });
    await planItem(item);
  }
  return plan;
}
