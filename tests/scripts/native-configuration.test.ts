import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BRAND_GREEN } from '@/features/common/ui/theme';

import { version } from '../../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function runExpoTool(toolName, toolArguments, environment = {}) {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${toolName}`), ...toolArguments],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        GOOGLE_MAPS_ANDROID_API_KEY: '',
        GOOGLE_MAPS_IOS_API_KEY: '',
        EXPO_PUBLIC_DATASET_URL: '',
        ...environment,
      },
    },
  );
}

function queryExpoTool(toolName, toolArguments, environment) {
  return JSON.parse(runExpoTool(toolName, [...toolArguments, '--json'], environment));
}

function introspectConfig(environment) {
  const config = queryExpoTool('cli', ['config', '--type', 'introspect'], environment);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const androidKeyElement = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  const mapsKeys = { android: androidKeyElement?.$['android:value'], ios: ios.infoPlist.GMSApiKey };
  return { config, android, ios, manifest, application, mapsKeys };
}

function readLibraryPermissions() {
  const { modules } = queryExpoTool('autolinking', ['resolve', '--platform', 'android']);
  const { dependencies } = queryExpoTool('autolinking', [
    'react-native-config',
    '--platform',
    'android',
  ]);
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

/** Applies the manifest merger's rule: the union of all requests, less those that the app removes. */
function mergePermissions(manifest, libraryPermissions) {
  const permissions = new Set(libraryPermissions);
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

describe('a build without environment variables', () => {
  let build;
  beforeAll(() => {
    build = introspectConfig();
  });

  test('requests only location, camera, network and vibration permissions on Android', () => {
    expect(mergePermissions(build.manifest, readLibraryPermissions())).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('declares only the expected usage descriptions on iOS', () => {
    const usageKeys = Object.keys(build.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // An Xcode build phase from expo-dev-launcher removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('declares no iOS background mode', () => {
    expect(build.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('adopts the iOS scene life cycle', () => {
    const { UISceneConfigurations } = build.ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('locks Android to portrait', () => {
    expect(build.application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('locks iOS to portrait, without iPad multitasking', () => {
    expect(build.ios.infoPlist).toMatchObject({
      UIRequiresFullScreen: true,
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    });
    expect(build.ios.infoPlist).not.toHaveProperty('UISupportedInterfaceOrientations~ipad');
  });

  test('disables Android backup', () => {
    expect(build.application.$['android:allowBackup']).toBe('false');
  });

  test('omits the barcode scanner on both platforms', () => {
    const key = 'expo.camera.barcode-scanner-enabled';
    expect(build.android.gradleProperties).toContainEqual({
      type: 'property',
      key,
      value: 'false',
    });
    expect(build.ios.podfileProperties[key]).toBe('false');
  });

  test('takes its version from package.json', () => {
    expect(build.ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test("uses the theme's brand colour behind the adaptive icon", () => {
    expect(build.config.android.adaptiveIcon.backgroundColor).toBe(BRAND_GREEN);
  });

  test('has no Google Maps key', () => {
    expect(build.mapsKeys).toEqual({ android: undefined, ios: undefined });
    expect(build.config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
  });
});

describe('the generated Android project', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'cooee-prebuild-'));

  function readAndroidFile(relativePath) {
    return readFileSync(path.join(projectDirectory, 'android', relativePath), 'utf8');
  }

  beforeAll(() => {
    for (const name of ['package.json', 'app.config.ts']) {
      copyFileSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name));
    }
    for (const name of ['assets', 'node_modules']) {
      symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), 'junction');
    }
    const templatePath = path.join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz');
    const options = ['--platform', 'android', '--no-install', '--template', templatePath];
    runExpoTool('cli', ['prebuild', projectDirectory, ...options]);
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test('enables R8 in release builds', () => {
    expect(readAndroidFile('gradle.properties')).toContain(
      'android.enableMinifyInReleaseBuilds=true',
    );
  });

  test('uses the optimising R8 rules', () => {
    expect(readAndroidFile('app/build.gradle')).toContain(
      'getDefaultProguardFile("proguard-android-optimize.txt")',
    );
  });

  test.each(['com.google.mlkit.vision', 'com.google.android.gms.tasks'])(
    'lets R8 ignore the omitted package %s',
    (packageName) => {
      expect(readAndroidFile('app/proguard-rules.pro')).toContain(`-dontwarn ${packageName}.**`);
    },
  );
});

describe('Google Maps keys', () => {
  test('an Android key configures only Android', () => {
    const { config, mapsKeys } = introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' });
    expect(mapsKeys).toEqual({ android: 'android-key', ios: undefined });
    expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
  });

  test('an iOS key configures only iOS', () => {
    const { config, mapsKeys } = introspectConfig({ GOOGLE_MAPS_IOS_API_KEY: 'ios-key' });
    expect(mapsKeys).toEqual({ android: undefined, ios: 'ios-key' });
    expect(config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: true });
  });
});

describe('EXPO_PUBLIC_DATASET_URL', () => {
  test('accepts an https URL', () => {
    expect(() =>
      introspectConfig({ EXPO_PUBLIC_DATASET_URL: 'https://example.com/dataset.json' }),
    ).not.toThrow();
  });

  test.each(['http://example.com/dataset.json', 'https://'])('rejects %s', (datasetUrl) => {
    expect(() => introspectConfig({ EXPO_PUBLIC_DATASET_URL: datasetUrl })).toThrow(
      `EXPO_PUBLIC_DATASET_URL must be an https:// URL, received "${datasetUrl}".`,
    );
  });
});
