import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileExchange } from '../appServices';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../export/pdfStyles';
import { getCacheDirectory } from './cacheDirectory';
import { observeOpenedFiles, pickFile } from './incomingFiles';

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

export const deviceFiles: FileExchange = {
  shareText,
  pickFile,
  observeOpenedFiles,

  async shareMessage(fileName, text) {
    if (text.length > MAX_MESSAGE_LENGTH) await shareText(fileName, 'text/plain', text);
    else await Share.share({ message: text });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({
      html,
      width: PAGE_WIDTH,
      height: PAGE_HEIGHT,
      // Android would otherwise scale the text by the system font size.
      textZoom: 100,
    });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    await shareFile(file, 'application/pdf');
  },

  async readAssetAsBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },
};
