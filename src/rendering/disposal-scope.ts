interface DisposableResource {
  dispose(): void;
}

/** Registers `resource` for disposal at the end of the scope and returns it. */
export type TrackResource = <Resource extends DisposableResource>(resource: Resource) => Resource;

/** Runs `callback`, then disposes every resource that it tracked. CanvasKit has no garbage collection. */
export function runInDisposalScope<Result>(callback: (track: TrackResource) => Result): Result {
  const resources: DisposableResource[] = [];
  try {
    return callback((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}
