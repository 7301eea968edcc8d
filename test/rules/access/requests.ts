import type { Firestore } from 'firebase/firestore/lite';

/** Maps a path to the fields to merge into its document, or to null to delete the document. */
export type Documents = Record<string, Record<string, unknown> | null>;

/** A client's `read`, or its batch of `writes`. The server applies `preconditions` first. */
export interface AccessRequest {
  preconditions?: Documents;
  writes?: Documents;
  read?(db: Firestore): Promise<unknown>;
}

export function mergeDocuments(base: Documents = {}, changes: Documents = {}): Documents {
  const documents = { ...base };
  for (const [path, fields] of Object.entries(changes))
    documents[path] = fields && { ...base[path], ...fields };
  return documents;
}

/** Combines write `requests` into one batch. Later fields override earlier ones. */
export const mergeRequests = (...requests: AccessRequest[]): AccessRequest =>
  requests.reduce((merged, request) => ({
    preconditions: mergeDocuments(merged.preconditions, request.preconditions),
    writes: mergeDocuments(merged.writes, request.writes),
  }));

export const buildCreate = (path, fields): AccessRequest => ({
  preconditions: { [path]: null },
  writes: { [path]: fields },
});

export const buildUpdate = (path, fields): AccessRequest => ({ writes: { [path]: fields } });

export const buildDelete = (path): AccessRequest => ({ writes: { [path]: null } });

export const addPreconditions = (request: AccessRequest, preconditions: Documents) =>
  mergeRequests(request, { preconditions });

export const overrideWrite = (request: AccessRequest, path, fields) =>
  mergeRequests(request, buildUpdate(path, fields));

export function omitWrite(request: AccessRequest, path: string): AccessRequest {
  const { [path]: _omitted, ...writes } = request.writes;
  return { ...request, writes };
}
