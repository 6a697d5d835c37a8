import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform, Share } from 'react-native';
import { deviceFiles } from '../../src/services/device/files';
import { picker } from './standIns/expoDocumentPicker';
import { contentsByUri, disk } from './standIns/expoFileSystem';
import { deliverUrl } from './standIns/expoLinking';
import { printToFileAsync } from './standIns/expoPrint';
import { deliverShareIntent, sharedFiles } from './standIns/expoSharing';

beforeEach(async () => {
  jest.spyOn(Share, 'share').mockReset();
  contentsByUri.clear();
  disk.isFull = false;
  sharedFiles.length = 0;
  await AsyncStorage.clear();
});

describe('sharing', () => {
  test('text is shared as a named file with its type', async () => {
    await deviceFiles.shareText('Gat.json', 'application/json', '{}');
    expect(sharedFiles).toEqual([
      { name: 'Gat.json', content: '{}', mimeType: 'application/json', UTI: 'public.json' },
    ]);
  });

  test('4,096 characters are shared as a message', async () => {
    const message = 'S'.repeat(4096);
    await deviceFiles.shareMessage('Gat.txt', message);
    expect([Share.share.mock.calls, sharedFiles]).toEqual([[[{ message }]], []]);
  });

  test('a longer message is shared as a file', async () => {
    const content = 'S'.repeat(4097);
    await deviceFiles.shareMessage('Gat.txt', content);
    expect(sharedFiles).toMatchObject([{ name: 'Gat.txt', content, mimeType: 'text/plain' }]);
  });

  test('a PDF is printed on A4, whatever the system font size', async () => {
    await deviceFiles.sharePdf('Gat.pdf', 'page');
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: 'page',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  test('exporting the same title again replaces the file', async () => {
    await deviceFiles.sharePdf('Gat.pdf', 'first');
    await deviceFiles.sharePdf('Gat.pdf', 'second');
    expect([...contentsByUri]).toEqual([['file:///cache/exports/Gat.pdf', 'second']]);
  });

  test.each([
    ['a file', () => deviceFiles.shareText('Gat.json', 'application/json', '{}')],
    ['a PDF', () => deviceFiles.sharePdf('Gat.pdf', 'page')],
  ])(
    'on a full disk, sharing %s rejects and does not share the earlier export',
    async (_, share) => {
      await share();
      disk.isFull = true;
      await expect(share()).rejects.toThrow('No space left');
      expect(sharedFiles).toHaveLength(1);
    },
  );
});

describe('the picker', () => {
  test('gives no file when it is cancelled', async () => {
    picker.content = null;
    expect(await deviceFiles.pickFile()).toBeNull();
  });

  test('gives the size in bytes even when the provider omits it', async () => {
    picker.content = 'धा';
    expect((await deviceFiles.pickFile()).byteLength).toBe(6);
  });
});

describe('opened files', () => {
  const uriPrefix = Platform.select({
    ios: 'file:///app/Documents/Inbox/',
    android: 'content://chat/',
  });

  function createFile(text) {
    contentsByUri.set(uriPrefix + text, text);
    return uriPrefix + text;
  }

  /** Subscribes as a mounted root does, and resolves to the texts of the reported files. */
  async function readReportedFiles(deliverWhileMounted = () => {}) {
    const texts = [];
    const unsubscribe = deviceFiles.observeOpenedFiles((openFile) =>
      texts.push(openFile().readText()),
    );
    await jest.advanceTimersByTimeAsync(0);
    deliverWhileMounted();
    unsubscribe();
    return Promise.all(texts);
  }

  function launchWithFile(text) {
    deliverUrl(createFile(text));
    return readReportedFiles();
  }

  test('each launch in one JavaScript runtime reports its own file', async () => {
    expect([await launchWithFile('gat'), await launchWithFile('tukda')]).toEqual([
      ['gat'],
      ['tukda'],
    ]);
  });

  test('a file is not reported again when the root remounts', async () => {
    await readReportedFiles(() => deliverUrl(createFile('gat')));
    expect(await readReportedFiles()).toEqual([]);
  });

  test('the launch file can be opened again while the app runs', async () => {
    await launchWithFile('gat');
    expect(await readReportedFiles(() => deliverUrl(createFile('gat')))).toEqual(['gat']);
  });

  test('a link that is not a file is ignored', async () => {
    expect(await readReportedFiles(() => deliverUrl('aamad://library'))).toEqual([]);
  });

  if (Platform.OS === 'ios') {
    test('the copy in the Inbox is removed', async () => {
      await launchWithFile('gat');
      expect(contentsByUri.has(`${uriPrefix}gat`)).toBe(false);
    });

    test('a later file with the same name is reported', async () => {
      await launchWithFile('gat');
      expect(await launchWithFile('gat')).toEqual(['gat']);
    });
  } else {
    test('a replayed intent is skipped, even after another file', async () => {
      await launchWithFile('gat');
      await launchWithFile('tukda');
      expect(await launchWithFile('gat')).toEqual([]);
    });

    test('after an ordinary launch, the same file can launch the app again', async () => {
      await launchWithFile('gat');
      await readReportedFiles();
      expect(await launchWithFile('gat')).toEqual(['gat']);
    });

    test('the launch file is reported when storage is full', async () => {
      AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
      expect(await launchWithFile('gat')).toEqual(['gat']);
    });

    test('a file from the Share menu launches the app', async () => {
      deliverShareIntent([createFile('gat')]);
      expect(await readReportedFiles()).toEqual(['gat']);
    });

    test('several files can be shared with the running app', async () => {
      const uris = ['gat', 'tukda'].map(createFile);
      expect(await readReportedFiles(() => deliverShareIntent(uris))).toEqual(['gat', 'tukda']);
    });
  }
});
