import { PORTS } from '../stack/ports';
import type { StackConfig } from '../stack/stackConfig';

async function setTriggers({ name }: StackConfig, action: 'enable' | 'disable') {
  const url = `http://127.0.0.1:${PORTS[name].hub}/functions/${action}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} returned ${response.status}.`);
}

/** Runs `task` with the Functions emulator's triggers disabled, for bulk writes. */
export async function runWithoutTriggers<T>(
  stackConfig: StackConfig,
  task: () => Promise<T>,
): Promise<T> {
  await setTriggers(stackConfig, 'disable');
  try {
    return await task();
  } finally {
    await setTriggers(stackConfig, 'enable');
  }
}
