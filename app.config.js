const BACKGROUND_COLOR = '#0c0c0e';
const getAssetPath = (name) => `./assets/${name}`;

// The host of email sign-in links, which the app registers as a deep-link domain.
const authDomain = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
const signInIntentFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: authDomain, pathPrefix: '/__/auth/links' }],
};

const cameraPermission = 'Mahog uses the camera to photograph the watch you are listing.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Mahog',
  slug: 'mahog',
  scheme: 'mahog',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: 'app.mahog',
    supportsTablet: true,
    associatedDomains: authDomain ? [`applinks:${authDomain}`] : [],
  },
  android: {
    package: 'app.mahog',
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: authDomain ? [signInIntentFilter] : [],
  },
  web: { output: 'single', favicon: getAssetPath('favicon.png'), themeColor: BACKGROUND_COLOR },
  locales: {
    he: {
      ios: {
        CFBundleDisplayName: 'מחוג',
        NSCameraUsageDescription: 'המצלמה משמשת לצילום השעון שמוצע למכירה.',
        NSPhotoLibraryUsageDescription: 'הגישה לתמונות משמשת לבחירת תמונות של השעון שמוצע למכירה.',
      },
      android: { app_name: 'מחוג' },
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: getAssetPath('splash.png'), imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'he'] }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Mahog uses your photos to show the watch you are listing.',
        cameraPermission,
        microphonePermission: false,
      },
    ],
  ],
};
