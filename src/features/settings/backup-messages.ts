import { formatCount } from '../../core/format-count';
import type { ItemCounts } from '../../storage/backup/backup-items';
import type { BackupReport } from '../../storage/backup/create-backup';
import type { RestoreReport } from '../../storage/backup/restore-backup';
import { formatByteSize } from './format-byte-size';

/** Returns text such as "2 designs, 1 palette and 3 textures". */
function formatItemCounts({ designs, palettes, textures, catalogs }: ItemCounts): string {
  return Object.entries({ design: designs, palette: palettes, texture: textures, 'paint catalog': catalogs })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
}

export function describeBackup({ fileName, size, itemCounts, damagedNames }: BackupReport): string {
  const summary = `Saved and checked ${formatItemCounts(itemCounts) || 'an empty backup'}.\n\n${fileName} (${formatByteSize(size)})`;
  if (damagedNames.length === 0) return summary;
  return `${summary}\n\nLeft out because a file is damaged: ${damagedNames.map((name) => `“${name}”`).join(', ')}.`;
}

export function describeRestore({ addedCounts, copyCount, skippedCount }: RestoreReport): string {
  const addedItems = formatItemCounts(addedCounts);
  if (!addedItems) return 'Everything in this backup is already on this phone.';
  const sentences = [`Added ${addedItems}.`];
  if (copyCount > 0) {
    sentences.push(
      `Where your version differs, you now have both: the one from the backup ends in “(restored)”.`,
    );
  }
  if (skippedCount > 0) sentences.push(`Skipped ${formatCount(skippedCount, 'item')} that you already have.`);
  return sentences.join(' ');
}
