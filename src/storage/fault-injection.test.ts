import {
  createBackupBytes,
  createPopulatedLibrary,
  createSavedDesign,
  createTextureFinish,
  createUnsavedDesign,
  encodeText,
  ignoreProgress,
  openTestLibrary,
  readLibraryState,
  replaceRegions,
  restartLibrary,
  type TestLibrary,
} from '../../test/library-fixtures';
import { createMemoryPlatform } from '../../test/memory-platform';

type Files = Map<string, Uint8Array>;

interface FileOperation {
  readonly name: string;
  readonly path: string;
  readonly bytes?: Uint8Array;
  readonly filesBefore: Files;
}

/** Runs before each file operation. Throwing fails that operation. */
type Interceptor = (operation: FileOperation, index: number, files: Files) => void;

const BACKUP_URI = 'picked:///backup.zip';
const OPERATION_NAMES = [
  'readFile',
  'writeFile',
  'moveEntry',
  'deleteEntry',
  'listDirectory',
  'getFileSize',
] as const;

const SCENARIOS: Record<string, (library: TestLibrary) => Promise<unknown>> = {
  'first save': (library) => createSavedDesign(library, 'bedroom'),
  'save over a draft': async (library) =>
    library.saveDesign(
      await replaceRegions(library, await library.loadDesign('hall'), 'ceiling'),
      encodeText('new thumbnail'),
    ),
  'save, then close the editor': async (library) => {
    await library.saveDesign((await library.loadDraft('hall'))!.design, encodeText('new thumbnail'));
    // The save has succeeded, whatever happens to these.
    await Promise.allSettled([library.clearDraft('hall'), library.discardDraft('hall')]);
  },
  'first draft': async (library) => library.saveDraft(await createUnsavedDesign(library, 'bedroom')),
  'later draft': async (library) =>
    library.saveDraft(await replaceRegions(library, await library.loadDesign('hall'), 'ceiling')),
  rename: (library) => library.renameDesign('kitchen', 'Galley'),
  duplicate: (library) => library.duplicateDesign('kitchen'),
  delete: (library) => library.deleteDesign('hall'),
  'palette edit': (library) => library.removePaletteColor(library.palettes.getItems()[0].id, '#4A7C59'),
  'texture creation': (library) => createTextureFinish(library, 'Pine'),
  'texture deletion': (library) => library.deleteTexture(library.userTextures.getItems()[0].id),
  'catalog import': (library) => library.importCatalog('Brite', [{ hex: '#FFEEDD', code: 'B-1' }]),
  'catalog deletion': (library) => library.deleteCatalog(library.catalogs.getItems()[0].id),
  restore: (library) => library.restoreBackup(BACKUP_URI, ignoreProgress),
  'garbage collection': (library) => library.collectGarbage(),
};

let initialFiles: Files;
let backupBytes: Uint8Array;
let faultPointCount = 0;

beforeAll(async () => {
  const library = await createPopulatedLibrary();
  await library.saveDesign(await library.loadDesign('kitchen'), encodeText('second thumbnail'));
  await createUnsavedDesign(library, 'abandoned');
  await library.deleteDesign((await createSavedDesign(library, 'deleted')).id);
  await library.saveDraft(await replaceRegions(library, await library.loadDesign('hall'), 'door'));
  const nextLaunch = await restartLibrary(library);
  await nextLaunch.addRecentColor({ hex: '#000000' });
  initialFiles = nextLaunch.files;

  const otherLibrary = await createPopulatedLibrary();
  await createSavedDesign(otherLibrary, 'porch');
  backupBytes = await createBackupBytes(otherLibrary);
});

afterAll(() => {
  process.stdout.write(`Fault injection tried ${faultPointCount} fault points.\n`);
});

async function runScenario(scenarioName: string, intercept: Interceptor = () => {}) {
  const platform = createMemoryPlatform(new Map(initialFiles));
  const { documents } = platform;
  const operations: FileOperation[] = [];
  let isRecording = false;
  for (const name of OPERATION_NAMES) {
    const runOperation = documents[name] as (path: string, argument: unknown) => Promise<never>;
    documents[name] = async (path: string, argument?: unknown) => {
      if (isRecording) {
        const bytes = name === 'writeFile' ? (argument as Uint8Array) : undefined;
        const operation = { name, path, bytes, filesBefore: new Map(documents.files) };
        intercept(operation, operations.push(operation) - 1, documents.files);
      }
      return runOperation(path, argument);
    };
  }
  platform.externalFiles.set(BACKUP_URI, backupBytes);
  const library = await openTestLibrary(platform, 'scenario');
  isRecording = true;
  const [{ status }] = await Promise.allSettled([SCENARIOS[scenarioName](library)]);
  isRecording = false;
  return { library, operations, isFulfilled: status === 'fulfilled' };
}

const truncateBytes = (bytes: Uint8Array) => bytes.slice(0, bytes.length >> 1);

/** Yields the disk contents after a stop before `operations[index]`, with and without lost writes. */
function* listCrashStates(
  operations: FileOperation[],
  index: number,
  files: Files,
): Generator<[string, Files]> {
  const omitFile = (path: string): Files => new Map([...files].filter(([filePath]) => filePath !== path));
  yield ['stop', files];
  const { name, path, bytes } = operations[index] ?? {};
  if (bytes) yield ['stop during the write', new Map(files).set(path, truncateBytes(bytes))];
  for (const filePath of name === 'deleteEntry' ? files.keys() : []) {
    if (filePath.startsWith(`${path}/`)) yield [`stop after deleting ${filePath}`, omitFile(filePath)];
  }
  const writes = operations
    .slice(0, index)
    .filter((operation) => operation.bytes && files.has(operation.path));
  for (const write of writes) {
    yield [`lose ${write.path}`, omitFile(write.path)];
    yield [`lose the end of ${write.path}`, new Map(files).set(write.path, truncateBytes(write.bytes!))];
  }
  if (writes.length > 0) {
    yield [
      'lose the data of every write',
      new Map([...files, ...writes.map((write) => [write.path, new Uint8Array()] as const)]),
    ];
  }
}

/** Also checks that the state survives garbage collection and a further write. */
async function expectStateAfterRestart(fault: string, files: Files, allowedStates: unknown[]) {
  faultPointCount += 1;
  const library = await restartLibrary({ files });
  const state = await readLibraryState(library).catch(String);
  expect(allowedStates.map((allowedState) => ({ fault, state: allowedState }))).toContainEqual({
    fault,
    state,
  });
  await library.collectGarbage();
  await library.addRecentColor({ hex: '#FFFFFF' });
  const nextLaunch = await restartLibrary(library);
  expect([fault, nextLaunch.loadReport.status, await readLibraryState(nextLaunch)]).toEqual([
    fault,
    'clean',
    state,
  ]);
}

describe.each(Object.keys(SCENARIOS))('%s', (scenarioName) => {
  let oldState: unknown;
  let newState: unknown;
  let operations: FileOperation[];
  let finalFiles: Files;

  beforeAll(async () => {
    const run = await runScenario(scenarioName);
    operations = run.operations;
    finalFiles = run.library.files;
    oldState = await readLibraryState(await restartLibrary({ files: initialFiles }));
    newState = await readLibraryState(await restartLibrary(run.library));
    expect(run.isFulfilled).toBe(true);
    expect(JSON.stringify(newState) === JSON.stringify(oldState)).toBe(scenarioName === 'garbage collection');
  });

  test('a failed or truncated operation gives the new state if the call resolves, else the old state', async () => {
    for (const [faultIndex, { name, path, bytes }] of operations.entries()) {
      for (const isTruncated of bytes ? [false, true] : [false]) {
        const { library, isFulfilled } = await runScenario(scenarioName, (operation, index, files) => {
          if (index !== faultIndex) return;
          if (isTruncated) files.set(operation.path, truncateBytes(operation.bytes!));
          throw new Error('Injected failure');
        });
        const fault = `${isTruncated ? 'truncate' : 'fail'} ${name} ${path}`;
        const expectedState = isFulfilled ? newState : oldState;
        expect([fault, await readLibraryState(library)]).toEqual([fault, expectedState]);
        await expectStateAfterRestart(fault, library.files, [expectedState]);
        // A later commit serializes the live store, and would persist any part of a rejected change.
        await library.addRecentColor({ hex: '#FFFFFF' });
        expect([fault, await readLibraryState(await restartLibrary(library))]).toEqual([
          fault,
          expectedState,
        ]);
      }
    }
  });

  test('a stop at any operation, with or without lost writes, gives the old state or the new state', async () => {
    for (let index = 0; index <= operations.length; index += 1) {
      for (const [fault, files] of listCrashStates(
        operations,
        index,
        operations[index]?.filesBefore ?? finalFiles,
      )) {
        await expectStateAfterRestart(`operation ${index}: ${fault}`, files, [oldState, newState]);
      }
    }
  });
});
