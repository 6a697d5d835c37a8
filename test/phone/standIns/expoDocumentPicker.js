const { randomUUID } = require('node:crypto');
const { File, Paths } = require('./expoFileSystem');

/** The content of the file that the user picks, or null if the user cancels. */
const picker = { content: null };

/** Copies the file to the cache. Like some Android providers, it reports no size. */
async function getDocumentAsync() {
  if (picker.content === null) return { canceled: true, assets: null };
  const file = new File(Paths.cache, 'DocumentPicker', `${randomUUID()}.json`);
  file.write(picker.content);
  return { canceled: false, assets: [{ uri: file.uri }] };
}

module.exports = { picker, getDocumentAsync };
