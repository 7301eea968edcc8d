/** A stored value with each Firestore timestamp, of either SDK, turned into a `Date`. */
export function withDates(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return value;
  if ('toDate' in value && typeof value.toDate === 'function') return value.toDate();
  if (Array.isArray(value)) return value.map(withDates);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, withDates(field)]));
}
