import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const BUILD_TIMEOUT_MS = 600_000;

function runCommand(command) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execSync(command, { env, encoding: 'utf8', stdio: 'pipe' });
}

describe('the generated native config', () => {
  let android, ios;
  beforeAll(() => {
    ({ android, ios } = JSON.parse(
      runCommand('npx expo config --type introspect --json'),
    )._internal.modResults);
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
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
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

  test('registers the app to open .json files', () => {
    expect(JSON.stringify(android.manifest)).toContain('application/json');
    expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(['public.json']);
  });
});

describe('the phone bundle', () => {
  beforeAll(() => void runCommand('npm run build:phone'), BUILD_TIMEOUT_MS);

  test.each(['ios', 'android'])(
    'for %s holds only src, the entry and the HTTP client',
    (platform) => {
      const directory = `dist/phone/_expo/static/js/${platform}`;
      const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
      const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));
      const outsideSrc = sources.filter(
        (path) => /\.tsx?$/.test(path) && !/node_modules|^\/src\//.test(path),
      );
      expect(outsideSrc.sort()).toEqual(['/index.ts', '/server/client.ts']);
    },
  );
});
