import type { ServerServices } from '@/functions/src/core/server';
import { createReceiptVerifier } from '../billing/createReceiptVerifier';
import { createFileMedia } from '../media/createFileMedia';
import { createPushSender } from '../push/createPushSender';
import { type StackConfig, getServiceUrl } from '../stack/stackConfig';

export const createLocalServerServices = (stackConfig: StackConfig): Required<ServerServices> => ({
  media: createFileMedia(stackConfig),
  push: createPushSender(stackConfig),
  receipts: createReceiptVerifier(stackConfig),
  webUrl: () => getServiceUrl(stackConfig, 'web'),
});
