import { type StackConfig, getServiceUrl } from '../stack/stackConfig';
import { PORTS, PROJECT_ID } from '../stack/ports';

export interface Mail {
  email: string;
  requestType: 'EMAIL_SIGNIN' | 'PASSWORD_RESET' | 'VERIFY_EMAIL';
  oobLink: string;
}

/** Returns the Auth emulator's unused out-of-band links, newest first. */
export async function readMail(stackConfig: StackConfig): Promise<Mail[]> {
  const auth = `http://127.0.0.1:${PORTS[stackConfig.name].auth}`;
  const response = await fetch(`${auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes }: { oobCodes: Mail[] } = await response.json();
  return oobCodes
    .map((mail) => ({
      ...mail,
      oobLink: mail.oobLink.replace(auth, getServiceUrl(stackConfig, 'auth')),
    }))
    .reverse();
}
