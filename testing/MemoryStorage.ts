import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Runs before each read; throw to fail it, or await to delay it. */
  beforeRead: () => void | Promise<void> = () => {};
  /** Runs before each key is set or removed; throw to fail the write. */
  beforeWrite: (key: string) => void | Promise<void> = () => {};

  async getAllKeys() {
    await this.beforeRead();
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    await this.beforeRead();
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    await this.beforeWrite(key);
    this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      await this.beforeWrite(key);
      this.values.delete(key);
    }
  }
}
