import { LIMITS } from '@porchlight/domain/core/limits';
import { COLLECTIONS } from '@porchlight/domain/registry';
import { put, type Storage } from '../../../backend/src/models/storage';
import { tableOf } from '../../../backend/src/models/tables';

const NAMING_FIELD = /^(displayName|dose|label|location|name|question|room|species|store|title)$/;

export const PADDINGS = {
  spaced: ' and a good many more words than anyone would expect',
  unbroken: 'Llanfairpwllgwyngyllgogerychwyrndrobwll',
};

/** Pads every stored name to the longest allowed, before any device has it. Names that matched still match. */
export async function lengthenNames(storage: Storage, padding: string): Promise<void> {
  const lengthen = (key: string, value: unknown): unknown =>
    typeof value === 'string' && NAMING_FIELD.test(key) ? value.padEnd(LIMITS.name, padding).trim() : value;
  for (const table of COLLECTIONS.map(tableOf)) {
    const rows = await storage.find(table, {});
    if (rows.length > 0) await storage.apply([put(table, JSON.parse(JSON.stringify(rows, lengthen)))]);
  }
}
