import { LOGINS, PASSWORD } from '../demo/logins';
import { getServiceUrl, type StackConfig } from './stackConfig';

export function printInstructions(
  stackConfig: StackConfig,
  { hasDemoData }: { hasDemoData: boolean },
): void {
  const webUrl = getServiceUrl(stackConfig, 'web');
  const localUrl = getServiceUrl(stackConfig, 'local');
  console.log(`\nMahog is running at ${webUrl}`);
  if (stackConfig.host !== 'localhost') {
    console.log(`On a phone, open ${webUrl.replace('http:', 'exp:')} in Expo Go`);
  }
  console.log(`Sign-in links and other mail: ${localUrl}/mailbox`);
  console.log(`Pushes: ${localUrl}/push`);
  console.log(`Outcome of purchases: ${localUrl}/billing`);
  if (!hasDemoData) return;
  console.log(`Test logins, each with the password ${PASSWORD}:`);
  for (const { email, description } of Object.values(LOGINS)) {
    console.log(`  ${email.padEnd(26)}${description}`);
  }
}
