import { rm } from 'node:fs/promises';
import { getMediaDirectory } from '../media/createFileMedia';
import type { StackConfig } from '../stack/stackConfig';
import { PORTS, PROJECT_ID } from '../stack/ports';

/** Deletes all documents, accounts and photos of `projectId`. */
export async function clearEmulators(
  stackConfig: StackConfig,
  projectId = PROJECT_ID,
): Promise<void> {
  const deleteResource = async (port: number, resource: string) => {
    const response = await fetch(
      `http://127.0.0.1:${port}/emulator/v1/projects/${projectId}/${resource}`,
      {
        method: 'DELETE',
      },
    );
    if (!response.ok) throw new Error(`Couldn't clear ${resource}: ${await response.text()}`);
  };
  await Promise.all([
    deleteResource(PORTS[stackConfig.name].firestore, 'databases/(default)/documents'),
    deleteResource(PORTS[stackConfig.name].auth, 'accounts'),
    rm(getMediaDirectory(stackConfig), { recursive: true, force: true }),
  ]);
}
