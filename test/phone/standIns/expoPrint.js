const { randomUUID } = require('node:crypto');
const { File, Paths } = require('./expoFileSystem');

/** Writes the HTML itself where the real module writes the rendered PDF. */
const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});

module.exports = { printToFileAsync };
