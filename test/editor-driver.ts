import { randomUUID } from 'node:crypto';

import { createPhotoDesign } from '../src/core/design/defaults';
import type { Design } from '../src/core/design/types';
import { createImagePoint, type Point } from '../src/core/geometry/types';
import type { PointerInput } from '../src/core/tools/pointer';
import { EditorStore, getActiveRegion } from '../src/features/editor/editor-store';
import { createEditorSession } from '../src/features/editor/session/editor-session';
import { createSceneLoader } from '../src/rendering/scene-loader';
import type { Library } from '../src/storage/open-library';
import { openTestLibrary } from './library-fixtures';
import { createRoomPhoto, ROOM_SIZE } from './room-photo';

export async function createRoomDesign(library: Library): Promise<Design> {
  const design = createPhotoDesign(randomUUID(), 'Room', ROOM_SIZE);
  await library.writeDesignFile(design.id, design.baseImagePath, new Uint8Array(await createRoomPhoto()));
  return design;
}

/** Opens the room photo in a real editor session without React, and drives it with pointer input. */
export async function createEditorDriver() {
  const library = await openTestLibrary();
  const design = await createRoomDesign(library);
  const notices: string[] = [];
  const textureIds = new Set(['brick']);
  const editor = new EditorStore({ hasTexture: (id) => textureIds.has(id), onColorApplied: () => {} });
  editor.openDesign(design, { isSaved: false });
  const loader = await createSceneLoader({ ...library, readTexture: async () => null }, design);
  const session = createEditorSession(
    {
      editor,
      library,
      createId: randomUUID,
      showNotice: (message) => notices.push(message),
      onError: (error) => {
        throw error;
      },
    },
    design,
    loader,
  );
  const { tools } = session;

  function sendPointer(phase: PointerInput['phase'], { x, y }: Point, scale = 1) {
    return tools.handlePointer({ phase, point: createImagePoint(x, y), scale });
  }

  async function dragThrough(points: Point[], lastPhase: 'up' | 'cancel' = 'up', scale = 1) {
    for (const [index, point] of points.entries())
      await sendPointer(index === 0 ? 'down' : 'move', point, scale);
    await sendPointer(lastPhase, points.at(-1)!, scale);
  }

  async function tapAt(...points: Point[]) {
    for (const point of points) await dragThrough([point]);
  }

  async function drawPolygon(points: Point[]) {
    tools.setTool('polygon');
    await tapAt(...points);
    await tools.closePolygon();
  }

  const getRegion = () => getActiveRegion(editor.state.getState())!;
  return {
    library,
    editor,
    session,
    tools,
    notices,
    textureIds,
    sendPointer,
    dragThrough,
    tapAt,
    drawPolygon,
    getRegion,
    getContent: () => editor.getContent(),
    getUndoStepCount: () => editor.state.getState().history.past.length,
    isCovered: async ({ x, y }: Point) =>
      (await loader.getCoverage(getRegion().mask, createImagePoint(x, y))) > 0.5,
  };
}

export type EditorDriver = Awaited<ReturnType<typeof createEditorDriver>>;

export function createPoints(...coordinates: [number, number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}
