import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

import { description, version } from './package.json';

const APPLICATION_ID = 'au.cooee.antenna';
const BRAND_BACKGROUND_COLOR = '#12312A';

/** Release builds block cleartext traffic, so any other scheme would fail every data update. */
function assertHttpsDatasetUrl(datasetUrl: string): void {
  if (!datasetUrl.startsWith('https://') || !URL.canParse(datasetUrl)) {
    throw new Error(`EXPO_PUBLIC_DATASET_URL must be an https:// URL, received "${datasetUrl}".`);
  }
}

/** expo-camera refers to the ML Kit classes that this build omits, which stops R8 (expo#52278). */
const R8_RULES = [
  '-dontwarn com.google.mlkit.vision.**',
  '-dontwarn com.google.android.gms.tasks.**',
];

/** The template's rules file has `-dontoptimize`, and expo-build-properties cannot replace it. */
function withOptimisingR8Rules(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    modResults.contents = modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return gradleConfig;
  });
}

export default function createAppConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim();
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY?.trim();
  const datasetUrl = process.env.EXPO_PUBLIC_DATASET_URL;
  if (datasetUrl) assertHttpsDatasetUrl(datasetUrl);

  return withOptimisingR8Rules({
    name: 'Cooee',
    slug: 'cooee',
    scheme: 'cooee',
    description,
    version,
    platforms: ['ios', 'android'],
    // The heading formulas assume that the screen's axes are the device's axes.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      icon: {
        light: './assets/icons/icon.png',
        dark: './assets/icons/ios-dark.png',
        tinted: './assets/icons/ios-tinted.png',
      },
      // iPad multitasking overrides the portrait lock.
      supportsTablet: false,
      requireFullScreen: true,
      // Expo's `portrait` also allows upside down, which would reverse the arrow.
      infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/icons/android-foreground.png',
        monochromeImage: './assets/icons/android-monochrome.png',
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
      // A custom site may be the user's home, so the database is excluded from cloud backup.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-build-properties',
        {
          android: { enableMinifyInReleaseBuilds: true, extraProguardRules: R8_RULES.join('\n') },
          // An app built with Xcode 27 crashes at launch unless it adopts the scene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash.png',
          // The diameter in dp of the circle to which Android clips a splash icon.
          imageWidth: 192,
          backgroundColor: BRAND_BACKGROUND_COLOR,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Cooee uses your location to find nearby transmitters and point you to them. Distances and directions are worked out on your phone.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // expo-location links Core Motion, for which the App Store requires a description.
          motionUsagePermission:
            'Cooee senses which way your phone is facing, so the arrow points to the transmitter.',
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission:
            'Cooee shows where transmitters are over your camera view. It never takes photos or records video.',
          microphonePermission: false,
          recordAudioAndroid: false,
          // Omits ML Kit. Android also needs `expo.autolinking.android.buildFromSource` in package.json.
          barcodeScannerEnabled: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    experiments: { reactCompiler: true, typedRoutes: true },
    extra: {
      // Mounting the Google map without a key crashes, so the app checks this first.
      hasGoogleMapsKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
  });
}
