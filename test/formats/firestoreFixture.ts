import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { readAllDocuments } from '../support/readAllStoredData';

/** Documents by path. A timestamp is encoded as `{ $timestamp }`, and bytes as `{ $base64 }`. */
type EncodedDocuments = Record<string, object>;

function mapChildren(value: unknown, transform: (child: unknown) => unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(transform);
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, transform(child)]));
}

function encodeValue(value: unknown): unknown {
  if (value instanceof Timestamp) return { $timestamp: value.toDate().toISOString() };
  if (Buffer.isBuffer(value)) return { $base64: value.toString('base64') };
  return mapChildren(value, encodeValue);
}

function decodeValue(value: unknown, offsetMs: number): unknown {
  const { $timestamp, $base64 } = (value ?? {}) as { $timestamp?: string; $base64?: string };
  if ($timestamp) return new Date(Date.parse($timestamp) + offsetMs);
  if ($base64) return Buffer.from($base64, 'base64');
  return mapChildren(value, (child) => decodeValue(child, offsetMs));
}

export async function exportDocuments(db: Firestore): Promise<EncodedDocuments> {
  const documents: EncodedDocuments = {};
  for (const { path } of await readAllDocuments(db))
    documents[path] = encodeValue((await db.doc(path).get()).data()) as object;
  return documents;
}

/** Writes `documents` with `offsetMs` added to every timestamp. */
export async function importDocuments(
  db: Firestore,
  documents: EncodedDocuments,
  offsetMs: number,
) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents))
    batch.set(db.doc(path), decodeValue(data, offsetMs) as object);
  await batch.commit();
}
