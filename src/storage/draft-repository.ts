import { z } from 'zod';

import type { Design } from '../core/design/types';
import { listImagePaths } from '../core/library/design-references';
import type { DesignDraft } from '../core/library/types';
import { type DataFileType, decodeDataFile, encodeDataFile } from './data-file';
import type { Database } from './database';
import {
  DRAFTS_DIRECTORY,
  getDesignDirectory,
  markDesignModified,
  MARKERS_DIRECTORY,
  removeDeletedTextures,
} from './design-files';
import { designSchema } from './design-schema';
import { idSchema } from './field-schemas';
import { type GenerationLog, openGenerationLog } from './generation-log';
import { fileSizesSchema } from './store-schema';

const draftFileSchema = z.object({
  /** The design's `saveCount` when the draft was written, or 0 if it had never been saved. */
  baseSaveCount: z.int(),
  fileSizes: fileSizesSchema,
  design: designSchema,
});

type DraftFile = z.infer<typeof draftFileSchema>;

const DRAFT_FILE: DataFileType<DraftFile> = { kind: 'draft', schema: draftFileSchema };

export interface DraftRepository {
  /** Writes without delay. Calls that queue up behind a running write are merged into one write of the last. */
  saveDraft(design: Design): Promise<void>;
  loadDraft(designId: string): Promise<DesignDraft | null>;
  /** Resolves to the drafts, last edited first. */
  listDrafts(): Promise<DesignDraft[]>;
  /** Deletes the draft of a design that stays open. */
  clearDraft(designId: string): Promise<void>;
  /** Deletes the draft, and all files of a design that has never been saved. */
  discardDraft(designId: string): Promise<void>;
}

interface QueuedDraft {
  design: Design;
  readonly operationNumber: number;
  readonly completion: Promise<void>;
}

function getDraftDirectory(designId: string): string {
  return `${DRAFTS_DIRECTORY}/${designId}`;
}

/** Resolves to the newest complete draft, unless a save or a deletion has superseded it. */
export async function readDraft(database: Database, designId: string): Promise<DesignDraft | null> {
  const { files, tables, getTime } = database;
  const log = await openGenerationLog(files, getDraftDirectory(designId), getTime);
  const draftFile = await log.findNewest(async (bytes) => {
    const { data } = decodeDataFile(DRAFT_FILE, bytes);
    return data && (await files.matchesSizes(data.fileSizes)) ? data : null;
  });
  if (!draftFile) return null;
  const design = removeDeletedTextures(database, draftFile.design);
  const row = tables.findRow('designs', designId);
  if (row)
    return draftFile.baseSaveCount < row.saveCount
      ? null
      : { design: { ...design, name: row.name }, isSaved: true };
  const baseImageSize = await files.getFileSize(`${getDesignDirectory(designId)}/${design.baseImagePath}`);
  return baseImageSize && !tables.findRow('deletedDesigns', designId) ? { design, isSaved: false } : null;
}

export function createDraftRepository(database: Database): DraftRepository {
  const { files, tables, runExclusive, getOperationCount, getTime, getTimestamp } = database;
  const logByDesignId = new Map<string, GenerationLog>();
  let queuedDraft: QueuedDraft | null = null;

  async function writeDraft(design: Design): Promise<void> {
    const { id } = design;
    const draftFile: DraftFile = {
      baseSaveCount: tables.findRow('designs', id)?.saveCount ?? 0,
      fileSizes: files.getUnflushedSizes(
        listImagePaths(design).map((path) => `${getDesignDirectory(id)}/${path}`),
      ),
      design: { ...design, updatedAt: getTimestamp() },
    };
    await markDesignModified(database, id);
    const log = logByDesignId.get(id) ?? (await openGenerationLog(files, getDraftDirectory(id), getTime));
    logByDesignId.set(id, log);
    await log.append(encodeDataFile(draftFile));
  }

  async function deleteDraft(designId: string): Promise<void> {
    // A superseded draft is the only durable copy until the save is flushed, so garbage collection removes it.
    if (tables.findRow('designs', designId) && !(await readDraft(database, designId))) return;
    logByDesignId.delete(designId);
    await files.deleteEntry(getDraftDirectory(idSchema.parse(designId)));
  }

  return {
    saveDraft(design) {
      // Merging across another operation would reorder the draft and a save or a mask file.
      if (queuedDraft?.design.id === design.id && queuedDraft.operationNumber === getOperationCount()) {
        queuedDraft.design = design;
        return queuedDraft.completion;
      }
      const completion = runExclusive(() => {
        if (queuedDraft === draft) queuedDraft = null;
        return writeDraft(draft.design);
      });
      const draft: QueuedDraft = { design, completion, operationNumber: getOperationCount() };
      queuedDraft = draft;
      return completion;
    },
    loadDraft: (designId) => runExclusive(() => readDraft(database, designId)),
    async listDrafts() {
      if (database.loadStatus === 'newer-format') return [];
      const drafts = await runExclusive(async () =>
        Promise.all((await files.listDirectory(DRAFTS_DIRECTORY)).map((id) => readDraft(database, id))),
      );
      return drafts
        .filter((draft) => draft !== null)
        .sort((first, second) => Date.parse(second.design.updatedAt) - Date.parse(first.design.updatedAt));
    },
    clearDraft: (designId) => runExclusive(() => deleteDraft(designId)),
    discardDraft: (designId) =>
      runExclusive(async () => {
        await deleteDraft(designId);
        if (tables.findRow('designs', designId)) return;
        await files.deleteEntry(getDesignDirectory(designId));
        await files.deleteEntry(`${MARKERS_DIRECTORY}/${designId}`);
      }),
  };
}
