import { createFunctions } from '@/functions/src/createFunctions';
import { createLocalServerServices } from '../server/createLocalServerServices';
import { readStackConfigFromEnv } from '../stack/stackConfig';

// During function discovery the CLI loads this module without `MAHOG_STACK_CONFIG`.
const services = process.env.MAHOG_STACK_CONFIG
  ? createLocalServerServices(readStackConfigFromEnv())
  : { webUrl: () => '' };

export const { call, on, page } = createFunctions(services);
