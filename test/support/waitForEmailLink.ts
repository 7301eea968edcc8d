import { expect } from '@playwright/test';
import { type Mail, readMail } from '@/dev/mailbox/readMail';
import { TEST_STACK_CONFIG } from './testStackConfig';

/** Returns the link in the newest unused email of `requestType` sent to `email`. */
export async function waitForEmailLink(email: string, requestType: Mail['requestType']) {
  const findLink = async () =>
    (await readMail(TEST_STACK_CONFIG)).find(
      (mail) => mail.email === email && mail.requestType === requestType,
    )?.oobLink ?? '';
  await expect.poll(findLink).not.toBe('');
  return findLink();
}
