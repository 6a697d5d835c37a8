import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { FileExchange, IncomingFile } from '../appServices';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../export/pdfStyles';
import { getCacheDirectory } from './cacheDirectory';

// Telegram's limit, the lowest among the common chat apps.
const MAX_MESSAGE_LENGTH = 4096;

const UNIFORM_TYPE_IDENTIFIERS = {
  'text/plain': 'public.plain-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
};

/** The file outlives the share sheet, because an Android target may read it after the sheet closes. */
function createExportFile(fileName: string): File {
  const file = new File(getCacheDirectory('exports'), fileName);
  if (file.exists) file.delete();
  return file;
}

function shareFile(file: File, mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

const shareText: FileExchange['shareText'] = async (fileName, mimeType, text) => {
  const file = createExportFile(fileName);
  file.write(text);
  await shareFile(file, mimeType);
};

function openFile(uri: string): IncomingFile {
  const file = new File(uri);
  return { byteLength: file.size, readText: () => file.text() };
}

// Linking returns the same initial URL for the whole launch, and it must be imported only once.
let isInitialUrlConsumed = false;

export const deviceFiles: FileExchange = {
  shareText,

  async shareMessage(fileName, text) {
    if (text.length > MAX_MESSAGE_LENGTH) await shareText(fileName, 'text/plain', text);
    else await Share.share({ message: text });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, width: PAGE_WIDTH, height: PAGE_HEIGHT });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    await shareFile(file, 'application/pdf');
  },

  async pickFile() {
    // No type filter: chat apps often save .json files with a generic MIME type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0] ? openFile(assets[0].uri) : null;
  },

  observeOpenedFiles(listener) {
    const handleUrl = (url: string | null) => {
      if (url && /^(file|content):/.test(url)) listener(() => openFile(url));
    };
    if (!isInitialUrlConsumed) void Linking.getInitialURL().then(handleUrl);
    isInitialUrlConsumed = true;
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },

  async readAssetAsBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },
};
