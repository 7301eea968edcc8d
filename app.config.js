const INK = '#0c0c0e';
const asset = (name) => `./assets/${name}`;

// Sign-in links arrive on the Firebase project's own domain.
const authDomain = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
const signInLinks = {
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
  icon: asset('icon.png'),
  ios: {
    bundleIdentifier: 'app.mahog',
    supportsTablet: true,
    associatedDomains: authDomain ? [`applinks:${authDomain}`] : [],
  },
  android: {
    package: 'app.mahog',
    adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: INK },
    intentFilters: authDomain ? [signInLinks] : [],
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: INK },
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
    ['expo-splash-screen', { image: asset('splash.png'), imageWidth: 160, backgroundColor: INK }],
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
