import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import appConfig from '../../app.json';
import { EXPO_CLI_PATH, PROJECT_DIRECTORY } from '../../dev/server/paths';
import easConfig from '../../eas.json';

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'lotmark-prebuild-'));
  for (const name of ['app.json', 'assets', 'package.json', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), getOutputPath(name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    getOutputPath('node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function getOutputPath(relativePath: string) {
  return path.join(outputDirectory, relativePath);
}

function readOutputFile(relativePath: string) {
  return readFileSync(getOutputPath(relativePath), 'utf8');
}

async function readManifest(sourceSet: 'main' | 'release') {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getOutputPath(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
  const application = manifest.application![0]!;
  const permissions = manifest['uses-permission']!.map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isRemoved: $['tools:node'] === 'remove',
  }));
  return {
    attributes: application.$,
    metadata: Object.fromEntries(
      application['meta-data']!.map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
    requestedPermissions: permissions.filter((item) => !item.isRemoved).map(({ name }) => name),
    removedPermissions: permissions.filter((item) => item.isRemoved).map(({ name }) => name),
  };
}

/** Returns the XML element that follows `key`, or undefined if the key is absent. */
function readPlistValue(fileName: string, key: string) {
  const pattern = new RegExp(`<key>${key}</key>\\s*(<.+>)`);
  return pattern.exec(readOutputFile(`ios/Lotmark/${fileName}`))?.[1];
}

describe('Android project', () => {
  it('has the name and the application id', () => {
    expect(readOutputFile('android/app/src/main/res/values/strings.xml')).toContain(
      '<string name="app_name">Lotmark</string>',
    );
    expect(readOutputFile('android/app/build.gradle')).toContain("applicationId 'app.lotmark'");
  });

  it('has an adaptive icon with a monochrome layer', () => {
    expect(readOutputFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
      /<background .+<foreground .+<monochrome /s,
    );
  });

  it.each([
    ['values', '#ffffff', '#0958d9'],
    ['values-night', '#000000', '#65b7f3'],
  ])('has the splash and accent colours in %s', (directoryName, splashColor, accentColor) => {
    const colors = readOutputFile(`android/app/src/main/res/${directoryName}/colors.xml`);

    expect(colors).toContain(`<color name="splashscreen_background">${splashColor}</color>`);
    expect(colors).toContain(`<color name="colorAccent">${accentColor}</color>`);
  });

  it('turns off cloud backup', async () => {
    expect((await readManifest('main')).attributes['android:allowBackup']).toBe('false');
  });

  it('removes the microphone and overlay permissions', async () => {
    expect((await readManifest('main')).removedPermissions).toEqual([
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('requests only storage, vibration and, for Metro in debug builds, the network', async () => {
    expect((await readManifest('main')).requestedPermissions).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes both network permissions from release builds', async () => {
    expect(await readManifest('release')).toMatchObject({
      requestedPermissions: [],
      removedPermissions: ['INTERNET', 'ACCESS_NETWORK_STATE'],
    });
  });

  it('turns off WebView metrics and Safe Browsing in release builds', async () => {
    expect((await readManifest('release')).metadata).toEqual({
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
    });
  });

  it('turns off over-the-air updates', async () => {
    expect((await readManifest('main')).metadata['expo.modules.updates.ENABLED']).toBe('false');
  });

  it('raises the database cap to 256 MB', () => {
    expect(readOutputFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });
});

describe('iOS project', () => {
  it("writes the release bytecode's debug tables to a source map", () => {
    expect(readOutputFile('ios/Lotmark.xcodeproj/project.pbxproj')).toMatch(
      /SOURCEMAP_FILE = "ios\/main\.jsbundle\.map";[^}]*};\s+name = Release;/,
    );
  });

  it('has the name and the bundle identifier', () => {
    expect(readPlistValue('Info.plist', 'CFBundleDisplayName')).toBe('<string>Lotmark</string>');
    expect(readOutputFile('ios/Lotmark.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.lotmark"?;/,
    );
  });

  it.each([
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'SplashScreenLogo.imageset/image.png',
    'SplashScreenLogo.imageset/dark_image.png',
  ])('has the image %s', (imagePath) => {
    expect(existsSync(getOutputPath(`ios/Lotmark/Images.xcassets/${imagePath}`))).toBe(true);
  });

  it('follows the system theme', () => {
    expect(readPlistValue('Info.plist', 'UIUserInterfaceStyle')).toBe('<string>Automatic</string>');
  });

  it('includes the records in device backups, together with their photos', () => {
    expect(readPlistValue('Info.plist', 'RCTAsyncStorageExcludeFromBackup')).toBe('<false/>');
  });

  it.each([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])("explains the app's own purpose in %s", (key) => {
    expect(readPlistValue('Info.plist', key)).toMatch(/^<string>Lotmark (uses|adds|saves) /);
  });

  it('declares no use of the microphone or the location', () => {
    expect(readOutputFile('ios/Lotmark/Info.plist')).not.toMatch(/NSMicrophone|NSLocation/);
  });

  it('has no iCloud, push or other entitlement', () => {
    expect(readOutputFile('ios/Lotmark/Lotmark.entitlements')).not.toContain('<key>');
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlistValue('PrivacyInfo.xcprivacy', 'NSPrivacyTracking')).toBe('<false/>');
    expect(readPlistValue('PrivacyInfo.xcprivacy', 'NSPrivacyCollectedDataTypes')).toBe('<array/>');
  });

  it('turns off over-the-air updates', () => {
    expect(readPlistValue('Supporting/Expo.plist', 'EXUpdatesEnabled')).toBe('<false/>');
  });
});

describe('build profiles', () => {
  it('are development, preview and production', () => {
    expect(Object.keys(easConfig.build)).toEqual(['development', 'preview', 'production']);
  });

  it('name no update channel and no project id', () => {
    expect(JSON.stringify([easConfig, appConfig])).not.toMatch(/"(channel|projectId|url)"/);
  });
});
