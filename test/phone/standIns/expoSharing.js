// Follows SharingModule.kt and SharingModule.swift.
const { Platform } = require('react-native');
const { File } = require('./expoFileSystem');
const { deliverUrl } = require('./expoLinking');

const sharedFiles = [];
let payloads = [];

function requireAndroid() {
  if (Platform.OS === 'ios') throw new Error('Failed to resolve the app group id');
}

module.exports = {
  sharedFiles,
  async shareAsync(uri, options) {
    if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
    const content = await new File(uri).text();
    sharedFiles.push({ name: uri.split('/').at(-1), content, ...options });
  },
  getSharedPayloads() {
    requireAndroid();
    return payloads;
  },
  clearSharedPayloads() {
    requireAndroid();
    payloads = [];
  },
  deliverShareIntent(uris) {
    payloads = uris.map((value) => ({ value, shareType: 'file', mimeType: 'application/json' }));
    deliverUrl('aamad://expo-sharing');
  },
};
