import * as fc from 'fast-check';

import {
  createMaskedRegion,
  createUnsavedDesign,
  encodeText,
  openTestLibrary,
  readLibraryState,
  restartLibrary,
  type TestLibrary,
} from '../../test/library-fixtures';
import { setColor } from '../core/design/finishes';
import { createHistory, type History, recordStep, redoStep, undoStep } from '../core/design/history';
import { applyRecipe, deleteRegions } from '../core/design/regions';
import type { Design, DesignContent } from '../core/design/types';

interface Model {
  readonly savedById: Map<string, DesignContent>;
  readonly draftById: Map<string, DesignContent>;
  /** Every snapshot of the open design, and the index of the current one. */
  session: { readonly id: string; snapshots: DesignContent[]; index: number } | null;
}

interface System {
  library: TestLibrary;
  design: Design;
  history: History<DesignContent>;
  idCount: number;
}

function defineCommand(
  name: string,
  check: (model: Readonly<Model>) => boolean,
  run: (model: Model, system: System) => Promise<void>,
): fc.AsyncCommand<Model, System> {
  return {
    toString: () => name,
    check,
    async run(model, system) {
      await run(model, system);
      const { designs, drafts } = await readLibraryState(system.library);
      expect(new Map(designs.map(({ id, content }) => [id, content]))).toEqual(model.savedById);
      expect(new Map(drafts.map(({ id, content }) => [id, content]))).toEqual(model.draftById);
    },
  };
}

const isOpen = (model: Model) => model.session !== null;
const listDesignIds = (model: Model) => [...new Set([...model.savedById.keys(), ...model.draftById.keys()])];

function openSession(model: Model, system: System, design: Design) {
  model.session = { id: design.id, snapshots: [design.content], index: 0 };
  Object.assign(system, { design, history: createHistory(design.content) });
}

async function autosaveHistory(model: Model, system: System, history: History<DesignContent>) {
  const { id, snapshots, index } = model.session!;
  model.draftById.set(id, snapshots[index]);
  system.history = history;
  await system.library.saveDraft({ ...system.design, content: history.present });
}

function defineEdit(
  name: string,
  editContent: (content: DesignContent, system: System) => Promise<DesignContent>,
) {
  return defineCommand(name, isOpen, async (model, system) => {
    const session = model.session!;
    const content = await editContent(system.history.present, system);
    if (content === system.history.present) return;
    session.index += 1;
    session.snapshots = [...session.snapshots.slice(0, session.index), content];
    await autosaveHistory(model, system, recordStep(system.history, content));
  });
}

function defineHistoryStep(name: string, offset: number, applyStep: typeof undoStep<DesignContent>) {
  return defineCommand(name, isOpen, async (model, system) => {
    const session = model.session!;
    if (session.snapshots[session.index + offset]) session.index += offset;
    await autosaveHistory(model, system, applyStep(system.history));
  });
}

const constantCommands = [
  defineCommand(
    'create',
    (model) => !isOpen(model),
    async (model, system) => {
      openSession(model, system, await createUnsavedDesign(system.library, `design${++system.idCount}`));
    },
  ),
  defineEdit('add region', async (content, system) => ({
    ...content,
    regions: [
      ...content.regions,
      await createMaskedRegion(system.library, system.design.id, `wall${++system.idCount}`),
    ],
  })),
  defineEdit('delete region', async (content) =>
    applyRecipe(content, deleteRegions([content.regions[0]?.id])),
  ),
  defineEdit('paint', async (content, system) =>
    applyRecipe(content, setColor([content.regions[0]?.id], { hex: `#${100_000 + ++system.idCount}` })),
  ),
  defineHistoryStep('undo', -1, undoStep),
  defineHistoryStep('redo', 1, redoStep),
  defineCommand('save', isOpen, async (model, { library, design, history }) => {
    const { id, snapshots, index } = model.session!;
    model.savedById.set(id, snapshots[index]);
    model.draftById.delete(id);
    await library.saveDesign({ ...design, content: history.present }, encodeText('thumbnail'));
  }),
  defineCommand('discard', isOpen, async (model, { library, design }) => {
    model.draftById.delete(design.id);
    model.session = null;
    await library.discardDraft(design.id);
  }),
];

const openCommand = fc.nat().map((seed) =>
  defineCommand(
    `open ${seed}`,
    (model) => !isOpen(model) && listDesignIds(model).length > 0,
    async (model, system) => {
      const designIds = listDesignIds(model);
      const id = designIds[seed % designIds.length];
      const design = (await system.library.loadDraft(id))?.design ?? (await system.library.loadDesign(id));
      expect(design.content).toEqual(model.draftById.get(id) ?? model.savedById.get(id));
      openSession(model, system, design);
    },
  ),
);

const maintenanceCommands = [
  defineCommand(
    'restart',
    () => true,
    async (model, system) => {
      model.session = null;
      system.library = await restartLibrary(system.library);
      expect(system.library.loadReport.status).toBe('clean');
    },
  ),
  defineCommand(
    'collect garbage',
    () => true,
    (_model, { library }) => library.collectGarbage(),
  ),
  defineCommand(
    'delete',
    (model) => !isOpen(model) && model.savedById.size > 1,
    async (model, { library }) => {
      const [id] = model.savedById.keys();
      model.savedById.delete(id);
      model.draftById.delete(id);
      await library.deleteDesign(id);
    },
  ),
];

test('random edit, undo, save, discard and restart sequences match an in-memory model', async () => {
  const commands = [
    openCommand,
    ...[...constantCommands, ...maintenanceCommands].map((command) => fc.constant(command)),
  ];
  await fc.assert(
    fc.asyncProperty(fc.commands(commands, { maxCommands: 120, size: 'max' }), async (sequence) => {
      const model: Model = { savedById: new Map(), draftById: new Map(), session: null };
      const real = { library: await openTestLibrary(), idCount: 0 } as System;
      await fc.asyncModelRun(() => ({ model, real }), sequence);
    }),
    { numRuns: 50 },
  );
});
