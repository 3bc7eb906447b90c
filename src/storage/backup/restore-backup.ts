import { listImagePaths, replaceTextureIds } from '../../core/library/design-references';
import type { Platform } from '../../platform/types';
import type { CommittedChange, Database } from '../database';
import { getThumbnailPath, writeRevision } from '../design-files';
import { BackupError } from './backup-error';
import { countItems, getItemDirectory, type ItemCounts, type ProgressListener } from './backup-items';
import { type Archive, openArchive } from './open-archive';
import { type Addition, planRestore, type RestorePlan } from './plan-restore';

export interface RestoreReport {
  /** Includes copies. */
  readonly addedCounts: ItemCounts;
  readonly copyCount: number;
  readonly skippedCount: number;
}

async function assertFreeSpace(platform: Platform, archive: Archive, plan: RestorePlan): Promise<void> {
  let requiredSize = 0;
  for (const { item } of plan.additions) {
    for (const path of (await archive.readContents(item)).paths) {
      requiredSize += archive.getEntry(`${getItemDirectory(item)}/${path}`).size;
    }
  }
  if (requiredSize > ((await platform.getFreeDiskSpace()) ?? Infinity))
    throw new BackupError('insufficient-space');
}

/** Copies the item's files into the library. Resolves to the change that publishes them. */
async function extractItem(
  database: Database,
  archive: Archive,
  plan: RestorePlan,
  { item, id, name }: Addition,
): Promise<CommittedChange> {
  const { design, paths } = await archive.readContents(item);
  const filePaths: string[] = [];
  for (const path of design ? listImagePaths(design) : paths) {
    const filePath = `${getItemDirectory({ ...item, id })}/${path}`;
    await database.files.writeFile(filePath, await archive.readFile(`${getItemDirectory(item)}/${path}`));
    filePaths.push(filePath);
  }
  if (item.tableId !== 'designs' || !design)
    return { ...item, id, row: { ...item.row, name }, filePaths } as CommittedChange;
  const content = replaceTextureIds(design.content, plan.textureIdReplacements);
  const thumbnailBytes = await archive.readFile(getThumbnailPath(item.id, item.row));
  return writeRevision(database, { ...design, id, name, content }, thumbnailBytes, item.row.saveCount);
}

/** Publishes all additions in one commit. */
async function applyPlan(
  database: Database,
  archive: Archive,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<void> {
  const { files } = database;
  const createdDirectories: string[] = [];
  try {
    const changes: CommittedChange[] = [];
    for (const [index, addition] of plan.additions.entries()) {
      onProgress({ phase: 'writing', fraction: index / plan.additions.length });
      const directory = getItemDirectory({ ...addition.item, id: addition.id });
      if ((await files.listDirectory(directory)).length === 0) createdDirectories.push(directory);
      changes.push(await extractItem(database, archive, plan, addition));
    }
    await database.commitChanges(changes);
  } catch (error) {
    // The likely cause is a full disk, so the space is returned now and not at the next launch.
    await Promise.allSettled(createdDirectories.map((directory) => files.deleteEntry(directory)));
    throw error;
  }
}

/** Adds the archive's items and changes no existing one. A rejection adds nothing. */
export async function restoreBackup(
  platform: Platform,
  database: Database,
  uri: string,
  onProgress: ProgressListener,
): Promise<RestoreReport> {
  onProgress({ phase: 'verifying', fraction: 0 });
  const file = await platform.openUri(uri);
  try {
    const archive = await openArchive(file, onProgress);
    const plan = await planRestore(database, archive, onProgress);
    const { additions } = plan;
    await assertFreeSpace(platform, archive, plan);
    if (additions.length > 0) await applyPlan(database, archive, plan, onProgress);
    return {
      addedCounts: countItems(additions.map(({ item }) => item)),
      copyCount: additions.filter(({ item, id }) => id !== item.id).length,
      skippedCount: archive.items.length - additions.length,
    };
  } finally {
    file.close();
  }
}
