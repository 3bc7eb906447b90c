/** Caches values by key for as long as consecutive scenes use them. */
export class SceneMemo<Value> {
  private readonly valueByKey = new Map<string, Value>();
  private readonly usedKeys = new Set<string>();

  constructor(private readonly disposeValue: (value: Value) => void = () => {}) {}

  has(key: string): boolean {
    return this.valueByKey.has(key);
  }

  getOrCreate(key: string, createValue: () => Value): Value {
    if (!this.valueByKey.has(key)) this.valueByKey.set(key, createValue());
    this.usedKeys.add(key);
    return this.valueByKey.get(key)!;
  }

  /** Disposes the values that were not requested since the previous call. */
  evictUnused(): void {
    for (const [key, value] of this.valueByKey) {
      if (this.usedKeys.has(key)) continue;
      this.disposeValue(value);
      this.valueByKey.delete(key);
    }
    this.usedKeys.clear();
  }

  dispose(): void {
    this.usedKeys.clear();
    this.evictUnused();
  }
}
