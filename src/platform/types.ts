import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

/** A private directory tree. Paths are relative to its root and separated by `/`. */
export interface FileStore {
  /** Resolves to null when no file exists at `path`. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates parent directories and replaces an existing file. It is not atomic and does not fsync. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file or a directory into `destinationDirectory`, which it creates if necessary. */
  moveEntry(sourcePath: string, destinationDirectory: string): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing `path` is not an error. */
  deleteEntry(path: string): Promise<void>;
  /** Resolves to the names of the direct children in any order, or to none for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Resolves to the size in bytes, or to null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  /** Resolves to the recursive size in bytes, or to 0 for a missing directory. */
  getDirectorySize(path: string): Promise<number>;
  /** Resolves to a URI that an image view can load. It is valid until the app exits. */
  resolveUri(path: string): Promise<string>;
}

/** Random access to a file outside the file stores. */
export interface ExternalFileReader {
  /** Bytes. */
  readonly size: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. Calls must not overlap. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/** Sequential output to a new file outside the file stores. */
export interface ExternalFileWriter {
  /** Calls must not overlap. */
  write(bytes: Uint8Array): Promise<void>;
  /** Resolves to the file's URI. */
  close(): Promise<string>;
  /** Closes and deletes the file. It may follow `close`. */
  abort(): Promise<void>;
}

export interface PickedDirectory {
  createFile(name: string, mimeType: string): Promise<ExternalFileWriter>;
}

export interface PickedFile {
  readonly uri: string;
  /** Null when an Android document provider identifies the file by an opaque id. */
  readonly name: string | null;
  /** Bytes. */
  readonly size: number;
}

/** The value of `require` or `import` for a bundled file. */
export type AssetModule = number | string | { uri: string; width: number; height: number };

export interface SystemFonts {
  /** The second argument of `Skia.ParagraphBuilder.Make`. Callers may register further typefaces in it. */
  readonly provider: SkTypefaceFontProvider;
  /** The families to append to a text style's `fontFamilies`. */
  readonly familyNames: readonly string[];
}

/** The operating-system services that a browser lacks. */
export interface Platform {
  /** Persistent user data. */
  readonly documents: FileStore;
  /** Files that the system may delete. */
  readonly cache: FileStore;
  /** Reads a file from the camera, a picker or the image manipulator. */
  readUri(uri: string): Promise<Uint8Array>;
  openUri(uri: string): Promise<ExternalFileReader>;
  /** Deletes the app's copy of a camera, picker or manipulator file, never an original. Never rejects. */
  deleteTemporaryUri(uri: string): Promise<void>;
  /** Deletes camera, picker and manipulator files last modified before `timestamp` (Unix milliseconds). */
  deleteTemporaryFilesBefore(timestamp: number): Promise<void>;
  readAsset(assetModule: AssetModule): Promise<Uint8Array>;
  /** Resolves to bytes, or to null when the system does not report it. */
  getFreeDiskSpace(): Promise<number | null>;
  /** Offers files of every type, because providers label CSV, ASE and ZIP inconsistently. Null on cancel. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to null on cancel. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Creates a new provider on each call. */
  loadSystemFonts(): Promise<SystemFonts>;
  /** Opens the share sheet for a file in `cache`. It also resolves on cancel. */
  shareFile(cachePath: string, mimeType: string): Promise<void>;
  openSettings(): Promise<void>;
}
