import type { KeyValueStorage } from '../src/storage/KeyValueStorage';

/** The size of Android's SQLite cursor window. A larger value can be written but not read. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** Stored values by key. */
export type StorageEntries = Record<string, string>;

/** An in-memory stand-in for AsyncStorage. */
export class MemoryStorage implements KeyValueStorage {
  /** While true, every read rejects. */
  shouldFailReads = false;
  /** While true, every write and removal rejects and changes nothing. */
  shouldFailWrites = false;

  private readonly values: Map<string, string>;

  constructor(entries: StorageEntries = {}) {
    this.values = new Map(Object.entries(entries));
  }

  /** Returns a copy of the contents, regardless of `shouldFailReads`. */
  getEntries(): StorageEntries {
    return Object.fromEntries(this.values);
  }

  async getAllKeys(): Promise<readonly string[]> {
    this.assertReadable();
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.assertReadable();
    const value = this.values.get(key);
    if (new TextEncoder().encode(value).length > MAX_READABLE_BYTES) {
      throw new Error(`The value of "${key}" exceeds ${MAX_READABLE_BYTES} bytes.`);
    }
    return value ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable();
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable();
    this.values.delete(key);
  }

  /** Removes `keys` one at a time, as iOS does. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      await this.removeItem(key);
    }
  }

  private assertReadable(): void {
    if (this.shouldFailReads) {
      throw new Error('Read rejected: shouldFailReads is true.');
    }
  }

  private assertWritable(): void {
    if (this.shouldFailWrites) {
      throw new Error('Write rejected: shouldFailWrites is true.');
    }
  }
}
