import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';
import { writeCompositionFile } from '../../src/services/storage/compositionFile';
import { buildComposition } from '../support/compositions';
import * as app from './phoneDriver';
import { audioDevice } from './standIns/expoAudio';
import { contentsByUri, disk } from './standIns/expoFileSystem';
import { deliverUrl } from './standIns/expoLinking';
import { sharedFiles } from './standIns/expoSharing';

describe('launching', () => {
  async function relaunchWithFile(notes: string, firstMatra: number) {
    const directory = Platform.select({
      ios: 'file:///app/Documents/Inbox',
      android: 'content://chat',
    });
    const uri = `${directory}/${firstMatra}.json`;
    screen.unmount();
    contentsByUri.set(uri, writeCompositionFile(buildComposition(notes, { firstMatra })));
    deliverUrl(uri);
    await app.launchApp();
  }

  beforeEach(app.installApp);

  test('the splash screen stays until the first screen can be drawn', async () => {
    screen.unmount();
    SplashScreen.hide.mockClear();
    const launch = app.launchApp();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    await launch;
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('a second opened file is imported too', async () => {
    await relaunchWithFile('S R G', 1);
    await relaunchWithFile('P D N', 9);
    expect(await app.readStoredNotes()).toEqual([
      { firstMatra: 1, text: 'S R G' },
      { firstMatra: 9, text: 'P D N' },
    ]);
  });
});

describe('with an unsaved edit', () => {
  const EDITED_NOTES = [{ firstMatra: 9, text: 'G' }];

  beforeEach(async () => {
    await app.installApp();
    await app.pressIds('mode-expert', 'create', 'cell-0-9', 'key-G');
  });

  test('leaving the app saves at once', async () => {
    await app.changeAppState(Platform.select({ ios: 'inactive', android: 'background' }));
    expect(await app.readStoredNotes()).toEqual(EDITED_NOTES);
  });

  test('sound continues while the app is inactive, and stops in the background', async () => {
    await app.pressIds('play');
    await app.advanceTime(100);
    await app.changeAppState('inactive');
    expect(audioDevice.playlists.size).toBe(1);
    await app.changeAppState('background');
    expect(audioDevice.playlists.size).toBe(0);
  });

  test('playing with the volume at zero shows "Sound is off"', async () => {
    await VolumeManager.getVolume.withImplementation(
      async () => ({ volume: 0 }),
      () => app.pressIds('play'),
    );
    expect(await screen.findByText('Sound is off')).toBeOnTheScreen();
  });

  test("a key gives the platform's own light haptic", () => {
    expect([
      Haptics.impactAsync.mock.lastCall,
      Haptics.performAndroidHapticsAsync.mock.lastCall,
    ]).toEqual(
      Platform.select({ ios: [['light'], undefined], android: [undefined, ['keyboard-tap']] }),
    );
  });

  test('a save that fails under a sheet can be retried from there', async () => {
    await app.pressIds('export-open');
    await AsyncStorage.setItem.withImplementation(
      () => Promise.reject(new Error('database or disk is full')),
      async () => await app.advanceTime(2000),
    );
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    await app.pressText('Retry');
    expect(await app.readStoredNotes()).toEqual(EDITED_NOTES);
  });

  test('the PDF is shared with its fonts inlined', async () => {
    const localUri = 'file:///bundle/font.ttf';
    jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri });
    contentsByUri.set(localUri, 'font');
    await app.pressIds('export-open', 'export-pdf');
    await app.advanceTime(100);
    expect(sharedFiles.at(-1)).toMatchObject({
      mimeType: 'application/pdf',
      content: expect.stringContaining(`base64,${btoa('font')}`),
    });
  });

  test('an export on a full disk is reported', async () => {
    disk.isFull = true;
    await app.pressIds('export-open', 'export-json');
    expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('Back closes a sheet and stays in the editor', async () => {
      await app.pressIds('checker-open');
      await app.pressHardwareBack();
      expect(screen.queryByTestId('checker-sheet')).toBeNull();
      expect(screen.getByTestId('cell-0-9')).toHaveTextContent('G');
    });

    test('Back leaves the editor and keeps the edit', async () => {
      await app.pressHardwareBack();
      await app.advanceTime(1000);
      await app.pressIds('library-item');
      expect(await screen.findByTestId('cell-0-9')).toHaveTextContent('G');
    });
  }
});
