import type { StoredTables } from '../../types/records';

export type Forwards = StoredTables['forwards'];

/** Follows an id's forwards as far as the first id that `known` has, or else to their end. */
export function forwarded(id: string, forwards: Forwards, known?: ReadonlyMap<string, unknown>): string {
  // Two devices can each forward one id to the other.
  const passed = new Set<string>();
  while (forwards.has(id) && !known?.has(id) && !passed.has(id)) {
    passed.add(id);
    id = forwards.get(id)!.to;
  }
  return id;
}

/** The id that an entry or playlist has among `known`: a later one, or an earlier one if this device has older notes. */
export function idAmong(known: ReadonlyMap<string, unknown>, id: string, forwards: Forwards): string {
  const later = forwarded(id, forwards, known);
  if (known.has(later)) return later;
  return [...known.keys()].find((earlier) => forwarded(earlier, forwards) === later) ?? later;
}
