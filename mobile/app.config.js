const PAGE = { light: '#f5f7fa', dark: '#0f1115' };
const CAMERA = 'Companion uses the camera to take photos and videos and to scan codes.';
const MICROPHONE = 'Companion uses the microphone to record voice notes and videos.';
const PHOTOS = 'Companion reads only the photos and videos that you choose to send.';
const SAVING = 'Companion adds only the photos and videos that you choose to save.';

module.exports = {
  name: 'Companion',
  slug: 'workplace-companion',
  version: '0.1.0',
  scheme: 'companion',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.example.companion',
    supportsTablet: true,
    infoPlist: { NSPhotoLibraryAddUsageDescription: SAVING },
  },
  android: {
    package: 'com.example.companion',
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#1976d2' },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS, cameraPermission: CAMERA, microphonePermission: MICROPHONE },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icon.png',
        imageWidth: 96,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    'expo-font',
    'expo-web-browser',
  ],
};
