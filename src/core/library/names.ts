import { LibraryError } from './library-error';

/** Code points. At 4 bytes each, the name and its extension stay below the 255-byte limit of file systems. */
const MAX_FILE_NAME_LENGTH = 60;

/** Returns `text` trimmed and otherwise as typed. `maxLength` counts code points. */
export function validateName(text: string, maxLength: number): string {
  const name = text.trim();
  // Zero-width characters, and the U+FFFC that iOS dictation leaves, show nothing.
  if (/^[\s\u200B-\u200F\u2060\uFFFC]*$/.test(name)) throw new LibraryError('blank-name');
  if (Array.from(name).length > maxLength) throw new LibraryError('long-name');
  return name;
}

function truncateText(text: string, codePointCount: number): string {
  return Array.from(text).slice(0, codePointCount).join('').trimEnd();
}

/** Shortens `name` so that the result has at most `maxLength` code points. */
export function appendNameSuffix(name: string, suffix: string, maxLength: number): string {
  return truncateText(name, maxLength - suffix.length) + suffix;
}

export function getNextDesignName(usedNames: readonly string[]): string {
  const usedNumbers = usedNames.map((name) => Number(/^Design (\d{1,9})$/.exec(name)?.[1] ?? 0));
  return `Design ${Math.max(usedNames.length, ...usedNumbers) + 1}`;
}

/** Returns one path segment that Android, iOS and Windows accept and that no URI parser reinterprets. */
export function createSafeFileName(name: string, extension: string): string {
  const baseName = name
    .replace(/[\u202A-\u202E\u2066-\u2069]|\p{Surrogate}/gu, '')
    .replace(/[\p{Control}\s/\\:*?"<>|%#^`{}[\]]+/gu, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${truncateText(baseName, MAX_FILE_NAME_LENGTH) || 'Design'}.${extension}`;
}
