/** An in-memory AsyncStorage with fault injection. */
export class FakeStorage {
  /** Calls to `setItem` and `removeItem` so far. */
  writeCount = 0;
  /** Maximum total length of the stored values. */
  capacity = Infinity;
  shouldFailRead = (_key: string) => false;
  shouldFailWrite = (_writeIndex: number) => false;

  constructor(entries: Record<string, string> = {}) {
    this.entries = { ...entries };
  }

  /** Returns a storage with the same content and no faults. */
  clone() {
    return new FakeStorage(this.entries);
  }

  getSize() {
    return Object.values(this.entries).reduce((size, value) => size + value.length, 0);
  }

  async getItem(key: string) {
    if (this.shouldFailRead(key)) throw new Error(`Injected read failure for key ${key}`);
    return this.entries[key] ?? null;
  }

  async getAllKeys() {
    return Object.keys(this.entries);
  }

  async setItem(key: string, value: string) {
    this.countWrite(key);
    const newSize = this.getSize() - (this.entries[key]?.length ?? 0) + value.length;
    if (newSize > this.capacity) throw new Error(`Size ${newSize} exceeds ${this.capacity}`);
    this.entries[key] = value;
  }

  async removeItem(key: string) {
    this.countWrite(key);
    delete this.entries[key];
  }

  private countWrite(key: string) {
    const writeIndex = this.writeCount++;
    if (this.shouldFailWrite(writeIndex))
      throw new Error(`Injected failure at write ${writeIndex} for key ${key}`);
  }
}
