import { useEffect, useRef, useState } from 'react';

interface SkiaResource {
  dispose(): void;
}

export interface ResourceState<Resource> {
  /** The newest finished result. It stays available while the next one is created. */
  readonly resource: Resource | null;
  readonly error: unknown;
  readonly isStale: boolean;
}

/** A Canvas commits after its parent, and can draw the previous resource until then. */
const DISPOSAL_DELAY_MILLISECONDS = 100;
const mountedResources = new WeakSet<SkiaResource>();

function retainResource(resource: SkiaResource): () => void {
  mountedResources.add(resource);
  return () => {
    mountedResources.delete(resource);
    setTimeout(() => {
      requestAnimationFrame(() => {
        if (!mountedResources.has(resource)) resource.dispose();
      });
    }, DISPOSAL_DELAY_MILLISECONDS);
  };
}

/**
 * Calls the memoized `createResource` whenever it changes, and disposes superseded results.
 * Calls never overlap, and versions that are replaced during a call are skipped.
 */
export function useSkiaResource<Resource extends SkiaResource>(
  createResource: () => Promise<Resource | null>,
): ResourceState<Resource> {
  const [result, setResult] = useState<{ source: unknown; resource: Resource | null; error: unknown }>({
    source: null,
    resource: null,
    error: null,
  });
  const resultAtLastCallRef = useRef<typeof result | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (result.source === createResource || resultAtLastCallRef.current === result) return;
    resultAtLastCallRef.current = result;
    // Waiting for a frame lets queued input events run first.
    new Promise((resolve) => requestAnimationFrame(resolve)).then(createResource).then(
      (resource) =>
        isMountedRef.current
          ? setResult({ source: createResource, resource, error: null })
          : resource?.dispose(),
      (error: unknown) => setResult({ source: createResource, resource: result.resource, error }),
    );
  }, [createResource, result]);

  useEffect(() => (result.resource ? retainResource(result.resource) : undefined), [result.resource]);

  return { resource: result.resource, error: result.error, isStale: result.source !== createResource };
}
