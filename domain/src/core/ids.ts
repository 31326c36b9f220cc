import { v5 } from 'uuid';

const NAMESPACE = '6f1d3c0a-8b52-4e7d-9a14-5c2e7b90d3f8';

/** The same id on every device and on the server, for a record that more than one of them may create. */
export function derivedId(...parts: string[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}
