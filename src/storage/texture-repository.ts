import { MAX_NAME_LENGTH } from '../core/design/defaults';
import type { Design } from '../core/design/types';
import { listUserTextureIds, USER_TEXTURE_ID_PREFIX } from '../core/library/design-references';
import { validateName } from '../core/library/names';
import type { UserTexture } from '../core/library/types';
import type { CommittedChange, Database } from './database';
import { getThumbnailPath, readRevision, removeTextures, writeRevision } from './design-files';
import type { DraftRepository } from './draft-repository';
import type { Row } from './store-schema';
import type { LiveList } from './tables';

export const TEXTURE_FILE_NAME = 'tile.jpg';

type NewTexture = Pick<UserTexture, 'name' | 'category' | 'widthMeters'> & { readonly jpegBytes: Uint8Array };

/** Resolves to JPEG bytes. It may read from the library, but must not write to it or read drafts. */
type ThumbnailRenderer = (design: Design) => Promise<Uint8Array>;

export interface TextureRepository {
  /** Last created first. */
  readonly userTextures: LiveList<UserTexture>;
  createTexture(texture: NewTexture): Promise<UserTexture>;
  /** Resolves to null for an unknown id or a missing file. */
  readUserTexture(textureId: string): Promise<{ bytes: Uint8Array; widthMeters: number } | null>;
  renameTexture(textureId: string, name: string): Promise<void>;
  /** Counts the designs whose saved version or draft has the texture in a region or a variant. */
  countDesignsUsingTexture(textureId: string): Promise<number>;
  /** Reverts its finishes to none. A design keeps its old thumbnail if `renderThumbnail` is absent or rejects. */
  deleteTexture(textureId: string, renderThumbnail?: ThumbnailRenderer): Promise<void>;
}

function getImagePath(textureId: string): string {
  return `textures/${textureId}/${TEXTURE_FILE_NAME}`;
}

function createUserTexture(id: string, row: Row<'textures'>): UserTexture {
  return { id, ...row, imagePath: getImagePath(id) };
}

export function createTextureRepository(database: Database, drafts: DraftRepository): TextureRepository {
  const { files, tables, runExclusive, commitChanges, commitDeletion, createId, getTimestamp } = database;

  function listSavedDesignIds(textureId: string): string[] {
    return tables
      .listRowIds('designs')
      .filter((id) => tables.getRow('designs', id).userTextureIds.includes(textureId));
  }

  async function writeRevisionsWithout(
    textureId: string,
    renderThumbnail?: ThumbnailRenderer,
  ): Promise<CommittedChange[]> {
    const changes: CommittedChange[] = [];
    for (const designId of listSavedDesignIds(textureId)) {
      const row = tables.getRow('designs', designId);
      const savedDesign = await readRevision(files, designId, row);
      if (!savedDesign) continue;
      const design = removeTextures(savedDesign, [textureId]);
      const thumbnailBytes =
        (await renderThumbnail?.(design).catch(() => null)) ??
        (await files.readFile(getThumbnailPath(designId, row)));
      changes.push(await writeRevision(database, design, thumbnailBytes ?? new Uint8Array(), row.saveCount));
    }
    return changes;
  }

  return {
    userTextures: tables.createLiveList('textures', 'createdAt', createUserTexture),
    createTexture: ({ name, category, widthMeters, jpegBytes }) =>
      runExclusive(async () => {
        const id = USER_TEXTURE_ID_PREFIX + createId();
        const row = {
          name: validateName(name, MAX_NAME_LENGTH),
          category,
          widthMeters,
          createdAt: getTimestamp(),
        };
        await files.writeFile(getImagePath(id), jpegBytes);
        await commitChanges([{ tableId: 'textures', id, row, filePaths: [getImagePath(id)] }]);
        return createUserTexture(id, row);
      }),
    async readUserTexture(textureId) {
      const row = tables.findRow('textures', textureId);
      const bytes = row && (await files.readFile(getImagePath(textureId)));
      return bytes && { bytes, widthMeters: row.widthMeters };
    },
    renameTexture: (id, name) =>
      runExclusive(async () => {
        const row = { ...tables.getRow('textures', id), name: validateName(name, MAX_NAME_LENGTH) };
        await commitChanges([{ tableId: 'textures', id, row }]);
      }),
    async countDesignsUsingTexture(textureId) {
      const draftDesignIds = (await drafts.listDrafts())
        .filter(({ design }) => listUserTextureIds(design.content).includes(textureId))
        .map(({ design }) => design.id);
      return new Set([...listSavedDesignIds(textureId), ...draftDesignIds]).size;
    },
    deleteTexture: (id, renderThumbnail) =>
      runExclusive(async () => {
        if (!tables.findRow('textures', id)) return;
        // Drafts are not rewritten: reading one removes its deleted textures.
        const designChanges = await writeRevisionsWithout(id, renderThumbnail);
        await commitDeletion([...designChanges, { tableId: 'textures', id, row: null }], [`textures/${id}`]);
      }),
  };
}
