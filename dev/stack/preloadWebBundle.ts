import { getServiceUrl, type StackConfig } from './stackConfig';

/** Requests the web bundle, because Metro compiles it only on the first request. */
export async function preloadWebBundle(stackConfig: StackConfig): Promise<void> {
  const webUrl = getServiceUrl({ ...stackConfig, host: 'localhost' }, 'web');
  const html = await (await fetch(webUrl)).text();
  for (const [, scriptPath = ''] of html.matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(scriptPath, webUrl))).arrayBuffer();
  }
}
