/**
 * The subset of AsyncStorage that the `Store` uses.
 *
 * Writing one key is atomic. On iOS, `multiRemove` is not, and a rejected write may still
 * take effect.
 */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
