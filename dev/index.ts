import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '@/app/createApp';
import { FUNCTIONS_REGION } from '@/domain/api/calls';
import { createLocalBilling } from './billing/createLocalBilling';
import { createLocalMedia } from './media/createLocalMedia';
import { createLocalPush } from './push/createLocalPush';
import { PORTS, PROJECT_ID } from './stack/ports';

const ports = PORTS[process.env.EXPO_PUBLIC_STACK === 'test' ? 'test' : 'dev'];

// The emulators run on the host that served the bundle.
const host =
  Platform.OS === 'web'
    ? window.location.hostname
    : (Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');

registerRootComponent(
  createApp({
    config: {
      firebase: { projectId: PROJECT_ID, apiKey: 'demo', authDomain: host },
      emulators: { host, authPort: ports.auth, firestorePort: ports.firestore },
      functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
      webUrl: `http://${host}:${ports.web}`,
      supportEmail: 'support@mahog.test',
    },
    adapters({ userId }) {
      const context = { serverUrl: `http://${host}:${ports.local}`, userId };
      return {
        media: createLocalMedia(context),
        push: createLocalPush(context),
        billing: createLocalBilling(context),
      };
    },
  }),
);
