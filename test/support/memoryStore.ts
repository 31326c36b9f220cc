import type { KeyValue } from '../../mobile/src/offline/ports';

/** A device's storage. `beforeWrite` may throw, as a full disk or a dying app would. */
export class MemoryStore implements KeyValue {
  beforeWrite: (key: string) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  getMany = async (keys: readonly string[]) => keys.map((key) => this.values.get(key));

  keys = async (prefix: string) => [...this.values.keys()].filter((key) => key.startsWith(prefix));

  set = async (key: string, value: string) => {
    this.beforeWrite(key);
    this.values.set(key, value);
  };

  removeMany = async (keys: readonly string[]) => {
    for (const key of keys) {
      this.beforeWrite(key);
      this.values.delete(key);
    }
  };
}
