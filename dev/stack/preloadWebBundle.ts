import { parseScriptUrls } from '@/scripts/release/measureInitialScripts';
import { getServiceUrl, type StackConfig } from './stackConfig';

/** Requests the web bundle, because Metro compiles it only on the first request. */
export async function preloadWebBundle(stackConfig: StackConfig): Promise<void> {
  const webUrl = getServiceUrl({ ...stackConfig, host: 'localhost' }, 'web');
  const html = await (await fetch(webUrl)).text();
  for (const scriptUrl of parseScriptUrls(html)) {
    await (await fetch(new URL(scriptUrl, webUrl))).arrayBuffer();
  }
}
