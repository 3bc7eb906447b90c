/** Covers toggling Before/After, one undo, and alternating between compared options. */
const MAX_UNUSED_SCENE_COUNT = 3;

/** Caches values by key for as long as recent scenes use them. */
export class SceneMemo<Value, Key = string> {
  private readonly entryByKey = new Map<Key, { readonly value: Value; unusedSceneCount: number }>();

  constructor(private readonly disposeValue: (value: Value) => void = () => {}) {}

  has(key: Key): boolean {
    return this.entryByKey.has(key);
  }

  getOrCreate(key: Key, createValue: () => Value): Value {
    const value = this.has(key) ? this.entryByKey.get(key)!.value : createValue();
    this.entryByKey.set(key, { value, unusedSceneCount: 0 });
    return value;
  }

  /** Call it once after each scene. */
  evictUnused(): void {
    for (const [key, entry] of this.entryByKey) {
      if (entry.unusedSceneCount++ < MAX_UNUSED_SCENE_COUNT) continue;
      this.disposeValue(entry.value);
      this.entryByKey.delete(key);
    }
  }

  dispose(): void {
    for (const { value } of this.entryByKey.values()) this.disposeValue(value);
    this.entryByKey.clear();
  }
}
