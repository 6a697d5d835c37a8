import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { deviceFiles } from '../../src/services/device/files';
import { contentsByUri } from './standIns/expoFileSystem';

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    contentsByUri.set('file:///cache/print.pdf', html);
    return { uri: 'file:///cache/print.pdf' };
  });
});

test('text is shared as a named file with its type', async () => {
  await deviceFiles.shareText('Gat.json', 'application/json', '{}');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/Gat.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('a PDF is printed on A4', async () => {
  await deviceFiles.sharePdf('Gat.pdf', 'page');
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: 'page', width: 595, height: 842 });
});

test('exporting the same title again replaces the file', async () => {
  await deviceFiles.sharePdf('Gat.pdf', 'first');
  await deviceFiles.sharePdf('Gat.pdf', 'second');
  expect(contentsByUri.get('file:///cache/exports/Gat.pdf')).toBe('second');
});

test('cancelling the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a picked file has its size even when the picker omits it', async () => {
  contentsByUri.set('file:///picked.json', '{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked.json' }] });
  expect((await deviceFiles.pickFile()).byteLength).toBe(2);
});

test('the file that launched the app is reported once, and other links never', async () => {
  Linking.getInitialURL.mockResolvedValue('content://chat/1');
  const listener = jest.fn();
  deviceFiles.observeOpenedFiles(listener);
  deviceFiles.observeOpenedFiles(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'aamad://library' });
  await Promise.resolve();
  expect(listener).toHaveBeenCalledTimes(1);
});
