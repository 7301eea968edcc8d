import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { FUNCTIONS_REGION } from '@/domain/api/calls';

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '';

registerRootComponent(
  createApp({
    config: {
      firebase: {
        projectId,
        apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
        authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN ?? '',
      },
      functionsUrl: projectId && `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
      webUrl: process.env.EXPO_PUBLIC_WEB_URL ?? '',
      supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? '',
    },
    // A release adds its media, push and billing adapters here: see docs/releasing.md.
    adapters: () => ({}),
  }),
);
