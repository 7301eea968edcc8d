import { defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';

const webUrl = defineString('WEB_URL', { description: 'Where the web app is served' });
const scheduleRegion = defineString('SCHEDULE_REGION', { default: 'europe-west1' });

// A release adds its media, push and receipt adapters here: see docs/releasing.md.
export const { call, on, job, page } = createFunctions(
  { webUrl: () => webUrl.value() },
  scheduleRegion,
);
