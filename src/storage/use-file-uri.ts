import { useEffect, useState } from 'react';

import { usePlatform } from '../platform/platform-context';

/** Returns the display URI of a file in the document store, or null until it is known. */
export function useFileUri(path: string | null): string | null {
  const { documents } = usePlatform();
  const [resolution, setResolution] = useState<{ path: string; uri: string } | null>(null);

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    void documents.resolveUri(path).then((uri) => {
      if (isCurrent) setResolution({ path, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [documents, path]);

  return resolution?.path === path ? resolution.uri : null;
}
