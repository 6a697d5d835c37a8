import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '../../src/services/appServices';

const PRINT_FRAME_ID = 'print-frame';

function readAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function downloadText(fileName: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Downloads and prints in place of the phone's share sheet. */
export const browserFiles: FileExchange = {
  shareText: downloadText,
  shareMessage: (fileName, text) => downloadText(fileName, 'text/plain', text),

  async sharePdf(fileName, html) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: fileName,
      srcdoc: html,
    });
    // A frame with display: none would not load its fonts.
    frame.style.cssText = 'position: fixed; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { byteLength: file.size, readText: () => file.text() } : null;
  },

  // A browser has no "Open with".
  observeOpenedFiles: () => () => {},

  async readAssetAsBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return readAsBase64(await response.blob());
  },
};
