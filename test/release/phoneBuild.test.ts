import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { version } from '../../package.json';
import { PRIVACY_PARAGRAPHS } from '../../src/constants/privacy';

describe('the generated native config', () => {
  let config, android, ios, application;

  beforeAll(() => {
    const env = {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    };
    config = JSON.parse(
      execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }),
    );
    ({ android, ios } = config._internal.modResults);
    [application] = android.manifest.manifest.application;
  });

  test('has the scene manifest that iOS 27 requires at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test("has the package's version and the same build number on both platforms", () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleShortVersionString: version,
      CFBundleVersion: String(config.android.versionCode),
    });
  });

  test('declares that the app uses only exempt encryption', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('keeps Android from mirroring the notation', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  test('names a PNG as the monochrome icon', () => {
    expect(readFileSync(config.android.adaptiveIcon.monochromeImage).toString('ascii', 1, 4)).toBe(
      'PNG',
    );
  });

  test('asks Android for no microphone, storage or overlay permission', () => {
    const granted = android.manifest.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );
    expect(granted.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test('turns off Android cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('raises the Android storage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  test('asks iOS for no microphone or background audio', () => {
    expect(
      Object.keys(ios.infoPlist).filter((key) => /Microphone|BackgroundModes/.test(key)),
    ).toEqual([]);
  });

  test('registers .json files with iOS', () => {
    expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(['public.json']);
  });

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
    "accepts .json files in Android's %s",
    (actionName) => {
      const mimeTypes = application.activity[0]['intent-filter']
        .filter(
          ({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`,
        )
        .flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType']));
      expect(mimeTypes).toContain('application/json');
    },
  );
});

test('the phone entry imports only src and the HTTP client', () => {
  const { metafile } = buildSync({
    entryPoints: ['index.ts'],
    bundle: true,
    packages: 'external',
    external: ['*.png'],
    metafile: true,
    write: false,
  });
  const outsideSrc = Object.keys(metafile.inputs).filter((path) => !path.startsWith('src/'));
  expect(outsideSrc.sort()).toEqual(['index.ts', 'server/client.ts']);
});

test('the privacy page has the text that Settings shows', () => {
  const page = readFileSync('docs/privacy.md', 'utf8').replace(/\s+/g, ' ');
  expect(page).toContain(PRIVACY_PARAGRAPHS.join(' '));
});
