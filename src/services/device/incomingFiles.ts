// Files that reach the app from the picker, from "Open with" and from Android's Share menu.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange, IncomingFile } from '../appServices';
import { getCacheDirectory } from './cacheDirectory';

const LAUNCH_URIS_KEY = 'launch-uris';

function openFile(uri: string): IncomingFile {
  const file = new File(uri);
  // iOS delivers a copy in the Inbox, which is backed up to iCloud. The cache is not.
  if (Platform.OS === 'ios' && uri.includes('/Documents/Inbox/')) {
    file.moveSync(new File(getCacheDirectory('opened'), randomUUID()));
  }
  return { byteLength: file.size, readText: () => file.text() };
}

/** On iOS the Share menu opens the file by URL, and these functions need a share extension. */
function takeSharedUris(): string[] {
  if (Platform.OS !== 'android') return [];
  const uris = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return uris;
}

/** Returns the files delivered with `url`, and clears the native modules' record of them. */
function takeFileUris(url: string | null): string[] {
  Linking.clearInitialURL();
  const uris = new Set([url ?? '', ...takeSharedUris()]);
  return [...uris].filter((uri) => /^(file|content):/.test(uri));
}

/**
 * Android repeats an activity's first intent whenever it recreates the activity, even in a new
 * process. Launch files are therefore remembered until a launch that has none.
 */
async function excludeReplayedUris(uris: string[]): Promise<string[]> {
  if (Platform.OS !== 'android') return uris;
  if (uris.length === 0) {
    await AsyncStorage.removeItem(LAUNCH_URIS_KEY);
    return uris;
  }
  const previousUris = (await AsyncStorage.getItem(LAUNCH_URIS_KEY))?.split('\n') ?? [];
  const newUris = uris.filter((uri) => !previousUris.includes(uri));
  await AsyncStorage.setItem(LAUNCH_URIS_KEY, [...previousUris, ...newUris].join('\n'));
  return newUris;
}

export const observeOpenedFiles: FileExchange['observeOpenedFiles'] = (listener) => {
  function reportFiles(uris: string[]): void {
    for (const uri of uris) listener(() => openFile(uri));
  }

  // Unlike getInitialURL, this includes a URL that arrived while JavaScript was starting.
  const launchUris = takeFileUris(Linking.getLinkingURL());
  // If storage fails, a second copy does less harm than a file that is ignored.
  excludeReplayedUris(launchUris).then(reportFiles, () => reportFiles(launchUris));

  const subscription = Linking.addEventListener('url', ({ url }) => reportFiles(takeFileUris(url)));
  return () => subscription.remove();
};

export const pickFile: FileExchange['pickFile'] = async () => {
  // No type filter: chat apps often save .json files with a generic MIME type.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets?.[0] ? openFile(assets[0].uri) : null;
};
